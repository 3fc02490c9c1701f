import type { Booking } from '../bookings/booking.ts';
import type { Client } from '../clients/client.ts';
import type { Photo } from '../photo.ts';
import type { Profile } from '../profile.ts';

export const ROW_TYPES = ['client', 'booking', 'photo'] as const;

export type RowType = (typeof ROW_TYPES)[number];
export type RowOf = { client: Client; booking: Booking; photo: Photo };
export type RowRef = { type: RowType; id: string };

export type SyncPage = {
  clients: Client[];
  bookings: Booking[];
  photos: Photo[];
  /** Null when it has not changed within this page. */
  profile: Profile | null;
  deleted: RowRef[];
  next: string;
  hasMore: boolean;
};
