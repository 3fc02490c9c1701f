import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { generateEmail, PASSWORD } from '../../../api/test/support/apiClient';
import {
  buildBooking,
  buildClient,
  buildPhoto,
  createJpeg,
  toTimestamp,
} from '../../../api/test/support/factories';
import { setUpApi } from '../../../api/test/support/setUpApi';
import { createFakeBackend } from '../../dev/fake/createFakeBackend';
import { sendBlob } from '../../dev/sendBlob';
import { createHttpBackend } from '../../src/api/createHttpBackend';

const api = setUpApi();

function connectReal() {
  return {
    backend: createHttpBackend(api.url, sendBlob),
    getCode: api.mailbox.getLatestCode,
  };
}

function connectFake() {
  const codes = new Map();
  const readImage = async (uri) => {
    const bytes = Buffer.from(uri.split(',')[1], 'base64');
    return { ...(await sharp(bytes).metadata()), bytes };
  };
  const backend = createFakeBackend({
    generateId: randomUUID,
    now: Date.now,
    readImage,
    deliverCode: (email, code) => codes.set(email, code),
  });
  return { backend, getCode: (email) => codes.get(email) };
}

const expectError = (promise, code) =>
  expect(promise).rejects.toMatchObject({ code });

describe.each([
  ['the real API', connectReal],
  ['the fake', connectFake],
])('%s', (_name, connectBackend) => {
  let backend, getCode, email, calls, client, booking;

  const uploadFile = async () =>
    calls.uploadMedia(
      `data:image/jpeg;base64,${(await createJpeg()).toString('base64')}`,
    );
  const addPhoto = async (seconds) =>
    calls.putPhoto(
      buildPhoto(booking, (await uploadFile()).fileId, {
        updatedAt: toTimestamp(seconds),
      }),
    );
  const deleteClient = (at = undefined) =>
    calls.deleteRow({ type: 'client', id: client.id }, at);
  const editClient = (field, value, seconds) =>
    calls.putClient({
      ...client,
      [field]: value,
      changedAt: { ...client.changedAt, [field]: toTimestamp(seconds) },
    });

  beforeEach(async () => {
    ({ backend, getCode } = connectBackend());
    email = generateEmail();
    const { signupId } = await backend.signUp({ email, password: PASSWORD });
    calls = backend.withToken(
      (await backend.verify({ email, signupId, code: getCode(email) })).token,
    );
    client = await calls.putClient(buildClient({ kana: 'さとう・ﾊﾅ' }));
    booking = await calls.putBooking(buildBooking(client));
  });

  test('computes kanaKey', () => {
    expect(client.kanaKey).toBe('サトウハナ');
  });

  test('names an invalid field', () =>
    expect(calls.putClient(buildClient({ name: '' }))).rejects.toMatchObject({
      fields: { name: 'required' },
    }));

  test('rejects another ownerId', () =>
    expectError(
      calls.putClient({ ...client, ownerId: randomUUID() }),
      'forbidden',
    ));

  test('a pull without a cursor returns every row as stored', async () => {
    const photo = await addPhoto(1);
    expect(await calls.pull(null)).toMatchObject({
      clients: [client],
      bookings: [booking],
      photos: [photo],
      profile: { email },
      hasMore: false,
    });
  });

  test('a pull returns only rows written after its cursor, whatever their updatedAt', async () => {
    const { next } = await calls.pull(null);
    const added = await calls.putClient(
      buildClient({ updatedAt: toTimestamp(-60) }),
    );
    expect(await calls.pull(next)).toMatchObject({
      clients: [added],
      bookings: [],
      profile: null,
    });
  });

  test('merges field by field', async () => {
    await editClient('phone', '090', 2);
    expect(await editClient('memo', 'HEMA', 1)).toMatchObject({
      phone: '090',
      memo: 'HEMA',
      updatedAt: toTimestamp(2),
    });
  });

  test('ignores an older edit to the same field', async () => {
    await editClient('memo', 'newer', 2);
    expect((await editClient('memo', 'older', 1)).memo).toBe('newer');
  });

  test('keeps the newer profile', async () => {
    await calls.putProfile({
      locale: 'en',
      calendarView: 'week',
      updatedAt: '2099-01-02T00:00:00.000Z',
    });
    expect(
      await calls.putProfile({
        locale: 'ja',
        calendarView: 'day',
        updatedAt: '2099-01-01T00:00:00.000Z',
      }),
    ).toMatchObject({ locale: 'en', calendarView: 'week' });
  });

  test('deleting a client leaves a tombstone for each row under it', async () => {
    const photo = await addPhoto(1);
    await deleteClient();
    expect(await calls.pull(null)).toMatchObject({
      clients: [],
      bookings: [],
      photos: [],
      deleted: [
        { type: 'client', id: client.id },
        { type: 'booking', id: booking.id },
        { type: 'photo', id: photo.id },
      ],
    });
  });

  test('a repeated delete changes nothing', async () => {
    await deleteClient();
    const { next } = await calls.pull(null);
    await deleteClient();
    expect(await calls.pull(next)).toMatchObject({ deleted: [] });
  });

  test('rejects a write to a deleted row', async () => {
    await deleteClient();
    await expectError(editClient('memo', 'HEMA', 9), 'not_found');
  });

  test('rejects a write under a deleted row', async () => {
    await deleteClient();
    await expectError(calls.putBooking(buildBooking(client)), 'not_found');
  });

  test('rejects a create that arrives after its delete', async () => {
    client = buildClient();
    await deleteClient();
    await expectError(calls.putClient(client), 'not_found');
  });

  test('rejects a delete older than a photo under the row', async () => {
    await addPhoto(5);
    await expectError(deleteClient(toTimestamp(4)), 'changed_since');
  });

  test('a newer photo deletes the previous file', async () => {
    const { fileId } = await addPhoto(1);
    await addPhoto(2);
    await expectError(calls.downloadMedia(fileId, 'full'), 'not_found');
  });

  test('rejects a photo that is not newer than the slot’s', async () => {
    await addPhoto(1);
    await expectError(addPhoto(1), 'superseded');
  });

  test('accepts the same photo twice', async () => {
    const photo = await addPhoto(1);
    expect(await calls.putPhoto(photo)).toEqual(photo);
  });

  test('serves an uploaded file', async () => {
    const bytes = await calls.downloadMedia(
      (await uploadFile()).fileId,
      'full',
    );
    expect(await sharp(Buffer.from(bytes)).metadata()).toMatchObject({
      format: 'jpeg',
      width: 64,
    });
  });

  test('rejects a photo whose file was deleted', async () => {
    const { fileId } = await uploadFile();
    await calls.deleteMedia(fileId);
    await expectError(
      calls.putPhoto(buildPhoto(booking, fileId)),
      'file_missing',
    );
  });

  test('keeps a file that a photo references', async () =>
    expectError(calls.deleteMedia((await addPhoto(1)).fileId), 'file_in_use'));

  test('rejects a wrong password', () =>
    expectError(
      backend.signIn({ email, password: 'incorrect' }),
      'wrong_password',
    ));

  test('signing out revokes the token', async () => {
    await calls.signOut();
    await expectError(calls.pull(null), 'unauthorized');
  });

  test('a password reset revokes the token', async () => {
    await backend.requestReset({ email });
    await backend.confirmReset({
      email,
      code: getCode(email),
      password: 'new password',
    });
    await expectError(calls.pull(null), 'unauthorized');
  });

  test.each([
    ['media', 'account_deleting'],
    ['data', 'account_deleting'],
    ['account', 'account_deleted'],
  ])('a write after the %s deletion step gets %s', async (step, expected) => {
    await calls.deleteAccountStep(step);
    await expectError(calls.putClient(buildClient()), expected);
  });
});
