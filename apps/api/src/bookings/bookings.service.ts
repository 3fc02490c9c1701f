import { Injectable } from '@nestjs/common';
import { BOOKING_GROUPS, type Booking } from '@tsuyanote/shared';

import { assertRowExists } from '../database/assert-row-exists.ts';
import { OwnerLock } from '../database/owner-lock.ts';
import { clients } from '../database/salon.tables.ts';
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
      upsertBooking(write, incoming, async ({ clientId }, stored) => {
        if (clientId === stored?.clientId) return;
        await assertRowExists(write, clients, clientId);
      }),
    );
  }
}
