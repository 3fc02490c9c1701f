import { Module } from '@nestjs/common';

import { MediaModule } from '../media/media.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { PhotosController } from './photos.controller.ts';
import { PhotosService } from './photos.service.ts';

@Module({
  imports: [MediaModule, SyncModule],
  controllers: [PhotosController],
  providers: [PhotosService],
})
export class PhotosModule {}
