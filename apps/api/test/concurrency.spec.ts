import pLimit from 'p-limit';

import { createApiClient, signUp } from './support/apiClient.ts';
import { spawnApi } from './support/apiProcess.ts';
import { createTestEnvironment } from './support/testEnvironment.ts';

let environment;
let servers;
let apiClients;

beforeEach(async () => {
  environment = await createTestEnvironment();
  servers = await Promise.all([
    spawnApi(environment.env),
    spawnApi(environment.env),
  ]);
  const account = await signUp({ ...environment, url: servers[0].url });
  apiClients = servers.map(({ url }) => createApiClient(url, account));
});

afterEach(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await environment.destroy();
});

/** Pulls pages until one that was requested after `isDone()` has no more changes. */
async function pullPages(apiClient, isDone = () => true) {
  const pages = [];
  let isLastPass = false;
  while (!isLastPass || pages.at(-1).hasMore) {
    isLastPass = isDone();
    pages.push(await apiClient.pullPage(pages.at(-1)?.next));
  }
  return pages;
}

const listIds = (rows) => rows.map(({ id }) => id).sort();
const addClients = (count) =>
  pLimit(16).map(Array(count).keys(), (index) =>
    apiClients[index % 2].addClient(),
  );

test('a reader paging through 2,000 concurrent writes gets each exactly once', async () => {
  let isDone = false;
  const [pages, written] = await Promise.all([
    pullPages(apiClients[0], () => isDone),
    addClients(2000).finally(() => (isDone = true)),
  ]);
  expect(listIds(pages.flatMap(({ clients }) => clients))).toEqual(
    listIds(written),
  );
});

test('a page holds 1,000 changes, including the profile', async () => {
  await addClients(1005);
  expect(
    (await pullPages(apiClients[0])).map(({ clients }) => clients.length),
  ).toEqual([999, 6]);
});

test('every acknowledged write and photo survives kill -9', async () => {
  const acknowledged = [];
  const recordRow = (row) => {
    if (acknowledged.push(row) === 120) servers[0].stop('SIGKILL');
    return row;
  };
  const writeUntilKilled = async () => {
    const [writer] = apiClients;
    while (true) {
      const client = recordRow(await writer.addClient());
      const booking = recordRow(await writer.addBooking(client));
      recordRow(await writer.addPhoto(booking));
    }
  };
  await Promise.allSettled(Array.from({ length: 8 }, writeUntilKilled));

  const { clients, bookings, photos } = await apiClients[1].pullPage();
  expect(acknowledged.length).toBeGreaterThanOrEqual(120);
  expect([...clients, ...bookings, ...photos]).toEqual(
    expect.arrayContaining(acknowledged),
  );
  for (const { path } of photos)
    await apiClients[1].sendRequest('get', path).expect(200);
});
