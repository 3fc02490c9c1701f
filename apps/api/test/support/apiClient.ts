import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

import {
  buildBooking,
  buildClient,
  buildPhoto,
  createJpeg,
} from './factories.ts';

export const PASSWORD = 'correct horse';

export const generateEmail = () =>
  `artist-${randomUUID().slice(0, 8)}@example.test`;

/** Formats a response as, for example, "404 not_found". */
export const formatError = ({ status, body }) =>
  `${status} ${body.error?.code}`;

const readBody = async (request, expectedStatus = 200) =>
  (await request.expect(expectedStatus)).body;

export function createApiClient(url, account) {
  const sendRequest = (method, path) =>
    supertest(url)[method](path).auth(account.token, { type: 'bearer' });
  const putRow = (type, row) =>
    sendRequest('put', `/${type}s/${row.id}`).send(row);
  const deleteRow = (type, { id }, at = undefined) =>
    sendRequest('delete', `/${type}s/${id}`).query({ at });
  const uploadFile = (bytes) =>
    sendRequest('post', '/media').attach('file', bytes, 'photo.jpg');
  const pullPage = (since = undefined) =>
    readBody(sendRequest('get', '/sync').query({ since }));

  const addFile = async (bytes = undefined) =>
    (await readBody(uploadFile(bytes ?? (await createJpeg())), 201)).fileId;
  const addClient = (fields = {}) =>
    readBody(putRow('client', buildClient(fields)));
  const addBooking = (client, fields = {}) =>
    readBody(putRow('booking', buildBooking(client, fields)));
  const addPhoto = async (booking, fields = {}, bytes = undefined) =>
    readBody(
      putRow('photo', buildPhoto(booking, await addFile(bytes), fields)),
    );

  /** Adds a client with one booking and one photo. */
  async function addClientTree(clientFields = {}) {
    const client = await addClient(clientFields);
    const booking = await addBooking(client);
    return { client, booking, photo: await addPhoto(booking) };
  }

  return {
    ...account,
    sendRequest,
    putRow,
    deleteRow,
    uploadFile,
    pullPage,
    addFile,
    addClient,
    addBooking,
    addPhoto,
    addClientTree,
  };
}

export async function signUp(
  { url, mailbox },
  { email = generateEmail(), locale = 'ja' } = {},
) {
  const { signupId } = await readBody(
    supertest(url)
      .post('/auth/signup')
      .send({ email, password: PASSWORD, locale }),
    202,
  );
  const grant = await readBody(
    supertest(url)
      .post('/auth/verify')
      .send({ email, signupId, code: mailbox.getLatestCode(email) }),
  );
  return createApiClient(url, { email, ...grant });
}
