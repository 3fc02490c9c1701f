import { FakeServer } from '../support/FakeServer';
import { TestDevice } from '../support/TestDevice';

let server;
let device;

beforeEach(async () => {
  server = new FakeServer();
  device = await TestDevice.createSignedIn(server);
  await device.addClient();
});

async function syncRepeatedly(count) {
  const delays = [];
  while (delays.length < count) {
    await device.syncNow();
    delays.push(device.store.sync.getNextRunDelayMs());
  }
  return delays;
}

test.each([
  'no_connection',
  'timeout',
  'unmarked',
  'unavailable',
  'too_many_tries',
  'account_deleting',
])('%s from every route keeps the entry pending', async (code) => {
  server.backend.forceFailure(code);
  await syncRepeatedly(10);
  expect(device.store.sync.getStatus()).toMatchObject({
    pendingCount: 1,
    failedCount: 0,
  });
});

test('the retry delay doubles up to 2 minutes', async () => {
  server.backend.forceFailure('no_connection');
  expect(await syncRepeatedly(8)).toEqual(
    [2, 4, 8, 16, 32, 64, 120, 120].map((seconds) => seconds * 1000),
  );
});

test.each([
  [59_000, 0],
  [60_000, 1],
])(
  '%d ms after Retry-After: 60, the server has %d rows',
  async (elapsedMs, expected) => {
    device.failCalls('putClient', 'too_many_tries', { retryAfterMs: 60_000 });
    await device.syncNow();
    device.restoreNetwork();
    server.time += elapsedMs;
    await device.syncNow();
    expect(server.listRows('client')).toHaveLength(expected);
  },
);

test.each([
  ['forbidden', 1, 1],
  ['server_error', 4, 0],
  ['server_error', 5, 1],
  ['unmarked', 5, 1],
])(
  '%s %d times from a healthy server fails %d entries',
  async (code, count, expected) => {
    device.failCalls('putClient', code);
    await syncRepeatedly(count);
    expect(device.store.sync.getStatus().failedCount).toBe(expected);
  },
);

test('a failed push does not prevent the pull', async () => {
  const other = await TestDevice.createSignedIn(server);
  const { id } = await other.addClient();
  await other.syncNow();
  device.failCalls('putClient', 'timeout');
  await device.syncNow();
  expect(device.store.view.getClient(id)).toBeDefined();
});
