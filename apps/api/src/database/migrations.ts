import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const migrationsFolder = fileURLToPath(
  new URL('../../drizzle', import.meta.url),
);

export async function applyMigrations(connectionString: string): Promise<void> {
  const connection = new pg.Client({ connectionString });
  await connection.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to DATABASE_URL: ${cause.message || cause.code}.`,
      { cause },
    );
  });
  try {
    // Servers that start together take turns; the lock ends with the connection.
    await connection.query(
      "select pg_advisory_lock(hashtext('tsuyanote migrations'))",
    );
    await migrate(drizzle(connection), { migrationsFolder });
  } finally {
    await connection.end();
  }
}
