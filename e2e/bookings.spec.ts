import { setDiskFull } from './support/browserStorage.ts';
import { expect, parseTokyoTime, test } from './support/fixtures.ts';

let app;

test.beforeEach(async ({ account, launchSignedIn }) => {
  await account.addBooking(
    await account.addClient({ memo: 'HEMAアレルギー' }),
    { startAt: parseTokyoTime('2027-01-07T21:30'), durationMin: 180 },
  );
  app = await launchSignedIn();
});

test.describe('Booking Edit', () => {
  test.beforeEach(async () => {
    await app.openClient('佐藤 花');
    await app.tapButton('New booking');
    await app.getField('Menu').fill('フレンチ');
  });

  test('warns about an overlap across midnight, and still saves', async () => {
    await app.getPicker('Date').click();
    await app.tapButton('Fri, Jan 8, 2027');
    await app.setStartHour('0:00');
    await app.expectText('Overlaps the 21:30–0:30 booking for 佐藤 花');
    await app.saveForm();
    await app.expectButton(/Fri, Jan 8, 2027 フレンチ/);
  });

  test('accepts a full-width price', async () => {
    await app.getField('Price (yen)').fill('８，８００円');
    await app.saveForm();
    await app.tapButton(/フレンチ/);
    await app.expectText('¥8,800');
  });

  test('explains an invalid price', async () => {
    await app.getField('Price (yen)').fill('88.5');
    await app.saveForm();
    await app.expectText('Enter whole yen from 0 to 1,000,000');
  });

  test('saves the selected duration', async () => {
    await app.getPicker('Duration').click();
    await app.selectOption('8 h');
    await app.saveForm();
    await app.tapButton(/フレンチ/);
    await app.expectText('10:00–18:00');
  });

  test('keeps its input while a client is created inline', async () => {
    await app.getPicker('Client').click();
    await app.tapButton('New client');
    await app.fillClientForm({ name: '鈴木 愛', kana: 'すずき あい' });
    await app.saveForm();
    await app.expectButton('Client: 鈴木 愛');
    await expect(app.getField('Menu')).toHaveValue('フレンチ');
  });

  test('creates one row on a double tap', async () => {
    await app
      .getButton('Save')
      .evaluate((button) => [button.click(), button.click()]);
    await expect(app.getByRole('button', /フレンチ/)).toHaveCount(1);
  });

  test('stays open when the discard prompt is dismissed', async () => {
    await app.goBack();
    await app.expectText('Discard your changes?');
    await app.goBack();
    await expect(app.getField('Menu')).toHaveValue('フレンチ');
  });

  test('closes when the discard prompt is confirmed', async () => {
    await app.goBack();
    await app.tapButton('Discard');
    await app.expectText('History');
  });

  test('can save again after a full disk', async () => {
    await setDiskFull(app.page, true);
    await app.saveForm();
    await app.expectText("Couldn't save on this phone");
    await setDiskFull(app.page, false);
    await app.saveForm();
    await app.expectButton(/フレンチ/);
  });
});

test.describe('Booking Detail', () => {
  test.beforeEach(() => app.tapButton(/21:30–0:30/));

  test('shows the client’s memo', () => app.expectText('HEMAアレルギー'));

  test('confirms before completing a future booking', async () => {
    await app.tapButton('Complete');
    await app.tapButton('Complete it');
    await expect(app.page.getByRole('status')).toHaveText('Completed');
  });

  for (const [answer, expected] of [
    ['Revert to booked', 'Booked'],
    ['Keep the status', 'Cancelled'],
  ]) {
    test(`moving a cancelled booking with "${answer}" leaves it ${expected}`, async () => {
      await app.tapButton('Cancel booking');
      await app.expectButton('Revert to booked');
      await app.tapButton('Edit');
      await app.setStartHour('15:00');
      await app.saveForm();
      await app.tapButton(answer);
      await app.expectText('15:30–18:30');
      await expect(app.page.getByRole('status')).toHaveText(expected);
    });
  }

  test('deletes after confirmation', async () => {
    await app.tapButton('Delete this booking');
    await app.tapButton('Delete');
    await app.expectText('No bookings');
  });
});
