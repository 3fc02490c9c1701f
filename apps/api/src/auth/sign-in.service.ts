import { Injectable } from '@nestjs/common';
import type { Grant, SignInRequest } from '@tsuyanote/shared';
import { eq } from 'drizzle-orm';

import { users } from '../database/account.tables.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { findUserByEmail } from './find-user.ts';
import { passwordMatches } from './passwords.ts';
import { RateLimitsService } from './rate-limits.service.ts';
import { TokensService } from './tokens.service.ts';

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly rateLimits: RateLimitsService,
    private readonly tokens: TokensService,
  ) {}

  async signIn({ email, password }: SignInRequest, ip: string): Promise<Grant> {
    // Counted before the check and refunded on success, so that parallel guesses cannot exceed the limit.
    const refundPoints = await this.rateLimits.consumePoints({
      signInPerIp: [email, ip],
      signInPerEmail: [email],
    });
    const user = await findUserByEmail(this.database.orm, email);
    const isMatch = await passwordMatches(password, user?.passwordHash);
    if (!user || !isMatch) throw new ApiError('wrong_password');
    await refundPoints();

    return this.database.runTransaction(async (tx) => {
      // A reset or deletion may have committed during the bcrypt comparison.
      const [current] = await tx
        .select()
        .from(users)
        .where(eq(users.id, user.id))
        .for('share');
      if (current?.passwordHash !== user.passwordHash)
        throw new ApiError('wrong_password');
      return this.tokens.grant(tx, user.id);
    });
  }
}
