import {
  BOOKING_GROUPS,
  CLIENT_GROUPS,
  toKanaKey,
  type Booking,
  type BookingFields,
  type Client,
  type ClientFields,
  type Preferences,
} from '@tsuyanote/shared';

import type { StoreContext } from '../StoreContext';
import { createMutex } from '../support/concurrency';
import { createInitialVersion, applyEdit } from './applyEdit';

/** Each method resolves once its outbox entry is persisted, and rejects if the write fails. */
export class RowEditor {
  private readonly runExclusive = createMutex();

  constructor(private readonly context: StoreContext) {}

  addClient(id: string, fields: ClientFields): Promise<void> {
    const { userId: ownerId, clock } = this.context;
    const version = createInitialVersion(
      CLIENT_GROUPS,
      clock.getNextTimestamp([]),
    );
    return this.queueClient({
      ...fields,
      ...version,
      id,
      ownerId,
      kanaKey: toKanaKey(fields.kana),
    });
  }

  changeClient(original: Client, fields: Partial<ClientFields>): Promise<void> {
    return this.runExclusive(async () => {
      const current = this.context.view.getClient(original.id) ?? original;
      const at = this.context.clock.getNextTimestamp([current]);
      const edited = {
        ...fields,
        kanaKey: toKanaKey(fields.kana ?? original.kana),
      };
      const row = applyEdit(CLIENT_GROUPS, { original, current, edited, at });
      if (row !== current) await this.queueClient(row);
    });
  }

  addBooking(id: string, fields: BookingFields): Promise<void> {
    const { userId: ownerId, clock } = this.context;
    const version = createInitialVersion(
      BOOKING_GROUPS,
      clock.getNextTimestamp([]),
    );
    return this.queueBooking({
      ...fields,
      ...version,
      id,
      ownerId,
      statusChangedAt: version.createdAt,
    });
  }

  changeBooking(
    original: Booking,
    fields: Partial<BookingFields>,
  ): Promise<void> {
    return this.runExclusive(async () => {
      const current = this.context.view.getBooking(original.id) ?? original;
      const at = this.context.clock.getNextTimestamp([current]);
      const { status = original.status } = fields;
      const edited: Partial<Booking> =
        status === original.status
          ? fields
          : { ...fields, statusChangedAt: at };
      const row = applyEdit(BOOKING_GROUPS, { original, current, edited, at });
      if (row !== current) await this.queueBooking(row);
    });
  }

  deleteClient(client: Client): Promise<void> {
    return this.queueDelete(
      'client',
      client,
      this.context.view.listHistory(client.id),
      client.name,
    );
  }

  deleteBooking(booking: Booking): Promise<void> {
    return this.queueDelete(
      'booking',
      booking,
      [booking],
      this.context.view.getClient(booking.clientId)?.name,
    );
  }

  savePreferences(preferences: Omit<Preferences, 'updatedAt'>): Promise<void> {
    const { userId: id, view, clock, outbox } = this.context;
    return this.runExclusive(() => {
      const row = {
        ...preferences,
        id,
        updatedAt: clock.getNextTimestamp([view.getPreferences()]),
      };
      return outbox.addEntry({ op: 'put', type: 'profile', id, row });
    });
  }

  private queueClient(row: Client): Promise<void> {
    return this.context.outbox.addEntry({
      op: 'put',
      type: 'client',
      id: row.id,
      row,
      clientName: row.name,
    });
  }

  private queueBooking(row: Booking): Promise<void> {
    const clientName = this.context.view.getClient(row.clientId)?.name;
    return this.context.outbox.addEntry({
      op: 'put',
      type: 'booking',
      id: row.id,
      row,
      clientName,
    });
  }

  private queueDelete(
    type: 'client' | 'booking',
    row: Client | Booking,
    bookings: Booking[],
    clientName?: string,
  ): Promise<void> {
    const { view, clock, outbox } = this.context;
    const photos = bookings.flatMap(({ id }) => view.listPhotos(id));
    return outbox.addEntry({
      op: 'delete',
      type,
      id: row.id,
      at: clock.getNextTimestamp([
        view.getRow(type, row.id),
        ...bookings,
        ...photos,
      ]),
      clientName,
      replacedPhotoIds: photos
        .map(({ id }) => id)
        .filter((id) => view.isPendingSync(id)),
    });
  }
}
