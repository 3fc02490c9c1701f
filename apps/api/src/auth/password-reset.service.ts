import { Injectable } from '@nestjs/common';
import type { Grant, ResetRequest } from '@tsuyanote/shared';
import { eq } from 'drizzle-orm';

import { signIns, users } from '../database/account.tables.ts';
import { Database } from '../database/database.ts';
import { NO_ACCOUNT_MESSAGE } from '../mail/templates.ts';
import { CodesService } from './codes.service.ts';
import { findUserByEmail } from './find-user.ts';
import { hashPassword } from './passwords.ts';
import { RateLimitsService } from './rate-limits.service.ts';
import { TokensService } from './tokens.service.ts';

@Injectable()
export class PasswordResetService {
  constructor(
    private readonly codes: CodesService,
    private readonly database: Database,
    private readonly rateLimits: RateLimitsService,
    private readonly tokens: TokensService,
  ) {}

  async requestReset(email: string): Promise<void> {
    const key = { email, purpose: 'reset' } as const;
    const user = await findUserByEmail(this.database.orm, email);
    if (user)
      await this.codes.issueCode({ ...key, locale: user.locale, signUp: null });
    else await this.codes.sendMessage(key, NO_ACCOUNT_MESSAGE);
  }

  /** Also revokes every existing token and clears the sign-in limits. */
  confirmReset({ email, code, password }: ResetRequest): Promise<Grant> {
    return this.codes.redeemCode(
      { email, purpose: 'reset' },
      code,
      async (tx) => {
        const passwordHash = await hashPassword(password);
        const [user] = await tx
          .update(users)
          .set({ passwordHash })
          .where(eq(users.email, email))
          .returning();
        if (!user) return null;
        await tx.delete(signIns).where(eq(signIns.userId, user.id));
        await this.rateLimits.deleteCounters(tx, email, 'signIn');
        return this.tokens.grant(tx, user.id);
      },
    );
  }
}
