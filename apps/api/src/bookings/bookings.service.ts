import { Injectable } from '@nestjs/common';
import { BOOKING_GROUPS, mergeNewer, type Booking } from '@tsuyanote/shared';

import { OwnerLock } from '../database/owner-lock.ts';
import { ownedRow, sentColumns } from '../database/queries.ts';
import { bookings, clients } from '../database/salon.tables.ts';
import { ApiError } from '../http/api-error.ts';
import { refuseIfDeleted } from '../sync/tombstones.ts';

@Injectable()
export class BookingsService {
  constructor(private readonly lock: OwnerLock) {}

  put(incoming: Booking): Promise<Booking> {
    const { ownerId, id } = incoming;
    const thisRow = ownedRow(bookings, ownerId, id);

    return this.lock.write(ownerId, async (write) => {
      const { tx, nextSyncedAt } = write;
      const [stored] = await tx
        .select(sentColumns(bookings))
        .from(bookings)
        .where(thisRow);
      if (!stored) await refuseIfDeleted(write, { type: 'booking', id });

      const merged = mergeNewer(BOOKING_GROUPS, stored, incoming);
      if (merged === stored) return stored;
      if (merged.clientId !== stored?.clientId) {
        const parents = await tx.$count(
          clients,
          ownedRow(clients, ownerId, merged.clientId),
        );
        if (parents === 0) throw new ApiError('not_found');
      }

      const row = { ...merged, syncedAt: nextSyncedAt() };
      await (stored
        ? tx.update(bookings).set(row).where(thisRow)
        : tx.insert(bookings).values(row));
      return merged;
    });
  }
}
