import { Injectable } from '@nestjs/common';
import { CODE_LIMITS } from '@tsuyanote/shared';
import { like } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { rateLimits } from '../database/account.tables.ts';
import { Database, type Queryable } from '../database/database.ts';
import { RateLimitError } from '../http/api-error.ts';
import { KeyedHasher } from './keyed-hasher.ts';

const WINDOW_SECONDS = 15 * 60;

const LIMITS = {
  publicRequest: { points: 300, duration: WINDOW_SECONDS },
  signInPerIp: { points: 10, duration: WINDOW_SECONDS },
  signInPerEmail: { points: 100, duration: WINDOW_SECONDS },
  mailCooldown: { points: 1, duration: CODE_LIMITS.secondsBetweenSends },
  mailDaily: { points: CODE_LIMITS.sendsADay, duration: 24 * 60 * 60 },
};

type LimitName = keyof typeof LIMITS;

/** Maps each limit to the values that identify its counter, such as an e-mail address and an IP. */
type Counters = Partial<Record<LimitName, string[]>>;

/** Counters are stored in PostgreSQL under hashed keys, so all processes share them. */
@Injectable()
export class RateLimitsService {
  private readonly limiters: [LimitName, RateLimiterPostgres][];

  constructor(
    database: Database,
    private readonly hasher: KeyedHasher,
  ) {
    const storeOptions = {
      storeClient: database.pool,
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    };
    this.limiters = Object.entries(LIMITS).map(([name, limit]) => [
      name as LimitName,
      new RateLimiterPostgres({ ...storeOptions, ...limit, keyPrefix: name }),
    ]);
  }

  /** Takes a point from all `counters`, or from none and throws. Returns a function that refunds them. */
  async consumePoints(counters: Counters): Promise<() => Promise<void>> {
    const consumed: { limiter: RateLimiterPostgres; key: string }[] = [];
    const refundPoints = async (): Promise<void> => {
      for (const { limiter, key } of consumed) await limiter.reward(key);
    };

    try {
      for (const [name, limiter] of this.limiters) {
        const key = counters[name]
          ?.map((value) => this.hasher.hashValues(value))
          .join(':');
        if (!key) continue;
        consumed.push({ limiter, key });
        await limiter.consume(key);
      }
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      await refundPoints();
      throw new RateLimitError(Math.ceil(error.msBeforeNext / 1000));
    }
    return refundPoints;
  }

  /** Deletes the counters of `email`, in the limits whose names start with `namePrefix`. */
  async deleteCounters(
    tx: Queryable,
    email: string,
    namePrefix: 'signIn' | '' = '',
  ): Promise<void> {
    await tx
      .delete(rateLimits)
      .where(
        like(
          rateLimits.key,
          `${namePrefix}%:${this.hasher.hashValues(email)}%`,
        ),
      );
  }
}
