import fc from 'fast-check';

import { formatError, signUp } from './support/apiClient.ts';
import { buildClient, createJpeg } from './support/factories.ts';
import { setUpApi } from './support/setUpApi.ts';

fc.configureGlobal({ seed: 20270108, numRuns: 250 });

const api = setUpApi();
let account;
let rows;

beforeAll(async () => {
  account = await signUp(api);
  rows = await account.addClientTree();
});

const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.constantFrom(
    '\0',
    '\ud800',
    2 ** 31,
    -1,
    1e300,
    'あ'.repeat(2001),
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2027-02-30T00:00:00Z',
    { memo: 1 },
  ),
);
const anySegment = fc
  .string({ unit: 'binary', minLength: 1 })
  .map((text) => `x${encodeURIComponent(text)}`);

const expectClientError = (response) =>
  expect(formatError(response)).toMatch(/^4\d\d (?!undefined)/);

test.each([
  ['client', 'name', ''],
  ['client', 'name', 'あ'.repeat(61)],
  ['client', 'name', '\ud800'],
  ['client', 'kana', '佐藤'],
  ['client', 'phone', 'abc'],
  ['client', 'phone', '1'.repeat(21)],
  ['client', 'birthDay', 32],
  ['client', 'memo', 'あ'.repeat(2001)],
  ['client', 'memo', '\0'],
  ['booking', 'durationMin', 20],
  ['booking', 'durationMin', 495],
  ['booking', 'priceYen', 88.5],
  ['booking', 'priceYen', -1],
  ['booking', 'priceYen', 1_000_001],
  ['booking', 'menu', 'あ'.repeat(101)],
  ['booking', 'note', 'あ'.repeat(1001)],
  ['booking', 'status', 'done'],
  ['photo', 'kind', 'other'],
])('names the invalid field %s.%s (case %#)', async (type, field, value) => {
  const { body } = await account
    .putRow(type, { ...rows[type], [field]: value })
    .expect(400);
  expect(Object.keys(body.error.fields)).toEqual([field]);
});

test('stores SQL and markup as plain text', async () => {
  const memo = "'); drop table clients; -- <script>$1 {{name}}\r\n\\";
  const { id } = await account.addClient({ memo });
  expect((await account.pullPage()).clients).toContainEqual(
    expect.objectContaining({ id, memo }),
  );
});

test('a body over 64 KB gets 413', async () => {
  expect(
    formatError(
      await account.putRow('client', buildClient({ memo: 'a'.repeat(70_000) })),
    ),
  ).toBe('413 too_large');
});

test.each(['client', 'booking', 'photo'])(
  'no field value in a %s causes a 5xx',
  async (type) => {
    const row = rows[type];
    let editTime = Date.now();
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...Object.keys(row)),
        anyValue,
        async (field, value) => {
          const body = {
            ...row,
            changedAt: undefined,
            updatedAt: new Date(editTime++),
            [field]: value,
          };
          const { status } = await account
            .sendRequest('put', `/${type}s/${row.id}`)
            .send(body);
          expect(status).toBeLessThan(500);
        },
      ),
    );
  },
);

test('a malformed body gets a 4xx', async () => {
  const route = fc.constantFrom(
    ...[
      'signup',
      'verify',
      'login',
      'resend',
      'reset/request',
      'reset/confirm',
    ].map((path) => ['post', `/auth/${path}`]),
    ['put', '/profile'],
    ['put', `/clients/${rows.client.id}`],
  );
  const text = fc.oneof(
    fc.string(),
    fc.json(),
    fc
      .record({ email: anyValue, password: anyValue, code: anyValue })
      .map(JSON.stringify),
  );
  const contentType = fc.constantFrom(
    'application/json',
    'application/json',
    'text/plain',
    'application/json; charset=sjis',
  );
  await fc.assert(
    fc.asyncProperty(
      route,
      text,
      contentType,
      async ([method, path], body, type) =>
        expectClientError(
          await account.sendRequest(method, path).type(type).send(body),
        ),
    ),
  );
});

test('a malformed id or query gets a 4xx', async () => {
  const route = fc.constantFrom(
    ['put', '/clients/'],
    ['delete', '/bookings/'],
    ['get', '/media/'],
    ['delete', '/media/'],
    ['get', '/sync?since='],
    ['delete', `/photos/${rows.photo.id}?at=`],
    ['get', `${rows.photo.path}?size=`],
  );
  const segment = fc.oneof(
    anySegment,
    fc.constantFrom('%', '%00', '%ED%A0%80', '..%2F..%2Fx'),
  );
  await fc.assert(
    fc.asyncProperty(route, segment, async ([method, path], suffix) =>
      expectClientError(await account.sendRequest(method, path + suffix)),
    ),
  );
});

test('a truncated or random upload gets a 4xx', async () => {
  const jpeg = await createJpeg();
  const upload = fc.oneof(
    fc.uint8Array().map(Buffer.from),
    fc.nat(jpeg.length - 3).map((length) => jpeg.subarray(0, length)),
  );
  await fc.assert(
    fc.asyncProperty(upload, async (bytes) =>
      expectClientError(await account.uploadFile(bytes)),
    ),
  );
});

test('a malformed multipart body gets a 4xx', async () => {
  const part = fc.constantFrom(
    '--b\r\n',
    '\r\n--b--\r\n',
    '\r\n',
    'x',
    ...['"file"; filename="a"', '"other"; filename="a"', '""', '"a[b]"'].map(
      (name) => `Content-Disposition: form-data; name=${name}\r\n\r\n`,
    ),
  );
  const contentType = fc.constantFrom(
    'multipart/form-data; boundary=b',
    'multipart/form-data; boundary=b',
    'multipart/form-data',
    'multipart/mixed; boundary=b',
  );
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: part }),
      contentType,
      async (body, type) =>
        expectClientError(
          await account
            .sendRequest('post', '/media')
            .type(type)
            .send(`--b\r\n${body}`),
        ),
    ),
  );
});
