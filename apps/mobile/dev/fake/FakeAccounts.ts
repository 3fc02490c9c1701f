import {
  addressSchema,
  CODE_LIMITS,
  resetSchema,
  signInSchema,
  signUpSchema,
  toInstant,
  verifySchema,
  type Grant,
  type SignUpRequest,
} from '@tsuyanote/shared';

import { BackendError } from '../../src/api/BackendError';
import type { Services } from '../../src/services/Services';
import { FakeSalon } from './FakeSalon';
import { parseRequest } from './parseRequest';

type Account = { password: string; salon: FakeSalon };
type Purpose = 'signup' | 'reset';

export type FakeEnvironment = Pick<Services, 'generateId' | 'now'> & {
  deliverCode: (email: string, code: string) => void;
};

/** In-memory accounts, without code expiry or rate limits. */
export class FakeAccounts {
  private readonly accounts = new Map<string, Account>();
  private readonly pending = new Map<
    string,
    SignUpRequest & { signupId: string }
  >();
  private readonly codes = new Map<string, string>();
  private readonly tokens = new Map<string, Account>();

  constructor(private readonly environment: FakeEnvironment) {}

  createAccount({ email, password, locale }: SignUpRequest): Grant {
    const now = toInstant(this.environment.now());
    const profile = {
      id: this.environment.generateId(),
      email,
      locale,
      calendarView: 'day',
      createdAt: now,
      updatedAt: now,
    } as const;
    const account = {
      password,
      salon: new FakeSalon(profile, this.environment.now),
    };
    this.accounts.set(email, account);
    return this.issueToken(account);
  }

  signUp(body: unknown): { signupId: string } {
    const request = parseRequest(signUpSchema, body);
    const signupId = this.environment.generateId();
    if (!this.accounts.has(request.email))
      this.pending.set(request.email, { ...request, signupId });
    this.resendCode(request);
    return { signupId };
  }

  resendCode(body: unknown): void {
    const { email } = parseRequest(addressSchema, body);
    if (this.pending.has(email)) this.sendCode('signup', email);
  }

  verify(body: unknown): Grant {
    const { email, code, signupId } = parseRequest(verifySchema, body);
    const pending = this.pending.get(email);
    if (!pending || (signupId ?? pending.signupId) !== pending.signupId)
      throw new BackendError('invalid_code');
    this.consumeCode('signup', email, code);
    this.pending.delete(email);
    return this.createAccount(pending);
  }

  signIn(body: unknown): Grant {
    const { email, password } = parseRequest(signInSchema, body);
    const account = this.accounts.get(email);
    if (account?.password !== password)
      throw new BackendError('wrong_password');
    return this.issueToken(account);
  }

  requestReset(body: unknown): void {
    const { email } = parseRequest(addressSchema, body);
    if (this.accounts.has(email)) this.sendCode('reset', email);
  }

  confirmReset(body: unknown): Grant {
    const { email, code, password } = parseRequest(resetSchema, body);
    const account = this.accounts.get(email);
    if (!account) throw new BackendError('invalid_code');
    this.consumeCode('reset', email, code);
    account.password = password;
    for (const [token, owner] of this.tokens)
      if (owner === account) this.revokeToken(token);
    return this.issueToken(account);
  }

  getSalon(token: string): FakeSalon {
    const account = this.tokens.get(token);
    if (!account) throw new BackendError('unauthorized');
    if (this.accounts.get(account.salon.profile.email) !== account)
      throw new BackendError('account_deleted');
    return account.salon;
  }

  revokeToken(token: string): void {
    this.tokens.delete(token);
  }

  deleteAccount({ profile }: FakeSalon): void {
    this.accounts.delete(profile.email);
  }

  private issueToken(account: Account): Grant {
    const token = `tsuyanote-stand-in-${this.environment.generateId()}`;
    this.tokens.set(token, account);
    return { token, userId: account.salon.profile.id };
  }

  private sendCode(purpose: Purpose, email: string): void {
    const code = Math.random().toFixed(CODE_LIMITS.digits).slice(2);
    this.codes.set(`${purpose} ${email}`, code);
    this.environment.deliverCode(email, code);
  }

  private consumeCode(purpose: Purpose, email: string, code: string): void {
    if (this.codes.get(`${purpose} ${email}`) !== code)
      throw new BackendError('invalid_code');
    this.codes.delete(`${purpose} ${email}`);
  }
}
