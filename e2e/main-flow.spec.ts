import { generateEmail } from '../apps/api/test/support/apiClient.ts';
import { createJpeg } from '../apps/api/test/support/factories.ts';
import { test } from './support/fixtures.ts';

test('a new account’s client, booking and photos reach a second device', async ({
  launchApp,
  servers,
}) => {
  const email = generateEmail();
  const app = await launchApp();

  await test.step('sign up with the mailed code', async () => {
    await app.submitSignUp(email);
    await app.submitCode(servers.mailbox.getLatestCode(email));
  });

  await test.step('add a client', async () => {
    await app.openTab('clients');
    await app.tapButton('お客様を追加');
    await app.fillClientForm({ name: '佐藤 花', kana: 'サトウ ハナ' });
    await app.saveForm();
    await app.expectText('施術履歴');
    await app.goBack();
  });

  for (const query of ['さとう', 'ｻﾄｳ']) {
    await test.step(`search for ${query}`, async () => {
      await app.searchClients('すずき');
      await app.expectText('該当するお客様がいません');
      await app.searchClients(query);
      await app.expectText('佐藤 花');
    });
  }

  await test.step('book 14:00 and attach both photos', async () => {
    await app.tapButton(/佐藤 花/);
    await app.tapButton('新しい予約');
    await app.setStartHour('14:00');
    await app.saveForm();
    await app.tapButton(/2027年1月7日\(木\).*予約中/);
    await app.attachPhoto('reference', await createJpeg(800, 600));
    await app.attachPhoto('result', await createJpeg(600, 800));
    await app.expectNoText('送信待ち');
  });

  await test.step('sign in on a second device', async () => {
    const secondApp = await launchApp();
    await secondApp.signIn({ email }, 'ja');
    await secondApp.expectButton('14:00–15:30 佐藤 花 予約中');
    await secondApp.openClient('佐藤 花');
    await secondApp.expectPhoto('reference');
    await secondApp.expectPhoto('result');
  });
});
