export type Birthday = {
  birthYear: number | null;
  birthMonth: number | null;
  birthDay: number | null;
};

export const NO_BIRTHDAY: Birthday = {
  birthYear: null,
  birthMonth: null,
  birthDay: null,
};

/** Used when `birthYear` is null, so that February 29 is valid. */
export const LEAP_YEAR = 2000;

// The server does not know the user's time zone, so it assumes UTC+14.
const MAX_UTC_OFFSET_MS = 14 * 3_600_000;

export function daysInBirthMonth(month: number, year: number | null): number {
  return new Date(Date.UTC(year ?? LEAP_YEAR, month, 0)).getUTCDate();
}

/** `wallClock` is the local date and time, expressed as UTC epoch milliseconds. */
export function validateBirthday(
  { birthYear, birthMonth, birthDay }: Birthday,
  wallClock: number = Date.now() + MAX_UTC_OFFSET_MS,
): 'half_date' | 'bad_date' | 'future_date' | null {
  if (birthMonth === null || birthDay === null) {
    return (birthYear ?? birthMonth ?? birthDay) === null ? null : 'half_date';
  }
  if (birthDay > daysInBirthMonth(birthMonth, birthYear)) return 'bad_date';
  return birthYear !== null &&
    Date.UTC(birthYear, birthMonth - 1, birthDay) > wallClock
    ? 'future_date'
    : null;
}
