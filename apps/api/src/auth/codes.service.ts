import { randomInt } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import {
  CODE_LIMITS,
  MINUTE_MS,
  toInstant,
  type Grant,
} from '@tsuyanote/shared';
import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';

import {
  verificationCodes,
  type CodePurpose,
} from '../database/account.tables.ts';
import { Database, type Queryable } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { Mailer, type MailMessage } from '../mail/mailer.ts';
import { buildCodeMessage } from '../mail/templates.ts';
import { KeyedHasher } from './keyed-hasher.ts';
import { RateLimitsService } from './rate-limits.service.ts';

type CodeRow = typeof verificationCodes.$inferSelect;
type CodeKey = { email: string; purpose: CodePurpose };

function matchCodeKey({ email, purpose }: CodeKey): SQL | undefined {
  return and(
    eq(verificationCodes.email, email),
    eq(verificationCodes.purpose, purpose),
  );
}

/** Issues and redeems single-use e-mail codes. */
@Injectable()
export class CodesService {
  constructor(
    private readonly database: Database,
    private readonly hasher: KeyedHasher,
    private readonly mailer: Mailer,
    private readonly rateLimits: RateLimitsService,
  ) {}

  /** Applies the send limits. A message that SMTP rejects does not count towards them. */
  async sendMessage(
    { email, purpose }: CodeKey,
    message: MailMessage,
  ): Promise<void> {
    const refundPoints = await this.rateLimits.consumePoints({
      mailCooldown: [email, purpose],
      mailDaily: [email, purpose],
    });
    try {
      await this.mailer.sendMessage(email, message);
    } catch (error) {
      await refundPoints();
      throw error;
    }
  }

  async issueCode(
    request: CodeKey & Pick<CodeRow, 'locale' | 'signUp'>,
  ): Promise<void> {
    const { email, purpose, locale } = request;
    const code = String(randomInt(10 ** CODE_LIMITS.digits)).padStart(
      CODE_LIMITS.digits,
      '0',
    );
    // Sent before it is stored, so that an uncounted failed send cannot reset `attemptCount`.
    await this.sendMessage(request, buildCodeMessage(purpose, locale, code));

    const row: CodeRow = {
      ...request,
      codeHash: this.hasher.hashValues(email, purpose, code),
      attemptCount: 0,
      expiresAt: toInstant(
        Date.now() + CODE_LIMITS.lifetimeMinutes * MINUTE_MS,
      ),
    };
    await this.database.orm
      .insert(verificationCodes)
      .values(row)
      .onConflictDoUpdate({
        target: [verificationCodes.email, verificationCodes.purpose],
        set: row,
      });
  }

  async findCode(key: CodeKey): Promise<CodeRow | undefined> {
    const [row] = await this.database.orm
      .select()
      .from(verificationCodes)
      .where(matchCodeKey(key));
    return row;
  }

  /** Runs `onValid` in the transaction that consumes `code`. It may return null to reject the code. */
  async redeemCode(
    key: CodeKey,
    code: string,
    onValid: (tx: Queryable, row: CodeRow) => Promise<Grant | null>,
  ): Promise<Grant> {
    const { attemptCount, expiresAt } = verificationCodes;
    const isRedeemable = and(
      matchCodeKey(key),
      gt(expiresAt, toInstant(Date.now())),
      lt(attemptCount, CODE_LIMITS.tries),
    );

    // A wrong code returns null instead of throwing, so that `attemptCount` is committed.
    const grant = await this.database.runTransaction(async (tx) => {
      const [row] = await tx
        .update(verificationCodes)
        .set({ attemptCount: sql`${attemptCount} + 1` })
        .where(isRedeemable)
        .returning();
      if (
        row?.codeHash !== this.hasher.hashValues(key.email, key.purpose, code)
      )
        return null;
      const result = await onValid(tx, row);
      if (result) await tx.delete(verificationCodes).where(matchCodeKey(key));
      return result;
    });
    if (!grant) throw new ApiError('invalid_code');
    return grant;
  }
}
