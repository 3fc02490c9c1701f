import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { toInstant, type Grant } from '@tsuyanote/shared';
import { eq, sql } from 'drizzle-orm';

import { deletedUsers, signIns } from '../database/account.tables.ts';
import { cachePerConnection } from '../database/cached-query.ts';
import { Database, type Queryable } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import type { Caller } from './decorators/caller.decorator.ts';

export type TokenClaims = { sub: string; sid: string };

const HOUR_MS = 3_600_000;
export const IDLE_LIMIT_MS = 90 * 24 * HOUR_MS;

const getSignInQuery = cachePerConnection((orm) =>
  orm
    .select()
    .from(signIns)
    .where(eq(signIns.id, sql.placeholder('sid')))
    .prepare('select_sign_in'),
);

/** A token names a stored sign-in, so it can be ended at any time. */
@Injectable()
export class TokensService {
  constructor(
    private readonly database: Database,
    private readonly jwt: JwtService,
  ) {}

  async grant(tx: Queryable, userId: string): Promise<Grant> {
    const [{ id }] = await tx
      .insert(signIns)
      .values({ userId, lastUsedAt: toInstant(Date.now()) })
      .returning();
    return {
      token: this.jwt.sign({ sub: userId, sid: id } satisfies TokenClaims),
      userId,
    };
  }

  async authenticateClaims({ sub, sid }: TokenClaims): Promise<Caller> {
    const { orm } = this.database;
    const [signIn] = await getSignInQuery(orm).execute({ sid });
    if (!signIn) {
      const deletedCount = await orm.$count(
        deletedUsers,
        eq(deletedUsers.id, sub),
      );
      throw new ApiError(deletedCount > 0 ? 'account_deleted' : 'unauthorized');
    }
    const idleMs = Date.now() - Date.parse(signIn.lastUsedAt);
    if (idleMs > IDLE_LIMIT_MS) throw new ApiError('unauthorized');
    if (idleMs > HOUR_MS) {
      await orm
        .update(signIns)
        .set({ lastUsedAt: toInstant(Date.now()) })
        .where(eq(signIns.id, sid));
    }
    return { userId: signIn.userId, signInId: sid };
  }

  async revoke(signInId: string): Promise<void> {
    await this.database.orm.delete(signIns).where(eq(signIns.id, signInId));
  }
}
