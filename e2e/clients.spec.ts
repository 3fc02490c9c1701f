import { expect, test } from './support/fixtures.ts';

let app;

test.beforeEach(async ({ account, launchSignedIn }) => {
  await account.addClientTree({ birthMonth: 1, birthDay: 22 });
  app = await launchSignedIn();
  await app.openClient('佐藤 花');
});

async function pickBirthday(...options) {
  await app.tapButton('Edit');
  await app.getPicker('Birthday').click();
  for (const option of options) await app.selectOption(option);
  await app.tapButton('Done');
}

test('a birthday in the current month has a badge', () =>
  app.expectText('Birthday this month'));

test('February 29 is saved without a year', async ({ account }) => {
  await pickBirthday('Feb', '29');
  await app.saveForm();
  await expect.poll(account.pullPage).toMatchObject({
    clients: [{ birthYear: null, birthMonth: 2, birthDay: 29 }],
  });
});

test('1975 is reached through its decade', async () => {
  await pickBirthday('May', '3', '1970s', '1975');
  await app.expectButton('Birthday: May 3, 1975');
});

test('February 29, 2023 is rejected', async () => {
  await pickBirthday('Feb', '29', '2020s', '2023');
  await app.expectText("That date doesn't exist");
});

test('a full-width phone number is normalized', async () => {
  await app.editClient({ phone: '０９０ー０１２３－５６７８' });
  await expect(app.getByRole('link', 'Call 090-0123-5678')).toBeVisible();
});

test('a memo over the limit is rejected without truncation', async () => {
  const memo = 'あ'.repeat(2001);
  await app.tapButton('Edit');
  await app.fillClientForm({ memo });
  await app.saveForm();
  await app.expectText('Use 2000 characters or fewer');
  await expect(app.getField('Memo')).toHaveValue(memo);
});

test('deleting a client deletes the rows that the warning counts', async ({
  account,
}) => {
  await app.tapButton('Delete this client');
  await app.expectText('Her 1 booking and 1 photo are deleted too');
  await app.tapButton('Delete');
  await app.expectText('No clients yet');
  await expect
    .poll(account.pullPage)
    .toMatchObject({ clients: [], bookings: [], photos: [] });
});
