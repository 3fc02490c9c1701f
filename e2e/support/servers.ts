import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { spawnApi } from '../../apps/api/test/support/apiProcess.ts';
import { createTestEnvironment } from '../../apps/api/test/support/testEnvironment.ts';
import { PREVIEW_DIRECTORY } from '../../dev/expo.ts';

/** Serves the exported app on one port and the real API on another. */
export async function startServers() {
  const appServer = createServer(
    sirv(PREVIEW_DIRECTORY, { single: true, dotfiles: true }),
  ).listen(0, '127.0.0.1');
  await once(appServer, 'listening');
  const appUrl = `http://127.0.0.1:${appServer.address().port}`;
  const environment = await createTestEnvironment();
  const api = await spawnApi({ ...environment.env, ALLOWED_ORIGINS: appUrl });

  return {
    ...environment,
    url: api.url,
    appUrl,
    async stop() {
      appServer.close().closeAllConnections();
      await api.stop();
      await environment.destroy();
    },
  };
}
