import { addDays, startOfWeek } from 'date-fns';

/** Monday, in both languages. */
export const WEEK_STARTS_ON = 1;

export function getWeekDays(day: Date): Date[] {
  const first = startOfWeek(day, { weekStartsOn: WEEK_STARTS_ON });
  return Array.from({ length: 7 }, (_, index) => addDays(first, index));
}
