export type Birthday = {
  birthYear: number | null;
  birthMonth: number | null;
  birthDay: number | null;
};

const LEAP_YEAR = 2000;

export function daysInBirthMonth(month: number, year: number | null): number {
  return new Date(Date.UTC(year ?? LEAP_YEAR, month, 0)).getUTCDate();
}

export function isRealBirthday({
  birthYear,
  birthMonth,
  birthDay,
}: Birthday): boolean {
  if (birthMonth === null || birthDay === null) {
    return birthYear === null && birthMonth === birthDay;
  }
  return birthDay <= daysInBirthMonth(birthMonth, birthYear);
}
