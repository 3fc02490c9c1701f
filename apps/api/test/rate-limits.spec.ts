import { formatError, generateEmail } from './support/apiClient.ts';
import { setUpApi } from './support/setUpApi.ts';

const api = setUpApi();
beforeEach(() => api.resetRateLimits());

const requestReset = (email) => api.post('/auth/reset/request', { email });

async function exhaustPublicLimit() {
  for (let count = 0; count < 300; count++)
    await api.post('/auth/verify', {}).expect(400);
}

test('a second message within 60 seconds gets 429 with Retry-After', async () => {
  const email = generateEmail();
  await requestReset(email).expect(202);
  const response = await requestReset(email);
  expect(formatError(response)).toBe('429 too_many_tries');
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('the eleventh message in a day gets 429', async () => {
  const email = generateEmail();
  for (let count = 0; count < 10; count++) {
    await requestReset(email).expect(202);
    await api.expireResendCooldown();
  }
  expect((await requestReset(email)).status).toBe(429);
});

test('the 301st public request gets 429, despite X-Forwarded-For', async () => {
  await exhaustPublicLimit();
  expect(
    (await requestReset(generateEmail()).set('X-Forwarded-For', '192.0.2.1'))
      .status,
  ).toBe(429);
});

test('/health is not rate-limited', async () => {
  await exhaustPublicLimit();
  expect((await fetch(`${api.url}/health`)).status).toBe(200);
});

test('counter keys contain only hashes', async () => {
  await requestReset(generateEmail());
  expect(await api.runSql('select key from rate_limits')).toEqual(
    Array(3).fill({ key: expect.stringMatching(/^\w+(:[0-9a-f]{64})+$/) }),
  );
});
