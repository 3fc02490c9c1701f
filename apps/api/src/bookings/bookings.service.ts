import { Injectable } from '@nestjs/common';
import { BOOKING_GROUPS, type Booking } from '@tsuyanote/shared';

import { OwnerLock } from '../database/owner-lock.ts';
import { ownedRow } from '../database/queries.ts';
import { clients } from '../database/salon.tables.ts';
import { ApiError } from '../http/api-error.ts';
import { createUpsert } from '../sync/upsert-row.ts';

const upsertBooking = createUpsert<keyof typeof BOOKING_GROUPS, Booking>(
  'booking',
  BOOKING_GROUPS,
);

@Injectable()
export class BookingsService {
  constructor(private readonly lock: OwnerLock) {}

  putBooking(incoming: Booking): Promise<Booking> {
    return this.lock.write(incoming.ownerId, (write) =>
      upsertBooking(write, incoming, async ({ ownerId, clientId }, stored) => {
        if (clientId === stored?.clientId) return;
        const clientCount = await write.tx.$count(
          clients,
          ownedRow(clients, ownerId, clientId),
        );
        if (clientCount === 0) throw new ApiError('not_found');
      }),
    );
  }
}
