import { createAccountCalls } from './account';
import { createAuthCalls } from './auth';
import type { Backend } from './Backend';
import { createMediaCalls } from './media';
import { createRowCalls } from './rows';
import { Transport, type SendFile } from './Transport';

export function createHttpBackend(apiUrl: string, sendFile: SendFile): Backend {
  const transport = new Transport(apiUrl, sendFile);

  return {
    ...createAuthCalls(transport),
    withToken: (token) => ({
      ...createRowCalls(transport, token),
      ...createMediaCalls(transport, token),
      ...createAccountCalls(transport, token),
    }),
    isHealthy: () =>
      transport.requestJson({ url: '/health' }).then(
        () => true,
        () => false,
      ),
    getClockOffsetMs: () => transport.clockOffsetMs,
  };
}
