import {
  DURATION_MIN,
  MINUTE_MS,
  spanOf,
  spansOverlap,
  type Booking,
  type Client,
  type PhotoKind,
  type Preferences,
  type Searchable,
  type Span,
} from '@tsuyanote/shared';

import type { Outbox } from '../store/Outbox';
import type { LocalPhoto, LocalRef, LocalRows, LocalType } from '../store/rows';
import type { Replica } from '../store/Replica';
import { hasExhaustedRetries } from '../sync/uploadRetries';
import { IndexedRows } from './IndexedRows';
import { pickNewer, applyPendingEntries } from './applyPendingEntries';

export type UploadState = 'pending' | 'uploaded' | 'failed';
export type PhotoWithState = LocalPhoto & { uploadState: UploadState };

const DAY_MS = 24 * 60 * MINUTE_MS;

// UTC days keep the index valid after a time zone change.
const toUtcDay = (ms: number): number => Math.floor(ms / DAY_MS);

function compareByStart(a: Booking, b: Booking): number {
  const isEarlier =
    a.startAt === b.startAt ? a.id < b.id : a.startAt < b.startAt;
  return isEarlier ? -1 : 1;
}

/** The read model: the replica with pending outbox entries applied. Orphaned rows are hidden. */
export class ReadModel {
  private readonly tables: {
    [Type in LocalType]: IndexedRows<LocalRows[Type]>;
  } = {
    client: new IndexedRows(),
    booking: new IndexedRows(),
    photo: new IndexedRows(),
    profile: new IndexedRows(),
  };
  private readonly findBookingsByClient = this.tables.booking.addIndex(
    (row) => row.clientId,
  );
  private readonly findBookingsByDay = this.tables.booking.addIndex((row) =>
    toUtcDay(Date.parse(row.startAt)),
  );
  private readonly findPhotosByBooking = this.tables.photo.addIndex(
    (row) => row.bookingId,
  );
  private cachedClients: Searchable[] | null = null;
  /** Increments whenever `listClients` would return a new array. */
  clientListVersion = 0;

  constructor(
    private readonly replica: Replica,
    private readonly outbox: Outbox,
  ) {}

  refreshRows(refs: readonly LocalRef[]): void {
    for (const { type, id } of refs) {
      if (type === 'client') this.refreshClient(id);
      else this.refreshRow(type, id);
    }
  }

  getPreferences(): Preferences | undefined {
    return this.tables.profile.listRows()[0];
  }

  /** Returns the same array until a name, reading or phone changes, so the search index can be cached. */
  listClients(): readonly Searchable[] {
    return (this.cachedClients ??= this.tables.client.listRows());
  }

  getClient(id: string): Client | undefined {
    return this.tables.client.get(id);
  }

  getBooking(id: string): Booking | undefined {
    const booking = this.tables.booking.get(id);
    return booking && this.getClient(booking.clientId) && booking;
  }

  getRow(type: 'client' | 'booking', id: string): Client | Booking | undefined {
    return type === 'client' ? this.getClient(id) : this.getBooking(id);
  }

  /** Newest first. */
  listHistory(clientId: string): Booking[] {
    return this.findBookingsByClient(clientId).sort(compareByStart).reverse();
  }

  /** Returns the bookings that overlap `span`, earliest first. */
  listBookingsInSpan(span: Span): { booking: Booking; client: Client }[] {
    const candidates: Booking[] = [];
    const firstDay = toUtcDay(span.start - DURATION_MIN.most * MINUTE_MS);
    for (let day = firstDay; day <= toUtcDay(span.end); day++)
      candidates.push(...this.findBookingsByDay(day));

    return candidates.sort(compareByStart).flatMap((booking) => {
      const client = this.getClient(booking.clientId);
      return client && spansOverlap(span, spanOf(booking))
        ? { booking, client }
        : [];
    });
  }

  /** Includes photos hidden by a newer one in the same slot. */
  listPhotos(bookingId: string, kind?: PhotoKind): LocalPhoto[] {
    return this.findPhotosByBooking(bookingId).filter(
      (photo) => !kind || photo.kind === kind,
    );
  }

  getPhoto(bookingId: string, kind: PhotoKind): PhotoWithState | undefined {
    const photo = this.listPhotos(bookingId, kind).reduce<
      LocalPhoto | undefined
    >(pickNewer, undefined);
    if (!photo) return undefined;
    const [entry] = this.outbox.listPendingForRow(photo.id);
    if (!entry) return { ...photo, uploadState: 'uploaded' };
    return {
      ...photo,
      uploadState: hasExhaustedRetries(entry) ? 'failed' : 'pending',
    };
  }

  isPendingSync(rowId: string): boolean {
    return this.outbox.listPendingForRow(rowId).length > 0;
  }

  private refreshRow<Type extends LocalType>(type: Type, id: string): void {
    this.tables[type].set(
      id,
      applyPendingEntries(
        type,
        this.replica.getRow(type, id),
        this.outbox.listPendingForRow(id),
      ),
    );
  }

  private refreshClient(id: string): void {
    const old = this.getClient(id);
    this.refreshRow('client', id);
    const current = this.getClient(id);
    if (
      old?.name !== current?.name ||
      old?.kana !== current?.kana ||
      old?.phone !== current?.phone
    ) {
      this.cachedClients = null;
      this.clientListVersion++;
    }
  }
}
