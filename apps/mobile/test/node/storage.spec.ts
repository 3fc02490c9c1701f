import { readFileSync } from 'node:fs';

import { generateSalon } from '../../../../packages/shared/dev/sampleSalon';
import { FakeServer } from '../support/FakeServer';
import { StorageError, TestDevice } from '../support/TestDevice';

async function createDevice(clientCount = 0, fields = {}) {
  const server = new FakeServer();
  for (const client of generateSalon(
    server.grant.userId,
    { clientCount, bookingCount: 0 },
    1,
    server.time,
  ).clients)
    server.salon.putClient({ ...client, ...fields });
  return TestDevice.createSignedIn(server);
}

async function measureSaveBytes(clientCount) {
  const device = await createDevice(clientCount);
  const before = new Map(device.values);
  await device.editClient(device.store.view.listClients()[0], { memo: 'HEMA' });
  await device.syncNow();
  return [...device.values]
    .filter(([key, value]) => before.get(key) !== value)
    .join().length;
}

test('synced and unsent rows are available after an offline restart', async () => {
  const device = await createDevice(120);
  device.server.backend.forceFailure('no_connection');
  await device.addClient();
  await device.launchApp();
  expect(device.store.view.listClients()).toHaveLength(121);
});

test('a save on a full disk rejects and changes nothing', async () => {
  const device = await createDevice();
  device.remainingWrites = 0;
  await expect(device.addClient()).rejects.toThrow(StorageError);
  expect(device.store.view.listClients()).toEqual([]);
});

test('a page that could not be written is stored once there is space', async () => {
  const device = await createDevice();
  const other = await TestDevice.createSignedIn(device.server);
  await other.addClient();
  await other.syncNow();
  for (const remainingWrites of [0, Infinity]) {
    device.remainingWrites = remainingWrites;
    await device.syncNow();
  }
  await device.launchApp();
  expect(device.store.view.listClients()).toHaveLength(1);
});

test('one save writes the same amount with ten times the clients', async () => {
  expect(await measureSaveBytes(3000)).toBeLessThan(
    1.05 * (await measureSaveBytes(300)),
  );
});

test('no value reaches 1 MB with the largest possible memos', async () => {
  // JSON escapes a control character as six bytes.
  const { values } = await createDevice(200, { memo: '\x01'.repeat(2000) });
  expect(
    Math.max(...[...values.values()].map((value) => Buffer.byteLength(value))),
  ).toBeLessThan(1_000_000);
});

test('data in a newer format is rejected and left intact', async () => {
  const device = await createDevice(1);
  for (const [key, value] of device.values)
    device.values.set(key, value.replace('"format":1', '"format":2'));
  const expected = new Map(device.values);
  await expect(device.launchApp()).rejects.toThrow(
    'Unsupported storage format 2',
  );
  expect(device.values).toEqual(expected);
});

test('data stored in format 1 loads completely', async () => {
  const { records, files } = JSON.parse(
    readFileSync(new URL('./storage-format-1.json', import.meta.url), 'utf8'),
  );
  const device = await createDevice();
  for (const [key, record] of Object.entries(records))
    device.values.set(key, JSON.stringify(record));
  device.files = new Map(Object.entries(files));
  await device.launchApp();

  const { view, photoStore, failedChanges } = device.store;
  const [client] = view.listClients();
  const [booking] = view.listHistory(client.id);
  const photoUri = await photoStore.resolveUri(
    device.getPhoto(booking),
    'full',
  );
  expect({
    client,
    booking,
    photoUri,
    failed: failedChanges.listEntries(),
  }).toMatchObject({
    client: { phone: '090-0123-5678', memo: 'unsent memo' },
    booking: { menu: 'フレンチ' },
    photoUri: 'unsent photo',
    failed: [{ row: { memo: 'failed memo' } }],
  });
});
