import { signUp } from '../apps/api/test/support/apiClient.ts';
import { expect, test } from './support/fixtures.ts';
import { blockApi } from './support/network.ts';

let app;
let client;

test.beforeEach(async ({ account, launchSignedIn }) => {
  client = await account.addClient();
  app = await launchSignedIn();
  await app.openClient('佐藤 花');
});

test.describe('with an unsent edit', () => {
  test.beforeEach(async () => {
    await blockApi(app);
    await app.editClient({ memo: 'HEMAアレルギー' });
  });

  async function expireSession({ runSql }, { userId }) {
    // The oldest sign-in belongs to the test's own API client.
    await runSql(
      'delete from sign_ins where user_id = $1 and last_used_at > (select min(last_used_at) from sign_ins where user_id = $1)',
      [userId],
    );
    await app.page.unrouteAll();
    await app.triggerSync();
    await app.expectText('1 unsent change is waiting');
  }

  test('an offline restart shows it as unsent', async () => {
    await app.page.reload();
    await app.expectText('HEMAアレルギー');
    await app.expectText('Not sent yet');
  });

  test('every tab shows the banner while the server is unreachable', async () => {
    await app.goBack();
    for (const tab of ['calendar', 'clients', 'settings']) {
      await app.openTab(tab);
      await app.expectText("You're offline. 1 change");
    }
  });

  test('it syncs after a 401 and a new sign-in', async ({
    account,
    servers,
  }) => {
    await expireSession(servers, account);
    await app.signIn(account);
    await expect
      .poll(account.pullPage)
      .toMatchObject({ clients: [{ memo: 'HEMAアレルギー' }] });
  });

  test('another user neither sees nor sends it', async ({
    account,
    servers,
  }) => {
    await expireSession(servers, account);
    await app.signIn(await signUp(servers, { locale: 'en' }));
    await app.openTab('clients');
    await app.expectText('No clients yet');
    expect(
      await servers.runSql('select memo from clients where id = $1', [
        client.id,
      ]),
    ).toEqual([{ memo: '' }]);
  });

  test('signing out asks before discarding it', async () => {
    await app.openPath('/settings');
    await app.tapButton('Sign out');
    await app.expectText('1 change has not been sent and will be lost');
  });

  test('its text is kept if the client was deleted elsewhere', async ({
    account,
  }) => {
    await account.deleteRow('client', client);
    await app.page.unrouteAll();
    await app.openPath('/');
    await app.tapButton("1 change couldn't sync");
    await app.expectText('HEMAアレルギー');
  });
});

test('a detail screen reports a remote delete', async ({ account }) => {
  await account.deleteRow('client', client);
  await app.triggerSync();
  await app.expectText('This client was deleted');
});

test('a remote edit arrives within 30 seconds', async ({ account }) => {
  await account.putRow('client', {
    ...client,
    memo: 'remote memo',
    changedAt: { memo: new Date() },
  });
  await app.page.clock.fastForward('00:30');
  await app.expectText('remote memo');
});

test('a pull does not overwrite an open form', async ({ account }) => {
  await app.tapButton('Edit');
  await app.fillClientForm({ memo: 'local memo' });
  await account.putRow('client', {
    ...client,
    memo: 'remote memo',
    phone: '090-0123-5678',
    changedAt: undefined,
    updatedAt: new Date(),
  });
  await Promise.all([app.page.waitForResponse(/\/sync/), app.triggerSync()]);
  await app.saveForm();
  await app.expectText('090-0123-5678');
  await app.expectText('local memo');
});

test('a first sync shows progress instead of the empty state', async ({
  account,
  launchApp,
}) => {
  const secondApp = await launchApp();
  await secondApp.page.route(/\/sync/, () => undefined);
  await secondApp.submitSignIn(account);
  await secondApp.openTab('clients');
  await secondApp.expectText('データを読み込んでいます');
  await secondApp.expectNoText('お客様はまだいません');
});
