import { Injectable } from '@nestjs/common';
import type { RowRef } from '@tsuyanote/shared';
import { and, eq } from 'drizzle-orm';

import { OwnerLock, type OwnerWrite } from '../database/owner-lock.ts';
import { ownedRow } from '../database/queries.ts';
import { bookings, clients, photos } from '../database/salon.tables.ts';
import { ApiError } from '../http/api-error.ts';
import { MediaService } from '../media/media.service.ts';
import { leaveTombstones } from './tombstones.ts';

const TABLES = { client: clients, booking: bookings, photo: photos };

type Doomed = RowRef & { updatedAt: string; fileId?: string };

async function rowAndDescendants(
  { tx, ownerId }: OwnerWrite,
  { type, id }: RowRef,
): Promise<Doomed[]> {
  const link = {
    client: bookings.clientId,
    booking: bookings.id,
    photo: photos.id,
  }[type];
  const underRow = and(eq(bookings.ownerId, ownerId), eq(link, id));

  const itsPhotos = await tx
    .select({
      id: photos.id,
      updatedAt: photos.updatedAt,
      fileId: photos.fileId,
    })
    .from(photos)
    .innerJoin(
      bookings,
      and(
        eq(bookings.ownerId, photos.ownerId),
        eq(bookings.id, photos.bookingId),
      ),
    )
    .where(underRow);
  const itsBookings =
    type === 'photo'
      ? []
      : await tx
          .select({ id: bookings.id, updatedAt: bookings.updatedAt })
          .from(bookings)
          .where(underRow);
  const itsClients =
    type === 'client'
      ? await tx
          .select({ id: clients.id, updatedAt: clients.updatedAt })
          .from(clients)
          .where(ownedRow(clients, ownerId, id))
      : [];

  return [
    ...itsClients.map((row): Doomed => ({ ...row, type: 'client' })),
    ...itsBookings.map((row): Doomed => ({ ...row, type: 'booking' })),
    ...itsPhotos.map((row): Doomed => ({ ...row, type: 'photo' })),
  ];
}

@Injectable()
export class RowRemovalService {
  constructor(
    private readonly lock: OwnerLock,
    private readonly media: MediaService,
  ) {}

  /** Deletes a row and all under it, unless any of them changed after `at`. */
  async remove(ownerId: string, row: RowRef, at?: string): Promise<void> {
    const removed = await this.lock.write(ownerId, async (write) => {
      const doomed = await rowAndDescendants(write, row);
      if (at && doomed.some(({ updatedAt }) => updatedAt > at))
        throw new ApiError('changed_since');

      const table = TABLES[row.type];
      await write.tx.delete(table).where(ownedRow(table, ownerId, row.id));
      // An unknown id gets one too: its PUT may still be on the way.
      await leaveTombstones(write, doomed.length > 0 ? doomed : [row]);
      return doomed;
    });
    await this.media.discardUnused(
      ownerId,
      removed.flatMap(({ fileId }) => fileId ?? []),
    );
  }
}
