import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import {
  toInstant,
  type Grant,
  type SignUpRequest,
  type VerifyRequest,
} from '@tsuyanote/shared';

import { users } from '../database/account.tables.ts';
import { Database } from '../database/database.ts';
import {
  ACCOUNT_EXISTS_MESSAGES,
  NO_ACCOUNT_MESSAGE,
} from '../mail/templates.ts';
import { CodesService } from './codes.service.ts';
import { findUserByEmail } from './find-user.ts';
import { hashPassword } from './passwords.ts';
import { TokensService } from './tokens.service.ts';

/** Every branch sends one message, so that responses do not reveal whether an account exists. */
@Injectable()
export class SignUpService {
  constructor(
    private readonly codes: CodesService,
    private readonly database: Database,
    private readonly tokens: TokensService,
  ) {}

  async startSignUp({
    email,
    password,
    locale,
  }: SignUpRequest): Promise<{ signupId: string }> {
    const key = { email, purpose: 'signup' } as const;
    const signUp = {
      id: randomUUID(),
      passwordHash: await hashPassword(password),
    };
    const user = await findUserByEmail(this.database.orm, email);

    if (user)
      await this.codes.sendMessage(key, ACCOUNT_EXISTS_MESSAGES[user.locale]);
    else await this.codes.issueCode({ ...key, locale, signUp });
    return { signupId: signUp.id };
  }

  async resendCode(email: string): Promise<void> {
    const key = { email, purpose: 'signup' } as const;
    const user = await findUserByEmail(this.database.orm, email);
    const pending = await this.codes.findCode(key);

    if (user)
      await this.codes.sendMessage(key, ACCOUNT_EXISTS_MESSAGES[user.locale]);
    else if (pending) await this.codes.issueCode(pending);
    else await this.codes.sendMessage(key, NO_ACCOUNT_MESSAGE);
  }

  verifySignUp({ email, code, signupId }: VerifyRequest): Promise<Grant> {
    return this.codes.redeemCode(
      { email, purpose: 'signup' },
      code,
      async (tx, { locale, signUp }) => {
        if (!signUp || (signupId && signupId !== signUp.id)) return null;
        const now = toInstant(Date.now());
        const [user] = await tx
          .insert(users)
          .values({
            email,
            passwordHash: signUp.passwordHash,
            locale,
            createdAt: now,
            updatedAt: now,
            syncedAt: now,
            lastSyncedAt: now,
          })
          .onConflictDoNothing()
          .returning();
        return user ? this.tokens.grant(tx, user.id) : null;
      },
    );
  }
}
