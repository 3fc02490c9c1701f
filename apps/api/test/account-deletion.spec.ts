import { formatError, signUp } from './support/apiClient.ts';
import { buildClient, createJpeg } from './support/factories.ts';
import { setUpApi } from './support/setUpApi.ts';

const STEPS = [
  { path: '/account/media', table: 'media_files' },
  { path: '/account/data', table: 'clients' },
  { path: '/auth/account', table: 'users' },
];

const api = setUpApi();
let account;

beforeEach(async () => {
  await api.runSql(
    'truncate users, deleted_users, verification_codes, rate_limits cascade',
  );
  account = await signUp(api);
  await account.addClientTree();
  await account.deleteRow('client', await account.addClient());
  await api.post('/auth/reset/request', account);
});

/** Lists every row of every table, except the per-IP request counter. */
async function listRemainingRows() {
  const rows = [];
  for (const { tablename } of await api.runSql(
    "select tablename from pg_tables where schemaname = 'public'",
  ))
    rows.push(...(await api.runSql(`select * from ${tablename}`)));
  return rows.filter(({ key }) => !key?.startsWith('publicRequest:'));
}

async function expectOnlyUserIdRemains() {
  expect(await listRemainingRows()).toEqual([{ id: account.userId }]);
  expect(await api.listMediaPaths(account.userId)).toEqual([]);
}

async function repeatUntilUnauthorized(sendRequest) {
  let response = await sendRequest();
  while (response.status !== 401) response = await sendRequest();
}

test('nothing remains after each step fails once during concurrent writes', async () => {
  await api.runSql(
    "create function raise_error() returns trigger language plpgsql as 'begin raise exception ''injected''; end'",
  );
  const jpeg = await createJpeg();
  const writers = [
    repeatUntilUnauthorized(() => account.putRow('client', buildClient())),
    repeatUntilUnauthorized(() => account.uploadFile(jpeg)),
  ];

  for (const { path, table } of STEPS) {
    await api.runSql(
      `create trigger fail_delete before delete on ${table} execute function raise_error()`,
    );
    await account.sendRequest('delete', path).expect(500);
    await api.runSql(`drop trigger fail_delete on ${table}`);
    await account.sendRequest('delete', path).expect(204);
  }

  await Promise.all(writers);
  await expectOnlyUserIdRemains();
});

test('the last step alone deletes everything', async () => {
  await account.sendRequest('delete', '/auth/account').expect(204);
  await expectOnlyUserIdRemains();
});

test.each(['/account/media', '/account/data'])(
  '%s is idempotent',
  async (path) => {
    await account.sendRequest('delete', path).expect(204);
    expect((await account.sendRequest('delete', path)).status).toBe(204);
  },
);

test('writes after the first step get account_deleting', async () => {
  await account.sendRequest('delete', '/account/media');
  expect(formatError(await account.putRow('client', buildClient()))).toBe(
    '409 account_deleting',
  );
});

test('a deleted account’s token gets account_deleted', async () => {
  await account.sendRequest('delete', '/auth/account');
  expect(formatError(await account.sendRequest('get', '/sync'))).toBe(
    '401 account_deleted',
  );
});

test('the address can register a new, empty account', async () => {
  await account.sendRequest('delete', '/auth/account');
  const newAccount = await signUp(api, { email: account.email });
  expect((await newAccount.pullPage()).clients).toEqual([]);
});
