import {
  mergeNewer,
  type FieldGroups,
  type RowIdentity,
  type Versioned,
} from '@tsuyanote/shared';
import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import {
  buildPlaceholders,
  cachePerConnection,
} from '../database/cached-query.ts';
import type { OwnerWrite } from '../database/owner-lock.ts';
import { ownedRow, sentColumns } from '../database/queries.ts';
import { bookings, clients } from '../database/salon.tables.ts';
import { assertNotDeleted } from './tombstones.ts';

/** `validateChange` runs only if the row will be written, and may throw to prevent that. */
type Upsert<Row> = (
  write: OwnerWrite,
  incoming: Row,
  validateChange?: (merged: Row, stored?: Row) => Promise<void>,
) => Promise<Row>;

/** Returns a function that merges a row into its table, field group by field group. */
export function createUpsert<
  Key extends string,
  Row extends Versioned<Key> & RowIdentity,
>(type: 'client' | 'booking', groups: FieldGroups<Key, Row>): Upsert<Row> {
  const table = type === 'client' ? clients : bookings;
  const getQueries = cachePerConnection((orm) => {
    const isTargetRow = ownedRow(
      table,
      sql.placeholder('ownerId'),
      sql.placeholder('id'),
    );
    const values = buildPlaceholders(table);
    return {
      select: orm
        .select(sentColumns<PgTable>(table))
        .from(table)
        .where(isTargetRow)
        .prepare(`select_${type}`),
      insert: orm
        .insert<PgTable>(table)
        .values(values)
        .prepare(`insert_${type}`),
      update: orm
        .update<PgTable>(table)
        .set(values)
        .where(isTargetRow)
        .prepare(`update_${type}`),
    };
  });

  return async (write, incoming, validateChange) => {
    const { select, insert, update } = getQueries(write.tx);
    const [stored] = (await select.execute(incoming)) as (Row | undefined)[];
    if (!stored) await assertNotDeleted(write, { type, id: incoming.id });

    const merged = mergeNewer(groups, stored, incoming);
    if (merged === stored) return stored;
    await validateChange?.(merged, stored);
    await (stored ? update : insert).execute({
      ...merged,
      syncedAt: write.nextSyncedAt(),
    });
    return merged;
  };
}
