import { Injectable } from '@nestjs/common';
import type { Grant, SignInRequest } from '@tsuyanote/shared';
import { eq } from 'drizzle-orm';

import { users } from '../database/account.tables.ts';
import { Database } from '../database/database.ts';
import { Refusal } from '../http/refusal.ts';
import { passwordMatches } from './passwords.ts';
import { TokensService } from './tokens.service.ts';

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly tokens: TokensService,
  ) {}

  async signIn({ email, password }: SignInRequest): Promise<Grant> {
    const { orm } = this.database;
    const [user] = await orm.select().from(users).where(eq(users.email, email));
    if (!(await passwordMatches(password, user?.passwordHash)))
      throw new Refusal('wrong_password');
    return this.tokens.grant(orm, user.id);
  }
}
