import type { CalendarView } from '@tsuyanote/shared';

export const HOUR_GUTTER = 44;

/** A slot is both the tap target and the minimum block height. */
export const SCALES: Record<
  CalendarView,
  { slotMinutes: number; slotHeight: number }
> = {
  day: { slotMinutes: 15, slotHeight: 20 },
  week: { slotMinutes: 30, slotHeight: 24 },
};

export function toPixels(minutes: number, view: CalendarView): number {
  return (minutes / SCALES[view].slotMinutes) * SCALES[view].slotHeight;
}
