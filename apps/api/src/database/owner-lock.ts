import { Injectable } from '@nestjs/common';
import { toInstant } from '@tsuyanote/shared';
import { eq, sql } from 'drizzle-orm';

import { ApiError } from '../http/api-error.ts';
import { users } from './account.tables.ts';
import { cachePerConnection } from './cached-query.ts';
import { Database, type Queryable } from './database.ts';

export type OwnerWrite = {
  tx: Queryable;
  ownerId: string;
  /** Returns a `syncedAt` later than that of every other row of `ownerId`. */
  nextSyncedAt: () => string;
};

const getQueries = cachePerConnection((orm) => {
  const isOwner = eq(users.id, sql.placeholder('ownerId'));
  return {
    lockOwner: orm
      .select({
        lastSyncedAt: users.lastSyncedAt,
        isDeleting: users.isDeleting,
      })
      .from(users)
      .where(isOwner)
      .for('no key update')
      .prepare('lock_owner'),
    updateCursor: orm
      .update(users)
      .set({ lastSyncedAt: sql`${sql.placeholder('lastSyncedAt')}` })
      .where(isOwner)
      .prepare('update_cursor'),
  };
});

/** One owner's writes commit in `syncedAt` order, so a cursor skips none. */
@Injectable()
export class OwnerLock {
  constructor(private readonly database: Database) {}

  write<Result>(
    ownerId: string,
    task: (write: OwnerWrite) => Promise<Result>,
  ): Promise<Result> {
    return this.database.runTransaction(async (tx) => {
      const { lockOwner, updateCursor } = getQueries(tx);
      const [owner] = await lockOwner.execute({ ownerId });
      if (!owner) throw new ApiError('account_deleted');
      if (owner.isDeleting) throw new ApiError('account_deleting');

      let { lastSyncedAt } = owner;
      const nextSyncedAt = (): string => {
        lastSyncedAt = toInstant(
          Math.max(Date.parse(lastSyncedAt) + 1, Date.now()),
        );
        return lastSyncedAt;
      };
      const result = await task({ tx, ownerId, nextSyncedAt });

      if (lastSyncedAt !== owner.lastSyncedAt) {
        await updateCursor.execute({ ownerId, lastSyncedAt });
      }
      return result;
    });
  }
}
