import { generateEmail } from '../../apps/api/test/support/apiClient.ts';
import { createJpeg } from '../../apps/api/test/support/factories.ts';
import { blockApi } from '../support/network.ts';
import { seedLongestText, seedSampleWeek } from './sampleData.ts';

async function visitAccountScreens({ app, account, strings, captureScreen }) {
  await captureScreen('welcome', strings.account.signIn);
  await app.submitSignIn(account, 'incorrect');
  await captureScreen('wrong-password', strings.failure.wrong_password);
  await app.submitSignUp(generateEmail());
  await captureScreen('code', strings.account.codeTitle);
  await app.goBack();
  await captureScreen('sign-up', strings.account.signUpMessage);
  await app.openPath('/reset-password');
  await app.getField(strings.account.email).fill(account.email);
  await captureScreen('reset', strings.account.resetMessage);
  await app.tapButton(strings.account.sendCode);
  await captureScreen('new-password', strings.account.newPassword);
  await app.openPath('/unknown');
  await captureScreen('not-found', strings.errorScreen.notFound);
}

async function visitEmptyScreens({ app, account, strings, captureScreen }) {
  await app.page.route(/\/sync/, () => undefined);
  await app.submitSignIn(account);
  await captureScreen('first-sync', strings.sync.first);
  await app.page.unrouteAll();
  await app.page.reload();
  await captureScreen('day', strings.calendar.empty);
  await app.openTab('clients');
  await captureScreen('clients', strings.search.none);
  await app.openTab('settings');
  await captureScreen('settings', strings.settings.signOut);
  await app.tapButton(strings.settings.deleteAccount);
  await captureScreen('delete-prompt', strings.settings.deleteTitle);
  await app.tapButton(strings.settings.deleteContinue);
  await captureScreen('delete-account', strings.settings.typeDelete);
  await app.openPath('/unsynced');
  await captureScreen('failed-changes', strings.sync.noneFailed);
}

async function visitBookingScreens({
  app,
  account,
  strings,
  captureScreen,
  signIn,
}) {
  await seedSampleWeek(account);
  await signIn();
  await captureScreen('day', '佐藤 花');
  await app.selectOption(strings.calendar.week);
  await captureScreen('week', /^佐藤$/);
  await app.tapButton(/15:00–17:00/);
  await captureScreen('detail', '¥8,800');
  await app.tapSlotButton('view', 'reference');
  await captureScreen('photo', strings.common.close);
  await app.goBack();
  await app.tapSlotButton('addTo', 'result');
  await captureScreen('photo-source', strings.photo.take);
  await app.tapButton(strings.photo.take);
  await captureScreen('camera-denied', strings.photo.cameraOff);
  await app.goBack();
  await app.tapButton(strings.common.edit);
  await app.setStartHour('13:00');
  await captureScreen('edit', strings.booking.edit);
  for (const field of ['date', 'start', 'duration', 'client']) {
    await app.getPicker(strings.booking[field]).click();
    await captureScreen(`pick-${field}`, strings.booking[field]);
    await app.page.keyboard.press('Escape');
  }
}

async function visitClientScreens({
  app,
  account,
  strings,
  captureScreen,
  signIn,
}) {
  await seedSampleWeek(account);
  await signIn();
  await app.openTab('clients');
  await captureScreen('list', /44/);
  await app.searchClients('やまさき');
  await captureScreen('search', strings.search.similar);
  await app.searchClients('ぬまた');
  await captureScreen('no-match', strings.search.noMatch);
  await app.searchClients('佐藤 花');
  await app.tapButton(/佐藤 花/);
  await captureScreen('detail', strings.client.history);
  await app.tapButton(strings.common.edit);
  await app.fillClientForm({ kana: '佐藤' });
  await app.saveForm();
  await captureScreen('edit', strings.validation.kana_has_kanji);
  await app.getPicker(strings.birthday.title).click();
  await captureScreen('birth-month', strings.birthday.clear);
  await app.selectOption(/^(5月|May)$/);
  await captureScreen('birth-day', '31');
  await app.selectOption('3');
  await captureScreen('birth-year', strings.birthday.noYear);
}

async function visitLongTextScreens({
  app,
  account,
  strings,
  captureScreen,
  signIn,
}) {
  await seedLongestText(account);
  await signIn();
  await captureScreen('day', '寿限無');
  await app.openTab('clients');
  await captureScreen('list', 'ジュゲム');
  await app.openClient('寿限無');
  await captureScreen('client', '1975');
  await app.tapButton(/2027/);
  await captureScreen('booking', '¥1,000,000');
  await app.tapButton(strings.common.edit);
  await captureScreen('edit', strings.booking.edit);
}

async function visitOfflineScreens({
  app,
  account,
  strings,
  captureScreen,
  signIn,
}) {
  const { client } = await account.addClientTree();
  await signIn();
  await blockApi(app);
  await app.openClient(client.name);
  await app.editClient({ memo: 'HEMAアレルギー' });
  await app.tapButton(/2025/);
  await app.attachPhoto('reference', await createJpeg());
  await captureScreen('booking', strings.photo.pending);
  await app.openPath('/clients');
  await captureScreen('banner', /offline|オフライン/);
  await account.deleteRow('client', client);
  await app.page.unrouteAll();
  await app.openPath('/unsynced');
  await captureScreen('failed-changes', strings.sync.put.photo);
  await app.openPath(`/client/${client.id}`);
  await captureScreen('deleted', strings.client.gone);
  await app.openPath('/settings');
  await app.tapButton(strings.settings.signOut);
  await captureScreen('sign-out', strings.settings.signOutAnyway);
  await app.servers.runSql('delete from sign_ins where user_id = $1', [
    account.userId,
  ]);
  await app.page.reload();
  await captureScreen('welcome', strings.account.discardUnsent);
}

export const SCREEN_SCENARIOS = {
  account: visitAccountScreens,
  empty: visitEmptyScreens,
  booking: visitBookingScreens,
  client: visitClientScreens,
  'long-text': visitLongTextScreens,
  offline: visitOfflineScreens,
};
