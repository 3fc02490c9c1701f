import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { getDatabaseUrl, runQuery } from '../../../dev/postgres.ts';
import { CleanupService } from '../src/cleanup/cleanup.service.ts';
import {
  formatError,
  generateEmail,
  PASSWORD,
  signUp,
} from './support/apiClient.ts';
import { spawnApi } from './support/apiProcess.ts';
import { buildClient } from './support/factories.ts';
import { setUpApi } from './support/setUpApi.ts';
import { createTestEnvironment } from './support/testEnvironment.ts';

const api = setUpApi({ ALLOWED_ORIGINS: 'https://app.example.test' });

const getHealthStatus = (url) =>
  fetch(`${url}/health`).then(
    ({ status }) => status,
    () => 0,
  );

test.each([
  ['JWT_SECRET', undefined],
  ['JWT_SECRET', 'secret'.repeat(8)],
  ['SMTP_URL', 'mail.example.test'],
  ['MEDIA_DIR', 'package.json/media'],
  ['DATABASE_URL', getDatabaseUrl('tsuyanote_missing')],
])('exits and names an invalid %s (case %#)', async (name, value) => {
  await expect(spawnApi({ ...api.env, [name]: value })).rejects.toThrow(
    new RegExp(`Exited with 1: .*${name}`, 's'),
  );
});

test('two processes can migrate an empty database at once', async () => {
  const environment = await createTestEnvironment();
  const servers = await Promise.all([
    spawnApi(environment.env),
    spawnApi(environment.env),
  ]);
  const statuses = await Promise.all(
    servers.map(({ url }) => getHealthStatus(url)),
  );
  await Promise.all(servers.map((server) => server.stop()));
  await environment.destroy();
  expect(statuses).toEqual([200, 200]);
});

test('SIGTERM lets an in-flight request finish', async () => {
  const { token } = await signUp(api);
  const server = await spawnApi(api.env);
  const client = buildClient();
  const headers = {
    Authorization: `Bearer ${token}`,
    'Content-Type': 'application/json',
    Expect: '100-continue',
  };
  const request = httpRequest(`${server.url}/clients/${client.id}`, {
    method: 'PUT',
    headers,
    agent: false,
  });
  await once(request, 'continue');

  const exitStatus = server.stop('SIGTERM');
  while ((await getHealthStatus(server.url)) === 200) await sleep(20);
  const [response] = await once(
    request.end(JSON.stringify(client)),
    'response',
  );
  response.resume();
  await exitStatus;

  expect(response.statusCode).toBe(200);
});

test('responds 503 during a database outage, and recovers', async () => {
  const account = await signUp(api);
  const runAdminSql = (text) => runQuery(getDatabaseUrl('postgres'), text);
  await runAdminSql(
    `alter database ${api.databaseName} allow_connections false`,
  );
  await runAdminSql(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${api.databaseName}'`,
  );
  const responses = [
    await account.sendRequest('get', '/health'),
    await account.sendRequest('get', '/sync'),
    await api.post('/auth/resend', account),
  ];
  await runAdminSql(
    `alter database ${api.databaseName} allow_connections true`,
  );

  expect(responses.map(formatError)).toEqual(Array(3).fill('503 unavailable'));
  expect((await account.sendRequest('get', '/sync')).status).toBe(200);
});

test.each(['/health', '/sync', '/unknown'])(
  '%s includes X-Server-Time',
  async (path) => {
    const { headers } = await fetch(api.url + path);
    expect(Date.parse(headers.get('x-server-time'))).not.toBeNaN();
  },
);

test.each([
  ['https://app.example.test', 'https://app.example.test'],
  ['https://other.example.test', null],
])('CORS for %s allows %s', async (origin, expected) => {
  const { headers } = await fetch(`${api.url}/health`, { headers: { origin } });
  expect(headers.get('access-control-allow-origin')).toBe(expected);
});

test('logs contain the request id', async () => {
  const { headers } = await fetch(`${api.url}/health`);
  await fetch(`${api.url}/health`);
  expect(api.logLines.join()).toContain(headers.get('x-request-id'));
});

test('logs contain no personal data or secrets, even after a failed query', async () => {
  const account = await signUp(api);
  await api.runSql("alter table clients add check (memo not like 'private%')");
  await account
    .putRow('client', buildClient({ memo: 'private\n    at memo' }))
    .expect(500);
  await account.sendRequest('get', `/${account.email}?token=${account.token}`);

  const log = api.logLines.join();
  const secrets = [account.email, account.token, PASSWORD, '佐藤', 'at memo'];
  expect(log).toContain('"fault"');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  expect(log).not.toMatch(
    new RegExp(`\\b${api.mailbox.getLatestCode(account.email)}\\b`),
  );
});

test('cleanup deletes a sign-up that expired over a day ago', async () => {
  const [oldEmail, newEmail] = [generateEmail(), generateEmail()];
  await api.post('/auth/signup', { email: oldEmail, password: PASSWORD });
  await api.runSql(
    "update verification_codes set expires_at = now() - interval '25 hours'",
  );
  await api.post('/auth/signup', { email: newEmail, password: PASSWORD });
  await api.app.get(CleanupService).deleteExpiredRows();
  expect(await api.runSql('select email from verification_codes')).toEqual([
    { email: newEmail },
  ]);
});
