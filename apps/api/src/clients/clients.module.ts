import { Module } from '@nestjs/common';

import { SyncModule } from '../sync/sync.module.ts';
import { ClientsController } from './clients.controller.ts';
import { ClientsService } from './clients.service.ts';

@Module({
  imports: [SyncModule],
  controllers: [ClientsController],
  providers: [ClientsService],
})
export class ClientsModule {}
