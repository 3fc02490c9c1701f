import { BackendError } from '../../src/api/BackendError';
import { FakeServer } from '../support/FakeServer';
import { TestDevice } from '../support/TestDevice';

let server;
let device;

beforeEach(async () => {
  server = new FakeServer();
  device = await TestDevice.createSignedIn(server);
  const booking = await device.addBooking(
    await device.addClient({ memo: 'synced memo' }),
  );
  await device.syncNow();
  await device.attachPhoto(booking, 'unsent photo');
});

const listLocalData = () => [...device.values, ...device.files];

describe('after a 401', () => {
  beforeEach(() => device.expireSession());

  test('the user is signed out and the unsent changes are counted', () => {
    expect(device.manager.state).toEqual({ session: null, unsentCount: 1 });
  });

  test('the replica is wiped', () => {
    expect(listLocalData().join()).not.toContain('synced memo');
  });

  test('the same user sends the unsent changes', async () => {
    await device.signIn();
    expect(server.listPhotoContents()).toEqual(['unsent photo']);
  });

  test('another user does not send them', async () => {
    const credentials = {
      email: 'other@example.test',
      password: 'other password',
    };
    const { token } = server.createAccount(credentials);
    await device.signIn(credentials);
    expect(
      server.salon.files.size +
        server.backend.accounts.getSalon(token).files.size,
    ).toBe(0);
  });

  test('discarding them wipes the device', async () => {
    await device.manager.discardUnsent();
    expect(listLocalData()).toEqual([]);
  });
});

test.each([1, 2, 3, 4, 5, 6, 7, 8, Infinity])(
  'a sign-out killed after %d writes is completed on launch',
  async (writeCount) => {
    device.remainingWrites = writeCount;
    await device.manager.signOut(device.session).catch(() => undefined);
    await device.launchApp();
    expect(listLocalData()).toEqual([]);
  },
);

describe('account deletion', () => {
  const deleteAccount = (target) =>
    target.manager.deleteAccount(target.session);

  test('a retry after a restart runs only the remaining steps', async () => {
    const attempts = [];
    device.interceptCall = (_name, send, [step]) => {
      const isRetry = attempts.includes(step);
      attempts.push(step);
      return isRetry
        ? send()
        : Promise.reject(new BackendError('server_error'));
    };
    while (device.session)
      await deleteAccount(device).catch(() => device.launchApp());
    expect(attempts).toEqual([
      'media',
      'media',
      'data',
      'data',
      'account',
      'account',
    ]);
  });

  test('wipes the device that requested it', async () => {
    await deleteAccount(device);
    expect(listLocalData()).toEqual([]);
  });

  test('wipes another device at its next sync', async () => {
    await deleteAccount(await TestDevice.createSignedIn(server));
    await device.syncNow();
    expect(listLocalData()).toEqual([]);
  });
});
