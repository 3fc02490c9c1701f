import { Global, Module } from '@nestjs/common';

import { Database } from './database.ts';
import { OwnerLock } from './owner-lock.ts';

@Global()
@Module({ providers: [Database, OwnerLock], exports: [Database, OwnerLock] })
export class DatabaseModule {}
