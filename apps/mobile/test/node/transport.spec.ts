import { once } from 'node:events';
import { createServer } from 'node:http';

import { sendBlob } from '../../dev/sendBlob';
import { createHttpBackend } from '../../src/api/createHttpBackend';

let server;
afterEach(() => server.close().closeAllConnections());

async function connectBackend(status, headers, body) {
  server = createServer((_request, response) =>
    response.writeHead(status, headers).end(body),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpBackend(
    `http://127.0.0.1:${server.address().port}`,
    sendBlob,
  );
}

const API_HEADERS = { 'X-Server-Time': '2027-01-07T00:00:00.000Z' };

test.each([200, 401, 403, 404])(
  'a %d without X-Server-Time is a transient failure',
  async (status) => {
    const backend = await connectBackend(status, {}, '<html>');
    await expect(backend.withToken('token').pull(null)).rejects.toMatchObject({
      code: 'unmarked',
      status: 0,
    });
  },
);

test('a truncated response is a connection failure', async () => {
  const backend = await connectBackend(200, API_HEADERS, '{"clients":[');
  await expect(backend.withToken('token').pull(null)).rejects.toMatchObject({
    code: 'no_connection',
  });
});

test('Retry-After is converted to milliseconds', async () => {
  const backend = await connectBackend(
    429,
    { ...API_HEADERS, 'Retry-After': '60' },
    '{"error":{"code":"too_many_tries"}}',
  );
  await expect(backend.signIn({})).rejects.toMatchObject({
    retryAfterMs: 60_000,
  });
});
