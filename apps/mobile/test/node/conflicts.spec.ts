import { FakeServer } from '../support/FakeServer';
import { TestDevice } from '../support/TestDevice';

const HOUR_MS = 3_600_000;

let server;
let first;
let second;
let client;
let booking;

beforeEach(async () => {
  server = new FakeServer();
  first = await TestDevice.createSignedIn(server, 5 * HOUR_MS);
  client = await first.addClient();
  booking = await first.addBooking(client);
  await first.syncNow();
  second = await TestDevice.createSignedIn(server);
});

/** Runs each edit one second after the previous one. */
async function runInOrder(...edits) {
  for (const applyEdit of edits) {
    server.time += 1000;
    await applyEdit();
  }
}

async function syncDevices(...devices) {
  for (const device of devices) await device.syncNow();
}

test('edits to different fields are merged', async () => {
  await runInOrder(
    () => first.editClient(client, { memo: 'HEMA' }),
    () => second.editClient(client, { phone: '090' }),
  );
  await syncDevices(second, first);
  expect(server.listRows('client')).toMatchObject([
    { memo: 'HEMA', phone: '090' },
  ]);
});

test('the later edit wins against a fast clock, after an offline restart', async () => {
  await first.launchApp();
  await runInOrder(
    () => first.editClient(client, { memo: 'earlier' }),
    () => second.editClient(client, { memo: 'later' }),
  );
  await syncDevices(second, first);
  expect(server.listRows('client')).toMatchObject([{ memo: 'later' }]);
});

test('saving a form keeps a field that a pull changed while it was open', async () => {
  await runInOrder(() => second.editClient(client, { memo: 'HEMA' }));
  await syncDevices(second, first);
  await first.store.rows.changeClient(client, { ...client, phone: '090' });
  await first.syncNow();
  expect(server.listRows('client')).toMatchObject([
    { memo: 'HEMA', phone: '090' },
  ]);
});

test('a delete older than a booking under it is reverted and reported', async () => {
  await runInOrder(
    () => first.store.rows.deleteClient(client),
    () => second.addBooking(client),
  );
  await syncDevices(second, first);
  expect(first.store.view.getClient(client.id)).toBeDefined();
  expect(first.store.failedChanges.listEntries()).toMatchObject([
    { op: 'delete', failure: 'changed_since' },
  ]);
});

test('an edit to a deleted row stays in the failed list across a restart', async () => {
  await runInOrder(
    () => first.store.rows.deleteClient(client),
    () => second.editClient(client, { memo: 'HEMA' }),
  );
  await syncDevices(first, second);
  await second.launchApp();
  expect(second.store.failedChanges.listEntries()).toMatchObject([
    { failure: 'not_found', row: { memo: 'HEMA' } },
  ]);
});

test('retrying a superseded photo makes it the newest', async () => {
  await runInOrder(
    () => first.attachPhoto(booking, 'earlier'),
    () => second.attachPhoto(booking, 'later'),
  );
  await syncDevices(second, first);
  expect(server.listPhotoContents()).toEqual(['later']);

  await first.store.failedChanges.retryEntry(
    first.store.failedChanges.listEntries()[0],
  );
  await first.syncNow();
  expect(server.listPhotoContents()).toEqual(['earlier']);
});

test('a booking survives when its reassignment fails and its old client is deleted', async () => {
  const target = await first.addClient();
  await syncDevices(first, second);
  await runInOrder(
    () => second.store.rows.deleteClient(target),
    () => first.store.rows.changeBooking(booking, { clientId: target.id }),
    () => first.store.rows.deleteClient(client),
  );
  await syncDevices(second, first);
  expect(server.listRows('booking')).toHaveLength(1);
});
