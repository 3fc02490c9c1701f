import { findLastVisit, hasConflict, shouldOfferRebooking } from './status.ts';

const toEpochMs = (hour) => Date.UTC(2027, 0, 7, hour);
const buildBooking = (startHour, endHour, status = 'booked', id = 'other') => ({
  id,
  status,
  startAt: new Date(toEpochMs(startHour)).toISOString(),
  durationMin: (endHour - startHour) * 60,
});

test.each([
  ['an adjacent booking', false, buildBooking(11, 12)],
  ['an enclosing booking', true, buildBooking(10, 12)],
  ['a no-show', true, buildBooking(10, 11, 'no_show')],
  ['a cancelled booking', false, buildBooking(10, 11, 'cancelled')],
  ['itself', false, buildBooking(10, 11, 'booked', 'draft')],
])('10–11 conflicts with %s: %s', (_name, expected, other) => {
  expect(hasConflict(buildBooking(10, 11, 'booked', 'draft'), other)).toBe(
    expected,
  );
});

test.each([
  ['cancelled', 12, true],
  ['cancelled', 10, false],
  ['booked', 12, false],
])(
  'moving a %s 10:00 booking to %d:00 offers rebooking: %s',
  (status, hour, expected) => {
    expect(
      shouldOfferRebooking(
        buildBooking(10, 11, status),
        buildBooking(hour, hour + 1),
      ),
    ).toBe(expected);
  },
);

test('the last visit skips future, cancelled and no-show bookings', () => {
  const history = [
    buildBooking(20, 21),
    buildBooking(14, 15, 'cancelled'),
    buildBooking(12, 13, 'no_show'),
    buildBooking(10, 11, 'completed'),
  ];
  expect(findLastVisit(history, toEpochMs(18))).toBe(toEpochMs(10));
});
