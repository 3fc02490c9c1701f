import { Injectable } from '@nestjs/common';
import type { Photo, PhotoBody, RowIdentity } from '@tsuyanote/shared';
import { and, eq, or } from 'drizzle-orm';

import { assertRowExists } from '../database/assert-row-exists.ts';
import { OwnerLock, type OwnerWrite } from '../database/owner-lock.ts';
import { sentColumns } from '../database/queries.ts';
import { bookings, photos } from '../database/salon.tables.ts';
import { ApiError } from '../http/api-error.ts';
import { MediaService } from '../media/media.service.ts';
import { leaveTombstones, assertNotDeleted } from '../sync/tombstones.ts';

type Incoming = PhotoBody & RowIdentity;

@Injectable()
export class PhotosService {
  constructor(
    private readonly lock: OwnerLock,
    private readonly media: MediaService,
  ) {}

  async put(incoming: Incoming): Promise<Photo> {
    const { ownerId } = incoming;
    const { photo, replaced } = await this.lock.write(ownerId, (write) =>
      this.fillSlot(write, incoming),
    );
    await this.media.discardUnused(
      ownerId,
      replaced.map(({ fileId }) => fileId),
    );
    return photo;
  }

  private async fillSlot(
    write: OwnerWrite,
    incoming: Incoming,
  ): Promise<{ photo: Photo; replaced: Photo[] }> {
    const { tx, ownerId } = write;
    const { id, bookingId, kind, updatedAt } = incoming;
    const sameRowOrSlot = and(
      eq(photos.ownerId, ownerId),
      or(
        eq(photos.id, id),
        and(eq(photos.bookingId, bookingId), eq(photos.kind, kind)),
      ),
    );
    const rivals = await tx
      .select(sentColumns(photos))
      .from(photos)
      .where(sameRowOrSlot);
    const stored = rivals.find((rival) => rival.id === id);
    const occupant = rivals.find((rival) => rival.id !== id);

    if (stored && stored.updatedAt >= updatedAt)
      return { photo: stored, replaced: [] };
    await assertNotDeleted(write, { type: 'photo', id });
    await assertRowExists(write, bookings, bookingId);
    const file = await this.media.describe(write, incoming.fileId);
    if (!file) throw new ApiError('file_missing');
    if (occupant && occupant.updatedAt >= updatedAt)
      throw new ApiError('superseded');

    if (rivals.length > 0) await tx.delete(photos).where(sameRowOrSlot);
    if (occupant)
      await leaveTombstones(write, [{ type: 'photo', id: occupant.id }]);
    const photo = { ...incoming, ...file };
    await tx
      .insert(photos)
      .values({ ...photo, syncedAt: write.nextSyncedAt() });
    return { photo, replaced: rivals };
  }
}
