import { Injectable } from '@nestjs/common';
import { SYNC_PAGE_SIZE, toInstant, type SyncPage } from '@tsuyanote/shared';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';

import { users } from '../database/account.tables.ts';
import { Database, type Queryable } from '../database/database.ts';
import { sentColumns } from '../database/queries.ts';
import {
  bookings,
  clients,
  photos,
  tombstones,
} from '../database/salon.tables.ts';
import { ApiError } from '../http/api-error.ts';
import { profileColumns } from '../profile/profile.columns.ts';

const SYNCED_TABLES = [clients, bookings, photos, tombstones];

/** Where a full page ends, or null when all that is left fits in one. */
async function findPageEnd(
  tx: Queryable,
  ownerId: string,
  since: string,
): Promise<string | null> {
  const ofProfile = tx
    .select({ at: users.syncedAt })
    .from(users)
    .where(and(eq(users.id, ownerId), gt(users.syncedAt, since)));
  const [first, ...others] = SYNCED_TABLES.map((table) =>
    tx
      .select({ at: table.syncedAt })
      .from(table)
      .where(and(eq(table.ownerId, ownerId), gt(table.syncedAt, since)))
      .orderBy(table.syncedAt)
      .limit(SYNC_PAGE_SIZE + 1),
  );
  const [last, beyond] = await unionAll(ofProfile, first, ...others)
    .orderBy(sql`1`)
    .offset(SYNC_PAGE_SIZE - 1)
    .limit(2);
  return beyond ? last.at : null;
}

async function readPage(
  tx: Queryable,
  ownerId: string,
  since: string,
): Promise<SyncPage> {
  const [owner] = await tx
    .select({
      profile: profileColumns,
      syncedAt: users.syncedAt,
      lastSyncedAt: users.lastSyncedAt,
    })
    .from(users)
    .where(eq(users.id, ownerId));
  if (!owner) throw new ApiError('account_deleted');
  if (owner.lastSyncedAt <= since) {
    return {
      clients: [],
      bookings: [],
      photos: [],
      profile: null,
      deleted: [],
      next: owner.lastSyncedAt,
      hasMore: false,
    };
  }

  const pageEnd = await findPageEnd(tx, ownerId, since);
  const next = pageEnd ?? owner.lastSyncedAt;
  const inPage = (table: (typeof SYNCED_TABLES)[number]): SQL | undefined =>
    and(
      eq(table.ownerId, ownerId),
      gt(table.syncedAt, since),
      lte(table.syncedAt, next),
    );

  return {
    clients: await tx
      .select(sentColumns(clients))
      .from(clients)
      .where(inPage(clients))
      .orderBy(clients.syncedAt),
    bookings: await tx
      .select(sentColumns(bookings))
      .from(bookings)
      .where(inPage(bookings))
      .orderBy(bookings.syncedAt),
    photos: await tx
      .select(sentColumns(photos))
      .from(photos)
      .where(inPage(photos))
      .orderBy(photos.syncedAt),
    deleted: await tx
      .select({ type: tombstones.type, id: tombstones.id })
      .from(tombstones)
      .where(inPage(tombstones))
      .orderBy(tombstones.syncedAt),
    profile:
      owner.syncedAt > since && owner.syncedAt <= next ? owner.profile : null,
    next,
    hasMore: pageEnd !== null,
  };
}

@Injectable()
export class SyncService {
  constructor(private readonly database: Database) {}

  pull(ownerId: string, since: string = toInstant(0)): Promise<SyncPage> {
    return this.database.runTransaction((tx) => readPage(tx, ownerId, since), {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    });
  }
}
