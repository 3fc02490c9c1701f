import { Injectable } from '@nestjs/common';
import { toInstant } from '@tsuyanote/shared';
import { eq } from 'drizzle-orm';

import { ApiError } from '../http/api-error.ts';
import { users } from './account.tables.ts';
import { Database, type Queryable } from './database.ts';

export type OwnerWrite = {
  tx: Queryable;
  ownerId: string;
  /** A `syncedAt` for one changed row, later than all her others. */
  nextSyncedAt: () => string;
};

/** One owner's writes commit in `syncedAt` order, so a cursor skips none. */
@Injectable()
export class OwnerLock {
  constructor(private readonly database: Database) {}

  write<Result>(
    ownerId: string,
    work: (write: OwnerWrite) => Promise<Result>,
  ): Promise<Result> {
    return this.database.orm.transaction(async (tx) => {
      const [owner] = await tx
        .select({
          lastSyncedAt: users.lastSyncedAt,
          isDeleting: users.isDeleting,
        })
        .from(users)
        .where(eq(users.id, ownerId))
        .for('no key update');
      if (!owner) throw new ApiError('account_deleted');
      if (owner.isDeleting) throw new ApiError('account_deleting');

      let { lastSyncedAt } = owner;
      const nextSyncedAt = (): string => {
        lastSyncedAt = toInstant(
          Math.max(Date.parse(lastSyncedAt) + 1, Date.now()),
        );
        return lastSyncedAt;
      };
      const result = await work({ tx, ownerId, nextSyncedAt });

      if (lastSyncedAt !== owner.lastSyncedAt) {
        await tx
          .update(users)
          .set({ lastSyncedAt })
          .where(eq(users.id, ownerId));
      }
      return result;
    });
  }
}
