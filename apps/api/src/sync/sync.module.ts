import { Module } from '@nestjs/common';

import { MediaModule } from '../media/media.module.ts';
import { RowRemovalService } from './row-removal.service.ts';
import { SyncController } from './sync.controller.ts';
import { SyncService } from './sync.service.ts';

@Module({
  imports: [MediaModule],
  controllers: [SyncController],
  providers: [SyncService, RowRemovalService],
  exports: [RowRemovalService],
})
export class SyncModule {}
