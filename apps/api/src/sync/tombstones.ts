import type { RowRef } from '@tsuyanote/shared';
import { and, eq, sql } from 'drizzle-orm';

import { cachePerConnection } from '../database/cached-query.ts';
import type { OwnerWrite } from '../database/owner-lock.ts';
import { ownedRow } from '../database/queries.ts';
import { tombstones } from '../database/salon.tables.ts';
import { ApiError } from '../http/api-error.ts';

// Keeps a statement under PostgreSQL's limit on parameters.
const ROWS_PER_INSERT = 2000;

export async function leaveTombstones(
  { tx, ownerId, nextSyncedAt }: OwnerWrite,
  rows: readonly RowRef[],
): Promise<void> {
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    const batch = rows
      .slice(from, from + ROWS_PER_INSERT)
      .map(({ type, id }) => ({ ownerId, type, id, syncedAt: nextSyncedAt() }));
    await tx.insert(tombstones).values(batch).onConflictDoNothing();
  }
}

const getTombstoneQuery = cachePerConnection((orm) =>
  orm
    .select({ id: tombstones.id })
    .from(tombstones)
    .where(
      and(
        ownedRow(tombstones, sql.placeholder('ownerId'), sql.placeholder('id')),
        eq(tombstones.type, sql.placeholder('type')),
      ),
    )
    .prepare('select_tombstone'),
);

export async function assertNotDeleted(
  { tx, ownerId }: OwnerWrite,
  { type, id }: RowRef,
): Promise<void> {
  const found = await getTombstoneQuery(tx).execute({ ownerId, type, id });
  if (found.length > 0) throw new ApiError('not_found');
}
