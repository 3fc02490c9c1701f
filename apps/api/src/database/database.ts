import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';

import type { Settings } from '../config/settings.ts';

/** The pool or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 5000;
const ORM_CONFIG = { casing: 'snake_case' } as const;

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly pool: pg.Pool;
  readonly orm: NodePgDatabase;
  private readonly ormByConnection = new WeakMap<
    pg.PoolClient,
    NodePgDatabase
  >();

  constructor(config: ConfigService<Settings, true>) {
    this.pool = new pg.Pool({
      connectionString: config.get('DATABASE_URL'),
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
    });
    // The pool replaces broken connections, but an unhandled `error` event would crash the process.
    this.pool.on('error', () => undefined);
    this.pool.on('connect', (connection) =>
      connection.on('error', () => undefined),
    );
    this.orm = drizzle(this.pool, ORM_CONFIG);
  }

  /** `tx` is the same object for a given connection, so it can key `cachePerConnection`. */
  async runTransaction<Result>(
    task: (tx: Queryable) => Promise<Result>,
    config?: PgTransactionConfig,
  ): Promise<Result> {
    // Drizzle's own pool transaction leaks the connection if BEGIN fails.
    const connection = await this.pool.connect();
    const orm =
      this.ormByConnection.get(connection) ?? drizzle(connection, ORM_CONFIG);
    this.ormByConnection.set(connection, orm);
    try {
      return await orm.transaction(() => task(orm), config);
    } finally {
      connection.release();
    }
  }

  async isReachable(): Promise<boolean> {
    const probe = { text: 'select 1', query_timeout: CONNECTION_TIMEOUT_MS };
    return this.pool.query(probe).then(
      () => true,
      () => false,
    );
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }
}
