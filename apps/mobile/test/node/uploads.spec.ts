import { FakeServer } from '../support/FakeServer';
import { TestDevice } from '../support/TestDevice';

let server;
let device;
let booking;

beforeEach(async () => {
  server = new FakeServer();
  device = await TestDevice.createSignedIn(server);
  booking = await device.addBooking(await device.addClient());
  await device.attachPhoto(booking, 'original');
});

async function exhaustRetries() {
  const delays = [];
  device.failCalls('uploadMedia', 'server_error');
  while (delays.at(-1) !== null) {
    await device.syncNow();
    delays.push(device.store.uploader.getNextRunDelayMs());
    server.time += delays.at(-1) ?? 0;
  }
  return delays;
}

test('an upload is retried after 5 s, 30 s and 2 min, then marked failed', async () => {
  expect(await exhaustRetries()).toEqual([5000, 30_000, 120_000, null]);
  expect(device.getPhoto(booking).uploadState).toBe('failed');
});

test('a manual retry uploads a failed photo', async () => {
  await exhaustRetries();
  device.restoreNetwork();
  await device.store.photos.retryUpload(device.getPhoto(booking).id);
  await device.syncNow();
  expect(server.listPhotoContents()).toEqual(['original']);
});

test('attempts made offline are not counted', async () => {
  server.backend.forceFailure('no_connection');
  for (let count = 0; count < 10; count++) {
    server.time += 120_000;
    await device.syncNow();
  }
  expect(device.getPhoto(booking).uploadState).toBe('pending');
});

test('a failing upload does not block later entries', async () => {
  device.failCalls('uploadMedia', 'timeout');
  await device.addClient();
  await device.syncNow();
  expect(server.listRows('client')).toHaveLength(2);
});

test('a file that the server has deleted is uploaded again', async () => {
  await device.store.uploader.run();
  server.salon.files.clear();
  await device.syncNow();
  await device.syncNow();
  expect(server.listPhotoContents()).toEqual(['original']);
});

test('the old file stays until its replacement is uploaded', async () => {
  await device.syncNow();
  await device.attachPhoto(booking, 'replacement');
  await exhaustRetries();
  expect(server.listPhotoContents()).toEqual(['original']);
});

test('removing a pending replacement also removes the photo it replaced', async () => {
  await device.syncNow();
  await device.attachPhoto(booking, 'replacement');
  await device.removePhoto(booking);
  await device.syncNow();
  expect([server.salon.files.size, device.files.size]).toEqual([0, 0]);
});

test('a thumbnail viewed once is available offline after a restart', async () => {
  await device.syncNow();
  const other = await TestDevice.createSignedIn(server);
  await other.store.photoStore.resolveUri(other.getPhoto(booking), 'thumb');
  server.backend.forceFailure('no_connection');
  await other.launchApp();
  expect(
    await other.store.photoStore.resolveUri(other.getPhoto(booking), 'thumb'),
  ).toBe('original');
});
