import { Controller, Get } from '@nestjs/common';
import type { SyncPage } from '@tsuyanote/shared';

import { OwnerId } from '../auth/decorators/caller.decorator.ts';
import { InstantQuery } from '../http/validation.ts';
import { SyncService } from './sync.service.ts';

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Get()
  pull(
    @OwnerId() ownerId: string,
    @InstantQuery('since') since?: string,
  ): Promise<SyncPage> {
    return this.sync.pull(ownerId, since);
  }
}
