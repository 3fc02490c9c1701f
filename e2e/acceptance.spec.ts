import { generateEmail, signUp } from '../apps/api/test/support/apiClient.ts';
import { createJpeg } from '../apps/api/test/support/factories.ts';
import { expect, parseTokyoTime, test } from './support/fixtures.ts';
import { expectBlockSpan } from './support/timeline.ts';

test('1. Empty start', async ({ launchApp, servers }) => {
  const email = generateEmail();
  const app = await launchApp();
  await app.switchToEnglish();
  await app.submitSignUp(email);
  await app.submitCode(servers.mailbox.getLatestCode(email));
  await app.openTab('clients');
  await app.expectText('No clients yet');
});

for (const [title, query] of [
  ['2. Hiragana finds katakana', 'さとう'],
  ['3. Half-width kana', 'ｻﾄｳ'],
]) {
  test(title, async ({ account, launchSignedIn }) => {
    await account.addClient({ name: '佐藤 花', kana: 'サトウ ハナ' });
    await account.addClient({ name: '加藤 愛', kana: 'カトウ アイ' });
    const app = await launchSignedIn();
    await app.openTab('clients');
    await app.searchClients(query);
    await app.expectNoText('加藤 愛');
    await app.expectText('佐藤 花');
  });
}

test('4. Day view booking', async ({ account, launchSignedIn }) => {
  await account.addClient();
  const app = await launchSignedIn();
  await app.tapButton('Book 14:00');
  await app.getPicker('Client').click();
  await app.searchClients('さと');
  await app.tapButton(/佐藤 花/);
  await app.saveForm();
  await expectBlockSpan(
    app,
    app.getButton('14:00–15:30 佐藤 花 Booked'),
    '14:00',
    '15:30',
  );
});

test('5. Week view', async ({ account, launchSignedIn }) => {
  await account.addBooking(await account.addClient(), {
    startAt: parseTokyoTime('2027-01-07T14:00'),
  });
  const app = await launchSignedIn();
  await app.selectOption('Week');
  await expect(app.page.getByRole('group')).toHaveCount(7);
  await expect(
    app.getByRole(
      'button',
      /14:00–15:30/,
      app.getByRole('group', 'Thu, Jan 7, 2027'),
    ),
  ).toBeVisible();
  await app.page.reload();
  await expect(app.getByRole('radio', 'Week')).toBeChecked();
});

test('6. Status change', async ({ account, launchSignedIn }) => {
  const booking = await account.addBooking(await account.addClient());
  const app = await launchSignedIn({ path: `/booking/${booking.id}` });
  await app.tapButton('No-show');
  await expect(app.page.getByRole('status')).toHaveText('No-show');
  await app.tapButton('Revert to booked');
  await expect(app.page.getByRole('status')).toHaveText('Booked');
});

test('7. Photo pair and history', async ({ account, launchSignedIn }) => {
  const booking = await account.addBooking(await account.addClient());
  const app = await launchSignedIn({ path: `/booking/${booking.id}` });
  await app.attachPhoto('reference', await createJpeg());
  await app.attachPhoto('result', await createJpeg());
  await app.getByRole('link', '佐藤 花').click();

  const historyRow = app.getButton(/May 3, 2025/);
  const reference = await app
    .getByRole('img', 'Reference', historyRow)
    .boundingBox();
  const result = await app.getByRole('img', 'Result', historyRow).boundingBox();
  expect(result.y).toBe(reference.y);
  expect(result.x).toBeGreaterThan(reference.x + reference.width);
});

test('8. History order', async ({ account, launchSignedIn }) => {
  const client = await account.addClient();
  for (const date of ['2026-05-01', '2026-06-01'])
    await account.addBooking(client, {
      startAt: parseTokyoTime(`${date}T10:00`),
    });
  const app = await launchSignedIn();
  await app.openClient('佐藤 花');
  await expect(app.getByRole('button', /2026/)).toHaveText([/Jun 1/, /May 1/]);
});

test('9. Offline edit', async ({ account, launchSignedIn }) => {
  await account.addClient();
  const app = await launchSignedIn();
  await app.setOffline(true);
  await app.openClient('佐藤 花');
  await app.editClient({ memo: 'HEMAアレルギー' });
  await app.expectText('HEMAアレルギー');
  await app.goBack();
  await app.expectText("You're offline. 1 change");

  await app.setOffline(false);
  await app.openTab('settings');
  await app.expectText('Everything is sent');
  const secondApp = await launchSignedIn();
  await secondApp.openClient('佐藤 花');
  await secondApp.expectText('HEMAアレルギー');
});

test('10. Language switch', async ({ launchApp, servers }) => {
  const app = await launchApp();
  await app.signIn(await signUp(servers), 'ja');
  await app.openTab('settings');
  await app.selectOption('English');
  await expect(app.page.getByRole('tab')).toHaveText([
    /Calendar$/,
    /Clients$/,
    /Settings$/,
  ]);
});

test('11. Data isolation', async ({ account, launchSignedIn, servers }) => {
  await account.addClient();
  const app = await launchSignedIn({ path: '/clients' });
  await app.expectText('佐藤 花');
  await app.openTab('settings');
  await app.tapButton('Sign out');
  await app.signIn(await signUp(servers, { locale: 'en' }));
  await app.openTab('clients');
  await app.expectText('No clients yet');
});

test('12. Account deletion', async ({ account, launchSignedIn }) => {
  await account.addClientTree();
  const app = await launchSignedIn();
  await app.openTab('settings');
  await app.tapButton('Delete account');
  await app.tapButton('Continue');
  await app.getField('Type DELETE to confirm').fill('ＤＥＬＥＴＥ');
  await app.tapButton('Delete for good');
  await app.submitSignIn(account);
  await app.expectText('Wrong password');
});
