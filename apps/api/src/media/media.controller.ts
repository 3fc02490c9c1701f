import {
  Controller,
  Delete,
  Get,
  HttpCode,
  Post,
  Query,
  StreamableFile,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import {
  PHOTO_LIMITS,
  PHOTO_SIZES,
  type MediaFile,
  type PhotoSize,
} from '@tsuyanote/shared';
import { z } from 'zod';

import { OwnerId } from '../auth/decorators/caller.decorator.ts';
import { ApiError } from '../http/api-error.ts';
import { IdParam } from '../http/validation.ts';
import { MediaService } from './media.service.ts';
import {
  readTempFile,
  tempFileStorage,
  type TempFile,
} from './temp-file-storage.ts';

const sizeSchema = z.enum(PHOTO_SIZES, 'bad_choice').default('full');
const limits = {
  fileSize: PHOTO_LIMITS.uploadBytes,
  files: 1,
  fields: 4,
  fieldSize: 1024,
};

@Controller('media')
export class MediaController {
  constructor(private readonly media: MediaService) {}

  @Post()
  @UseInterceptors(
    FileInterceptor('file', { limits, storage: tempFileStorage }),
  )
  async uploadFile(
    @OwnerId() ownerId: string,
    @UploadedFile() file?: TempFile,
  ): Promise<MediaFile> {
    if (!file) throw new ApiError('invalid_input', { file: 'required' });
    try {
      return await this.media.addFile(ownerId, () => readTempFile(file));
    } finally {
      await file.handle.close();
    }
  }

  @Get(':fileId')
  async read(
    @OwnerId() ownerId: string,
    @IdParam('fileId') fileId: string,
    @Query('size', { schema: sizeSchema }) size: PhotoSize,
  ): Promise<StreamableFile> {
    return new StreamableFile(await this.media.read(ownerId, fileId, size), {
      type: 'image/jpeg',
    });
  }

  @Delete(':fileId')
  @HttpCode(204)
  remove(
    @OwnerId() ownerId: string,
    @IdParam('fileId') fileId: string,
  ): Promise<void> {
    return this.media.remove(ownerId, fileId);
  }
}
