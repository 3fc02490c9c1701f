import { Module } from '@nestjs/common';

import { DiskMediaStore } from './disk-media-store.ts';
import { MediaStore } from './media-store.ts';
import { MediaController } from './media.controller.ts';
import { MediaService } from './media.service.ts';

@Module({
  controllers: [MediaController],
  providers: [MediaService, { provide: MediaStore, useClass: DiskMediaStore }],
  exports: [MediaService, MediaStore],
})
export class MediaModule {}
