import { createHmac, randomInt, randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import {
  CODE_LIMITS,
  MINUTE_MS,
  toInstant,
  type Grant,
  type SignUpRequest,
  type VerifyRequest,
} from '@tsuyanote/shared';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { Settings } from '../config/settings.ts';
import { pendingSignUps, users } from '../database/account.tables.ts';
import { Database } from '../database/database.ts';
import { Refusal } from '../http/refusal.ts';
import { signUpLetter } from '../mail/letters.ts';
import { Mailer } from '../mail/mailer.ts';
import { hashPassword } from './passwords.ts';
import { TokensService } from './tokens.service.ts';

@Injectable()
export class SignUpService {
  constructor(
    private readonly config: ConfigService<Settings, true>,
    private readonly database: Database,
    private readonly mailer: Mailer,
    private readonly tokens: TokensService,
  ) {}

  async begin({
    email,
    password,
    locale,
  }: SignUpRequest): Promise<{ signupId: string }> {
    const code = String(randomInt(10 ** CODE_LIMITS.digits)).padStart(
      CODE_LIMITS.digits,
      '0',
    );
    const pending = {
      id: randomUUID(),
      email,
      locale,
      passwordHash: await hashPassword(password),
      codeHash: this.hashCode(email, code),
      tries: 0,
      expiresAt: toInstant(
        Date.now() + CODE_LIMITS.lifetimeMinutes * MINUTE_MS,
      ),
    };
    await this.database.orm
      .insert(pendingSignUps)
      .values(pending)
      .onConflictDoUpdate({ target: pendingSignUps.email, set: pending });
    await this.mailer.send(email, signUpLetter(locale, code));
    return { signupId: pending.id };
  }

  async verify({ email, code, signupId }: VerifyRequest): Promise<Grant> {
    const now = toInstant(Date.now());
    const ofAddress = eq(pendingSignUps.email, email);

    // A wrong code returns rather than throws, so that its try is committed.
    const grant = await this.database.orm.transaction(async (tx) => {
      const [pending] = await tx
        .update(pendingSignUps)
        .set({ tries: sql`${pendingSignUps.tries} + 1` })
        .where(
          and(
            ofAddress,
            gt(pendingSignUps.expiresAt, now),
            lt(pendingSignUps.tries, CODE_LIMITS.tries),
          ),
        )
        .returning();
      if (pending?.codeHash !== this.hashCode(email, code)) return null;
      if (signupId && signupId !== pending.id) return null;

      await tx.delete(pendingSignUps).where(ofAddress);
      const { passwordHash, locale } = pending;
      const [user] = await tx
        .insert(users)
        .values({
          email,
          passwordHash,
          locale,
          createdAt: now,
          updatedAt: now,
          syncedAt: now,
          lastSyncedAt: now,
        })
        .onConflictDoNothing()
        .returning();
      return user ? this.tokens.grant(tx, user.id) : null;
    });
    if (!grant) throw new Refusal('invalid_code');
    return grant;
  }

  private hashCode(email: string, code: string): string {
    return createHmac('sha256', this.config.get<string>('JWT_SECRET'))
      .update(`code ${email} ${code}`)
      .digest('hex');
  }
}
