import type { BookingFields } from './booking.ts';

export const MINUTE_MS = 60_000;

/** A stretch of time in epoch milliseconds, without its end. */
export type Span = { start: number; end: number };

export function spanOf(
  booking: Pick<BookingFields, 'startAt' | 'durationMin'>,
): Span {
  const start = Date.parse(booking.startAt);
  return { start, end: start + booking.durationMin * MINUTE_MS };
}

export function spansOverlap(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}
