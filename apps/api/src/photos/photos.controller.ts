import { Body, Controller, Delete, HttpCode, Put } from '@nestjs/common';
import { photoBodySchema, type Photo, type PhotoBody } from '@tsuyanote/shared';

import { OwnerId } from '../auth/decorators/caller.decorator.ts';
import { claimRow, IdParam, InstantQuery } from '../http/validation.ts';
import { RowRemovalService } from '../sync/row-removal.service.ts';
import { PhotosService } from './photos.service.ts';

@Controller('photos')
export class PhotosController {
  constructor(
    private readonly photos: PhotosService,
    private readonly removal: RowRemovalService,
  ) {}

  @Put(':id')
  put(
    @OwnerId() ownerId: string,
    @IdParam() id: string,
    @Body({ schema: photoBodySchema }) body: PhotoBody,
  ): Promise<Photo> {
    return this.photos.put(claimRow(body, ownerId, id));
  }

  @Delete(':id')
  @HttpCode(204)
  remove(
    @OwnerId() ownerId: string,
    @IdParam() id: string,
    @InstantQuery('at') at?: string,
  ): Promise<void> {
    return this.removal.remove(ownerId, { type: 'photo', id }, at);
  }
}
