import supertest from 'supertest';

import { formatError, signUp } from './support/apiClient.ts';
import { buildBooking, buildPhoto, createJpeg } from './support/factories.ts';
import { setUpApi } from './support/setUpApi.ts';

const PUBLIC_ROUTES = [
  'get /health',
  'post /auth/login',
  'post /auth/resend',
  'post /auth/reset/confirm',
  'post /auth/reset/request',
  'post /auth/signup',
  'post /auth/verify',
];

const api = setUpApi();
let owner;
let rows;

beforeAll(async () => {
  owner = await signUp(api);
  rows = await owner.addClientTree({ memo: 'private memo' });
});

/** Reads Express's route table, so that every new route is covered automatically. */
function listRoutes() {
  const { stack } = api.app.getHttpAdapter().getInstance().router;
  return stack
    .filter((layer) => layer.route)
    .flatMap(({ route }) =>
      Object.keys(route.methods).map((method) => `${method} ${route.path}`),
    );
}

/** Builds a request for `route` that targets the owner's rows. */
function buildRequest(route) {
  const [method, pattern] = route.split(' ');
  const row = rows[/^\/(\w+)s\//.exec(pattern)?.[1]];
  const path = pattern
    .replace(':fileId', rows.photo.fileId)
    .replace(':id', row?.id ?? ':id');
  if (path.includes(':'))
    throw new Error(`buildRequest has no value for a parameter of ${route}.`);
  const body = {
    ...row,
    ownerId: undefined,
    changedAt: undefined,
    memo: 'overwritten',
    locale: 'en',
    calendarView: 'week',
    updatedAt: '2099-01-01T00:00:00Z',
  };
  return { method, path, body: method === 'put' ? body : undefined };
}

const snapshotOwner = async () => ({
  page: await owner.pullPage(),
  files: await api.listMediaPaths(owner.userId),
});

test('only the expected routes respond without a token', async () => {
  const openRoutes = [];
  for (const route of listRoutes()) {
    const { method, path, body } = buildRequest(route);
    const { status } = await supertest(api.url)[method](path).send(body);
    if (status !== 401) openRoutes.push(route);
  }
  expect(openRoutes.sort()).toEqual(PUBLIC_ROUTES);
});

test('no route lets another account read or change the owner’s data', async () => {
  const expected = await snapshotOwner();
  const guardedRoutes = listRoutes().filter(
    (route) => !PUBLIC_ROUTES.includes(route),
  );
  expect(guardedRoutes).toContain('get /sync');

  for (const route of guardedRoutes) {
    // A new account for each route, because some routes end the session.
    const other = await signUp(api);
    const { method, path, body } = buildRequest(route);
    const response = await (route === 'post /media'
      ? other.uploadFile(await createJpeg())
      : other.sendRequest(method, path).send(body));

    expect(`${route} ${response.status}`).toMatch(/ (20\d|404)$/);
    expect(`${route} ${response.type} ${response.text}`).not.toMatch(
      new RegExp(`image/|private memo|${owner.userId}|${owner.email}`),
    );
    expect(await snapshotOwner()).toEqual(expected);
  }
});

describe('another account', () => {
  let other;
  beforeAll(async () => {
    other = await signUp(api);
  });

  test('cannot read a thumbnail', async () => {
    expect(
      formatError(
        await other.sendRequest('get', `${rows.photo.path}?size=thumb`),
      ),
    ).toBe('404 not_found');
  });

  test.each(['client', 'booking', 'photo'])(
    'cannot write a %s with the owner’s ownerId',
    async (type) => {
      expect(formatError(await other.putRow(type, rows[type]))).toBe(
        '403 forbidden',
      );
    },
  );

  test('cannot book the owner’s client', async () => {
    expect(
      formatError(await other.putRow('booking', buildBooking(rows.client))),
    ).toBe('404 not_found');
  });

  test('cannot attach the owner’s file', async () => {
    const booking = await other.addBooking(await other.addClient());
    expect(
      formatError(
        await other.putRow('photo', buildPhoto(booking, rows.photo.fileId)),
      ),
    ).toBe('409 file_missing');
  });
});
