import { once } from 'node:events';
import { createServer } from 'node:net';

import { ensureDevDatabase } from './postgres.ts';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns the port in the environment variable `envName`, or exits if it is in use. */
export async function requireFreePort(
  envName: string,
  defaultPort: number,
): Promise<number> {
  const port = Number(process.env[envName] ?? defaultPort);
  try {
    const probe = createServer().listen(port);
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return port;
  } catch {
    exitWithError(
      `Port ${port} is in use: stop the process that listens on it, or set ${envName} to a free port.`,
    );
  }
}

export async function requireDatabase(): Promise<void> {
  await ensureDevDatabase().catch(({ message, code }: NodeJS.ErrnoException) =>
    exitWithError(
      `Cannot connect to PostgreSQL (${message || code}): start it, or set DATABASE_URL=postgres://user:password@host:5432/tsuyanote_dev.`,
    ),
  );
}
