import {
  createApiClient,
  formatError,
  generateEmail,
  PASSWORD,
  signUp,
} from './support/apiClient.ts';
import { setUpApi } from './support/setUpApi.ts';

const api = setUpApi({ TRUST_PROXY: '1' });

const signIn = (email, password = PASSWORD) =>
  api.post('/auth/login', { email, password });
const failSignIns = (email, count) =>
  Promise.all(Array.from({ length: count }, () => signIn(email, 'incorrect')));

async function resetPassword(email, password) {
  await api.post('/auth/reset/request', { email }).expect(202);
  return api
    .post('/auth/reset/confirm', {
      email,
      password,
      code: api.mailbox.getLatestCode(email),
    })
    .expect(200);
}

test('case, width and surrounding spaces do not change the account', async () => {
  const { userId } = await signUp(api, { email: 'hana@example.test' });
  expect((await signIn('　Ｈａｎａ＠Example.TEST ')).body.userId).toBe(userId);
});

test('a password typed in full width is accepted', async () => {
  const { email } = await signUp(api);
  expect((await signIn(email, 'ｃｏｒｒｅｃｔ　ｈｏｒｓｅ')).status).toBe(200);
});

test('a wrong password and an unknown address get the same response', async () => {
  const { email } = await signUp(api);
  const response = await signIn(email, 'incorrect');
  expect(formatError(response)).toBe('401 wrong_password');
  expect((await signIn(generateEmail())).body).toEqual(response.body);
});

test('a password is not truncated at 72 bytes', async () => {
  const { email } = await signUp(api);
  await resetPassword(email, 'あ'.repeat(24));
  expect((await signIn(email, 'あ'.repeat(25))).status).toBe(401);
});

test('signing out revokes only that token', async () => {
  const first = await signUp(api);
  const second = createApiClient(api.url, (await signIn(first.email)).body);
  await first.sendRequest('post', '/auth/logout').expect(204);
  expect(formatError(await first.sendRequest('get', '/sync'))).toBe(
    '401 unauthorized',
  );
  expect((await second.sendRequest('get', '/sync')).status).toBe(200);
});

test.each([
  [89, 200],
  [91, 401],
])('a token unused for %d days gets %d', async (days, expected) => {
  const account = await signUp(api);
  await api.runSql(
    'update sign_ins set last_used_at = now() - $1::interval where user_id = $2',
    [`${days} days`, account.userId],
  );
  expect((await account.sendRequest('get', '/sync')).status).toBe(expected);
});

test('concurrent wrong passwords from one IP get ten attempts', async () => {
  const responses = await failSignIns(generateEmail(), 15);
  expect(responses.map(({ status }) => status).sort()).toEqual([
    ...Array(10).fill(401),
    ...Array(5).fill(429),
  ]);
});

test('failures from one IP do not block another', async () => {
  const { email } = await signUp(api);
  await failSignIns(email, 11);
  expect((await signIn(email).set('X-Forwarded-For', '192.0.2.1')).status).toBe(
    200,
  );
});

test('100 failures block an address from every IP', async () => {
  const { email } = await signUp(api);
  await failSignIns(email, 1);
  await api.runSql(
    "update rate_limits set points = 100 where key like 'signInPerEmail:%'",
  );
  expect((await signIn(email).set('X-Forwarded-For', '192.0.2.2')).status).toBe(
    429,
  );
});

describe('password reset', () => {
  test('replaces the password', async () => {
    const { email } = await signUp(api);
    await resetPassword(email, 'new password');
    expect((await signIn(email)).status).toBe(401);
    expect((await signIn(email, 'new password')).status).toBe(200);
  });

  test('revokes older tokens', async () => {
    const account = await signUp(api);
    await resetPassword(account.email, 'new password');
    expect(formatError(await account.sendRequest('get', '/sync'))).toBe(
      '401 unauthorized',
    );
  });

  test('clears the sign-in limit', async () => {
    const { email } = await signUp(api);
    await failSignIns(email, 11);
    await resetPassword(email, 'new password');
    expect((await signIn(email, 'new password')).status).toBe(200);
  });

  test('rejects the sign-up code', async () => {
    const { email } = await signUp(api);
    const response = await api.post('/auth/reset/confirm', {
      email,
      password: 'new password',
      code: api.mailbox.getLatestCode(email),
    });
    expect(formatError(response)).toBe('400 invalid_code');
  });
});
