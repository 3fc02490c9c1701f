import { createFormats } from '../../src/i18n/formats';

const date = new Date(2025, 4, 3, 14, 0);

test.each([
  ['ja', '2025年5月3日(土)'],
  ['en', 'Sat, May 3, 2025'],
])('a date in %s is %s', (locale, expected) => {
  expect(createFormats(locale, true).formatDate(date)).toBe(expected);
});

test.each([
  ['ja', '午後2:00'],
  ['en', '2:00 PM'],
])('a 12-hour time in %s is %s', (locale, expected) => {
  expect(createFormats(locale, false).formatTime(date)).toBe(expected);
});

test.each([
  ['ja', '14時'],
  ['en', '2 PM'],
])('a 12-hour label in %s is %s', (locale, expected) => {
  expect(createFormats(locale, false).formatHour(14)).toBe(expected);
});
