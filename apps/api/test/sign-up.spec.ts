import {
  formatError,
  generateEmail,
  PASSWORD,
  signUp,
} from './support/apiClient.ts';
import { setUpApi } from './support/setUpApi.ts';

const api = setUpApi();
beforeEach(() => api.resetRateLimits());

async function startSignUp(fields = {}) {
  const request = { email: generateEmail(), password: PASSWORD, ...fields };
  const { body } = await api.post('/auth/signup', request).expect(202);
  return {
    email: request.email,
    signupId: body.signupId,
    code: api.mailbox.getLatestCode(request.email),
  };
}

const verifyCode = (body) => api.post('/auth/verify', body);
const toWrongCode = (pending) => ({
  ...pending,
  code: pending.code === '000000' ? '000001' : '000000',
});

test('no account exists before verification', async () => {
  const { email } = await startSignUp();
  expect(
    formatError(await api.post('/auth/login', { email, password: PASSWORD })),
  ).toBe('401 wrong_password');
});

test('verification creates an empty account with default settings', async () => {
  const account = await signUp(api);
  expect(await account.pullPage()).toMatchObject({
    clients: [],
    profile: {
      id: account.userId,
      email: account.email,
      locale: 'ja',
      calendarView: 'day',
    },
  });
});

test.each([
  ['ja', '確認コード'],
  ['en', 'Your code'],
])('the %s message is localized', async (locale, expected) => {
  const { email } = await startSignUp({ locale });
  expect(api.mailbox.listMessages(email)[0].text).toContain(expected);
});

test('a code typed in full width with a space is accepted', async () => {
  const pending = await startSignUp();
  const code = pending.code
    .replace(/^.../, '$&　')
    .replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);
  expect((await verifyCode({ ...pending, code })).status).toBe(200);
});

test('an old carrier address is mailed with its local part quoted', async () => {
  await startSignUp({ email: 'a..b.@example.test' });
  expect(api.mailbox.listMessages('"a..b."@example.test')).toHaveLength(1);
});

test('a code works once', async () => {
  const pending = await startSignUp();
  await verifyCode(pending).expect(200);
  expect(formatError(await verifyCode(pending))).toBe('400 invalid_code');
});

test('a code expires after 10 minutes', async () => {
  const pending = await startSignUp();
  await api.runSql(
    "update verification_codes set expires_at = expires_at - interval '10 minutes'",
  );
  expect(formatError(await verifyCode(pending))).toBe('400 invalid_code');
});

test.each([
  [4, 200],
  [5, 400],
])(
  'the right code after %d wrong ones gets %d',
  async (wrongCount, expected) => {
    const pending = await startSignUp();
    for (let count = 0; count < wrongCount; count++)
      await verifyCode(toWrongCode(pending));
    expect((await verifyCode(pending)).status).toBe(expected);
  },
);

test('fifty concurrent guesses get five attempts', async () => {
  const pending = await startSignUp();
  await Promise.all(
    Array.from({ length: 50 }, () =>
      verifyCode(toWrongCode(pending)).expect(400),
    ),
  );
  expect(
    await api.runSql(
      'select attempt_count from verification_codes where email = $1',
      [pending.email],
    ),
  ).toEqual([{ attempt_count: 5 }]);
});

test('a resent code completes the original sign-up', async () => {
  const pending = await startSignUp();
  await api.expireResendCooldown();
  await api.post('/auth/resend', pending).expect(202);
  expect(api.mailbox.listMessages(pending.email)).toHaveLength(2);
  expect(
    (
      await verifyCode({
        ...pending,
        code: api.mailbox.getLatestCode(pending.email),
      })
    ).status,
  ).toBe(200);
});

test('a code does not activate the password of another sign-up', async () => {
  const first = await startSignUp();
  await api.expireResendCooldown();
  const second = await startSignUp({
    email: first.email,
    password: 'another password',
  });
  expect(formatError(await verifyCode({ ...first, code: second.code }))).toBe(
    '400 invalid_code',
  );
});

test('a registered address gets a notice instead of a code', async () => {
  const { email } = await signUp(api, { locale: 'en' });
  await api.expireResendCooldown();
  expect(await startSignUp({ email })).toEqual({
    email,
    signupId: expect.any(String),
    code: undefined,
  });
  expect(api.mailbox.listMessages(email)[1].subject).toContain('already have');
});

test.each(['/auth/resend', '/auth/reset/request'])(
  '%s responds identically for known and unknown addresses',
  async (path) => {
    const { email } = await signUp(api);
    await api.expireResendCooldown();
    const responses = [
      await api.post(path, { email }),
      await api.post(path, { email: generateEmail() }),
    ];
    expect(responses.map(({ status, text }) => [status, text])).toEqual([
      [202, ''],
      [202, ''],
    ]);
  },
);

test.each([
  ['1234567', 'password_short'],
  ['あ'.repeat(25), 'password_long'],
])('rejects the password %s', async (password, expected) => {
  const { body } = await api.post('/auth/signup', {
    email: generateEmail(),
    password,
  });
  expect(body.error.fields).toEqual({ password: expected });
});

test('an SMTP failure can be retried at once', async () => {
  const request = { email: generateEmail(), password: PASSWORD };
  api.mailbox.setRejecting(true);
  const failure = await api.post('/auth/signup', request);
  api.mailbox.setRejecting(false);

  expect(formatError(failure)).toBe('503 unavailable');
  expect((await api.post('/auth/signup', request)).status).toBe(202);
});
