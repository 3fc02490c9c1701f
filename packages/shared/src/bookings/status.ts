import type { Booking, BookingFields, BookingStatus } from './booking.ts';
import { spanOf, spansOverlap } from './span.ts';

type Timing = Pick<BookingFields, 'startAt' | 'durationMin'>;

export function getNextStatuses(status: BookingStatus): BookingStatus[] {
  return status === 'booked'
    ? ['completed', 'cancelled', 'no_show']
    : ['booked'];
}

export function isEarlyCompletion(
  booking: Timing,
  next: BookingStatus,
  now: number,
): boolean {
  return next === 'completed' && spanOf(booking).start > now;
}

/** Rescheduling a closed booking usually means that it is active again. */
export function shouldOfferRebooking(
  original: Timing & Pick<Booking, 'status'>,
  edited: Timing,
): boolean {
  return (
    original.status !== 'booked' &&
    (original.startAt !== edited.startAt ||
      original.durationMin !== edited.durationMin)
  );
}

export function hasConflict(
  draft: Timing & Pick<Booking, 'id'>,
  other: Timing & Pick<Booking, 'id' | 'status'>,
): boolean {
  return (
    other.id !== draft.id &&
    other.status !== 'cancelled' &&
    spansOverlap(spanOf(draft), spanOf(other))
  );
}

/** `history` must be newest first. A past booking that is still `booked` counts as a visit. */
export function findLastVisit(
  history: readonly (Timing & Pick<Booking, 'status'>)[],
  now: number,
): number | null {
  const visit = history.find((booking) => {
    const { start, end } = spanOf(booking);
    return booking.status === 'completed'
      ? start <= now
      : booking.status === 'booked' && end <= now;
  });
  return visit ? spanOf(visit).start : null;
}
