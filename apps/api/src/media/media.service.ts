import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import {
  mediaPath,
  toInstant,
  type MediaFile,
  type PhotoSize,
} from '@tsuyanote/shared';
import { and, eq, inArray, notExists } from 'drizzle-orm';
import pLimit from 'p-limit';

import { OwnerLock, type OwnerWrite } from '../database/owner-lock.ts';
import { ownedRow } from '../database/queries.ts';
import { mediaFiles, photos } from '../database/salon.tables.ts';
import { ApiError } from '../http/api-error.ts';
import { MediaStore } from './media-store.ts';
import { renderJpeg } from './render-jpeg.ts';

// Decoding one progressive 25-megapixel JPEG takes up to 150 MB.
const limitDecodes = pLimit(1);

/** A file's row is written before it and deleted after it, so no file goes untracked. */
@Injectable()
export class MediaService {
  constructor(
    private readonly lock: OwnerLock,
    private readonly store: MediaStore,
  ) {}

  async addFile(
    ownerId: string,
    readUpload: () => Promise<Buffer>,
  ): Promise<MediaFile> {
    const { renditions, width, height } = await limitDecodes(async () =>
      renderJpeg(await readUpload()),
    );
    const id = randomUUID();
    await this.lock.write(ownerId, ({ tx }) =>
      tx.insert(mediaFiles).values({
        ownerId,
        id,
        width,
        height,
        createdAt: toInstant(Date.now()),
      }),
    );
    await this.lock.write(ownerId, () =>
      this.store.save(ownerId, id, renditions),
    );
    return { fileId: id, path: mediaPath(id), width, height };
  }

  async read(
    ownerId: string,
    fileId: string,
    size: PhotoSize,
  ): Promise<Buffer> {
    const jpeg = await this.store.read(ownerId, fileId, size);
    if (!jpeg) throw new ApiError('not_found');
    return jpeg;
  }

  async describe(
    { tx, ownerId }: OwnerWrite,
    fileId: string,
  ): Promise<MediaFile | null> {
    const [file] = await tx
      .select()
      .from(mediaFiles)
      .where(ownedRow(mediaFiles, ownerId, fileId));
    if (!file || !(await this.store.read(ownerId, fileId, 'thumb')))
      return null;
    return {
      fileId,
      path: mediaPath(fileId),
      width: file.width,
      height: file.height,
    };
  }

  remove(ownerId: string, fileId: string): Promise<void> {
    return this.lock.write(ownerId, async (write) => {
      const uses = await write.tx.$count(
        photos,
        and(eq(photos.ownerId, ownerId), eq(photos.fileId, fileId)),
      );
      if (uses > 0) throw new ApiError('file_in_use');
      await this.erase(write, [fileId]);
    });
  }

  async discardUnused(ownerId: string, fileIds: string[]): Promise<void> {
    if (fileIds.length === 0) return;
    await this.lock.write(ownerId, (write) => this.erase(write, fileIds));
  }

  private async erase(
    { tx, ownerId }: OwnerWrite,
    fileIds: string[],
  ): Promise<void> {
    const itsPhotos = tx
      .select({ id: photos.id })
      .from(photos)
      .where(
        and(eq(photos.ownerId, ownerId), eq(photos.fileId, mediaFiles.id)),
      );
    const unused = await tx
      .delete(mediaFiles)
      .where(
        and(
          eq(mediaFiles.ownerId, ownerId),
          inArray(mediaFiles.id, fileIds),
          notExists(itsPhotos),
        ),
      )
      .returning({ id: mediaFiles.id });
    for (const { id } of unused) await this.store.remove(ownerId, id);
  }
}
