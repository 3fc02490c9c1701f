import { expect, parseTokyoTime, test } from './support/fixtures.ts';
import { dragTouch } from './support/input.ts';
import { expectBlockSpan } from './support/timeline.ts';

const addBookingAt = async (account, time, fields = {}) =>
  account.addBooking(await account.addClient(), {
    startAt: parseTokyoTime(`2027-01-07T${time}`),
    ...fields,
  });

test('the empty day’s Add button opens a booking on that day', async ({
  launchSignedIn,
}) => {
  const app = await launchSignedIn();
  await app.tapButton('Next day');
  await app.expectText('No bookings');
  await app.tapButton('Add');
  await app.expectButton('Date: Fri, Jan 8, 2027');
});

test('a swipe moves to the next day without tapping a slot', async ({
  launchSignedIn,
}) => {
  const app = await launchSignedIn();
  await dragTouch(app.page, { x: 330, y: 450 }, { x: 80, y: 450 });
  await app.expectButton('Fri, Jan 8, 2027 Choose a date');
});

test('Today returns from a picked date', async ({ launchSignedIn }) => {
  const app = await launchSignedIn();
  await app.tapButton(/Choose a date/);
  await app.tapButton('Next month');
  await app.tapButton('Sun, Feb 14, 2027');
  await app.expectButton('Sun, Feb 14, 2027 Choose a date');
  await app.tapButton('Today');
  await app.expectText('Thu, Jan 7, 2027');
});

test('today is the local date at 07:00 in Tokyo', async ({
  launchSignedIn,
}) => {
  const app = await launchSignedIn({ now: parseTokyoTime('2027-01-07T07:00') });
  await app.expectText('Thu, Jan 7, 2027');
});

test('the calendar advances at midnight', async ({ launchSignedIn }) => {
  const app = await launchSignedIn({ now: parseTokyoTime('2027-01-07T23:55') });
  await app.page.clock.fastForward('06:00');
  await app.expectText('Fri, Jan 8, 2027');
});

test('Sunday belongs to the week that started on Monday', async ({
  launchSignedIn,
}) => {
  const app = await launchSignedIn({ now: parseTokyoTime('2027-01-10T12:00') });
  await app.selectOption('Week');
  await app.expectText('Jan 4 – Jan 10');
});

for (const date of ['2027-03-14T14:00-04:00', '2027-11-07T14:00-05:00']) {
  test(`a block keeps its position on the daylight-saving day ${date}`, async ({
    account,
    launchSignedIn,
  }) => {
    await account.addBooking(await account.addClient(), {
      startAt: new Date(date),
    });
    const app = await launchSignedIn({
      now: date,
      timezoneId: 'America/New_York',
    });
    await expectBlockSpan(app, app.getButton(/14:00–15:30/), '14:00', '15:30');
  });
}

for (const view of ['Day', 'Week']) {
  test(`the ${view} view grows to fit a 07:00 booking`, async ({
    account,
    launchSignedIn,
  }) => {
    await addBookingAt(account, '07:00');
    const app = await launchSignedIn();
    await app.selectOption(view);
    await expect(app.getByRole('radio', view)).toBeChecked();
    await expectBlockSpan(app, app.getButton(/7:00–8:30/), '7:00', '8:30');
  });
}

for (const [time, durationMin, dayCount] of [
  ['21:30', 180, 2],
  ['23:00', 60, 1],
]) {
  test(`${time} for ${durationMin} minutes appears on ${dayCount} day(s)`, async ({
    account,
    launchSignedIn,
  }) => {
    await addBookingAt(account, time, { durationMin });
    const app = await launchSignedIn();
    await app.selectOption('Week');
    await app.expectText('Jan 4 – Jan 10');
    await expect(app.getByRole('button', /佐藤 花/)).toHaveCount(dayCount);
  });
}

test('overlapping blocks are side by side', async ({
  account,
  launchSignedIn,
}) => {
  await addBookingAt(account, '10:00');
  await addBookingAt(account, '10:30');
  const app = await launchSignedIn();
  const first = await app.getButton(/^10:00–/).boundingBox();
  const second = await app.getButton(/^10:30–/).boundingBox();
  expect(second.x).toBeGreaterThanOrEqual(first.x + first.width);
  expect(second.x + second.width).toBeLessThanOrEqual(
    app.page.viewportSize().width,
  );
});

test('the name on a 15-minute block opens the booking', async ({
  account,
  launchSignedIn,
}) => {
  await addBookingAt(account, '10:00', { durationMin: 15 });
  const app = await launchSignedIn();
  await app.getText('佐藤 花').tap();
  await app.expectButton('Complete');
});

test('the slot beside a cancelled block can be tapped', async ({
  account,
  launchSignedIn,
}) => {
  await addBookingAt(account, '10:00', { status: 'cancelled' });
  const app = await launchSignedIn();
  await app.getButton('Book 10:00').tap({ position: { x: 280, y: 10 } });
  await app.expectButton('Start time: 10:00');
});

test('a line marks the current time', async ({ launchSignedIn }) => {
  const app = await launchSignedIn({ now: parseTokyoTime('2027-01-07T12:05') });
  const { y } = await app.page.getByTestId('now-line').boundingBox();
  expect(y).toBeGreaterThan(
    (await app.getButton('Book 12:00').boundingBox()).y,
  );
  expect(y).toBeLessThan((await app.getButton('Book 12:15').boundingBox()).y);
});
