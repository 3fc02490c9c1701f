import { userInfo } from 'node:os';

import pg from 'pg';

const UNKNOWN_DATABASE_CODE = '3D000';

const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? `postgres://${user}@127.0.0.1:5432/tsuyanote_dev`;

/** Returns the URL of database `name` on the server in `DEV_DATABASE_URL`. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

export async function runQuery(
  connectionString: string,
  text: string,
  values?: unknown[],
): Promise<pg.QueryResultRow[]> {
  const connection = new pg.Client({
    connectionString,
    connectionTimeoutMillis: 5000,
  });
  await connection.connect();
  try {
    return (await connection.query(text, values)).rows;
  } finally {
    await connection.end();
  }
}

export async function createDatabase(name: string): Promise<void> {
  await runQuery(
    getDatabaseUrl('postgres'),
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runQuery(
    getDatabaseUrl('postgres'),
    `drop database ${pg.escapeIdentifier(name)} with (force)`,
  );
}

export async function ensureDevDatabase(): Promise<void> {
  try {
    await runQuery(DEV_DATABASE_URL, 'select 1');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== UNKNOWN_DATABASE_CODE) throw error;
    await createDatabase(
      decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1)),
    );
  }
}
