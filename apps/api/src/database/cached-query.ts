import { getTableColumns, sql, type Placeholder } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Queryable } from './database.ts';

/** Runs `prepareQuery` once per connection, because building a simple query costs more than running it. */
export function cachePerConnection<Query>(
  prepareQuery: (orm: Queryable) => Query,
): (orm: Queryable) => Query {
  const queries = new WeakMap<Queryable, Query>();
  return (orm) => {
    const query = queries.get(orm) ?? prepareQuery(orm);
    queries.set(orm, query);
    return query;
  };
}

/** Maps each column of `table` to a placeholder with the same name. */
export function buildPlaceholders(table: PgTable): Record<string, Placeholder> {
  const entries = Object.keys(getTableColumns(table)).map((name) => [
    name,
    sql.placeholder(name),
  ]);
  return Object.fromEntries(entries);
}
