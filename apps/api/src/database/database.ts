import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import type { Settings } from '../config/settings.ts';

/** The pool or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly pool: pg.Pool;
  readonly orm: NodePgDatabase;

  constructor(config: ConfigService<Settings, true>) {
    this.pool = new pg.Pool({ connectionString: config.get('DATABASE_URL') });
    // The pool replaces an idle connection that breaks; unheard, it would end the process.
    this.pool.on('error', () => undefined);
    this.orm = drizzle(this.pool, { casing: 'snake_case' });
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }
}
