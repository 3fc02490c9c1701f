import {
  simulateFlickInput,
  simulateRomajiInput,
} from '../packages/shared/dev/keyboards.ts';
import { generatePeople } from '../packages/shared/dev/sampleSalon.ts';
import { SeededRandom } from '../packages/shared/dev/SeededRandom.ts';
import { expect, test } from './support/fixtures.ts';
import { composeText, dragTouch } from './support/input.ts';

let app;

test.beforeEach(async ({ account, launchSignedIn }) => {
  const client = await account.addClient({
    name: '後藤 翔子',
    kana: 'ｺﾞﾄｳ ｼｮｳｺ',
    phone: '090-0123-5678',
  });
  await account.addBooking(client, {
    status: 'completed',
    startAt: '2026-12-18T03:00:00Z',
  });
  await Promise.all(
    generatePeople(120, new SeededRandom(5)).map(account.addClient),
  );
  app = await launchSignedIn();
  await app.openTab('clients');
});

for (const [keyboard, states] of [
  ['flick', simulateFlickInput('ごとうしょうこ')],
  ['romaji', simulateRomajiInput('ごとうしょうこ', 'hepburn')],
]) {
  test(`the client stays listed during ${keyboard} composition`, async () => {
    const searchBox = app.page.getByRole('searchbox');
    await searchBox.click();
    await composeText(app.page, states, async (state) => {
      await expect(searchBox).toHaveValue(state);
      await expect(
        app.getButton(/後藤 翔子/).getByTestId('matched'),
      ).toBeAttached();
    });
    await expect(searchBox).toHaveValue('ごとうしょうこ');
  });
}

test('a half-width reading is highlighted in full width', async () => {
  await app.searchClients('ごとうし');
  await expect(app.getButton(/後藤 翔子/).getByTestId('matched')).toHaveText(
    'ゴトウ シ',
  );
});

for (const [query, heading] of [
  ['goto shoko', 'Similar names'],
  ['５６７８', 'Matching phone numbers'],
]) {
  test(`${query} is listed under "${heading}"`, async () => {
    await app.searchClients(query);
    await app.expectText(heading);
    await app.expectText('後藤 翔子');
  });
}

test('a result shows the last visit and the last phone digits', async () => {
  await app.searchClients('ごとうし');
  await app.expectButton(/後藤 翔子 Last Dec 18 …5678/);
});

test('dragging the index rail scrolls to the section under the touch', async () => {
  const { x, y, height } = await app.getByRole('slider', 'Index').boundingBox();
  await dragTouch(
    app.page,
    { x: x + 10, y: y + 5 },
    { x: x + 10, y: y + (height * 6.5) / 12 },
  );
  await expect(app.getByRole('button', /^[マま]/).first()).toBeInViewport();
});

test('a new query scrolls back to the first result', async () => {
  await app.getByRole('slider', 'Index').tap();
  await app.searchClients('090');
  await expect(app.getText('Matching phone numbers')).toBeInViewport();
});

test('clearing the query lists every client', async () => {
  await app.searchClients('ごとう');
  await app.tapButton('Clear the text');
  await app.expectText('121 clients');
});

for (const [query, label] of [
  ['ぬりかべ', 'Kana reading'],
  ['勅使河原', 'Name'],
]) {
  test(`adding the unmatched query ${query} prefills ${label}`, async () => {
    await app.searchClients(query);
    await app.tapButton(`Add “${query}”`);
    await expect(app.getField(label)).toHaveValue(query);
  });
}

test('the kana composed for the name fills the reading only when tapped', async () => {
  await app.tapButton('Add a client');
  await app.getField('Name').click();
  await composeText(app.page, ['さ', 'さと', 'さとう', '佐藤']);
  await composeText(app.page, ['は', 'はな', '花']);
  await expect(app.getField('Kana reading')).toHaveValue('');
  await app.tapButton('Use “さとうはな”');
  await expect(app.getField('Kana reading')).toHaveValue('さとうはな');
});

test('a duplicate reading and phone are reported without blocking the save', async () => {
  await app.tapButton('Add a client');
  await app.fillClientForm({
    name: '五島 祥子',
    kana: 'ごとう しょうこ',
    phone: '09001235678',
  });
  await app.expectText('Same reading as 後藤 翔子');
  await app.expectText('Same phone as 後藤 翔子');
  await app.saveForm();
  await app.expectText('No treatments yet');
});
