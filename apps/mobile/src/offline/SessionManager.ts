import type { Grant } from '@tsuyanote/shared';

import type { SessionCalls } from '../api/Backend';
import { interceptUnauthorized } from '../api/interceptUnauthorized';
import type { Services } from '../services/Services';
import { openLocalStore, type LocalStore } from './openLocalStore';
import { ACCOUNT_KEY, parseOutboxOwner } from './store/keys';
import { RecordStore } from './store/RecordStore';
import { wipeUser, type WipeScope } from './store/wipe';
import { Emitter } from './support/Emitter';
import { createMutex } from './support/concurrency';

/** `pendingWipe` is written before a wipe, so that an interrupted wipe resumes on the next launch. */
type StoredAccount = { userId: string; email: string; pendingWipe?: WipeScope };

export type Session = { email: string; store: LocalStore; calls: SessionCalls };

export type AccountState = {
  session: Session | null;
  /** The number of outbox entries retained for users who were signed out by a 401. */
  unsentCount: number;
};

/** Owns the current session, and wipes local data when it ends. */
export class SessionManager {
  readonly changed = new Emitter();
  state: AccountState = { session: null, unsentCount: 0 };

  private readonly records: RecordStore;
  private readonly runExclusive = createMutex();

  constructor(private readonly services: Services) {
    this.records = new RecordStore(services.storage);
  }

  /** Restores the stored session, without network access. */
  restoreSession(): Promise<void> {
    return this.runExclusive(async () => {
      const account = await this.records.readRecord<StoredAccount>(ACCOUNT_KEY);
      const token = await this.services.tokens.read();
      if (account && token && !account.pendingWipe)
        return this.openSession(account, token);
      await this.clearSession();
    });
  }

  startSession({ token, userId }: Grant, email: string): Promise<void> {
    return this.runExclusive(async () => {
      await this.clearSession();
      await this.services.tokens.write(token);
      await this.records.writeRecord(ACCOUNT_KEY, {
        userId,
        email,
      } satisfies StoredAccount);
      await this.openSession({ userId, email }, token);
    });
  }

  /** Wipes all of the user's local data, including the outbox. Callers must confirm first. */
  async signOut({ calls }: Session): Promise<void> {
    await this.endSession(calls, 'all');
    // If the request fails, the token is already deleted locally and expires on the server.
    await calls.signOut().catch(() => undefined);
  }

  async deleteAccount({ store, calls }: Session): Promise<void> {
    await store.deletion.runRemainingSteps();
    await this.endSession(calls, 'all');
  }

  discardUnsent(): Promise<void> {
    return this.runExclusive(async () => {
      if (this.state.session) return;
      for (const userId of new Set(await this.listOutboxOwners()))
        await wipeUser(this.services, userId, 'all');
      this.setState({ session: null, unsentCount: 0 });
    });
  }

  private async openSession(
    { userId, email }: StoredAccount,
    token: string,
  ): Promise<void> {
    const calls = interceptUnauthorized(
      this.services.backend.withToken(token),
      ({ code }) => {
        // If storage fails here, the next 401 retries.
        this.endSession(
          calls,
          code === 'account_deleted' ? 'all' : 'replica',
        ).catch(() => undefined);
      },
    );
    const store = await openLocalStore(this.services, userId, calls);
    this.setState({ session: { email, store, calls }, unsentCount: 0 });
  }

  /** `calls` identifies the session, so that a late 401 cannot end a newer one. */
  private endSession(
    calls: SessionCalls,
    pendingWipe: WipeScope,
  ): Promise<void> {
    return this.runExclusive(async () => {
      const { session } = this.state;
      if (session?.calls !== calls) return;
      const account: StoredAccount = {
        userId: session.store.userId,
        email: session.email,
        pendingWipe,
      };
      await this.records.writeRecord(ACCOUNT_KEY, account);
      await this.clearSession();
    });
  }

  /** Clears the token even without a stored account, because iOS keeps it across a reinstall. */
  private async clearSession(): Promise<void> {
    await this.state.session?.store.close();
    await this.services.tokens.clear();
    const account = await this.records.readRecord<StoredAccount>(ACCOUNT_KEY);
    if (account) {
      if (!account.pendingWipe)
        await this.records.writeRecord(ACCOUNT_KEY, {
          ...account,
          pendingWipe: 'replica',
        });
      await wipeUser(
        this.services,
        account.userId,
        account.pendingWipe ?? 'replica',
      );
      await this.records.removeRecords([ACCOUNT_KEY]);
    }
    this.setState({
      session: null,
      unsentCount: (await this.listOutboxOwners()).length,
    });
  }

  /** Returns one user id per outbox entry. */
  private async listOutboxOwners(): Promise<string[]> {
    return (await this.services.storage.keys()).flatMap(
      (key) => parseOutboxOwner(key) ?? [],
    );
  }

  private setState(state: AccountState): void {
    this.state = state;
    this.changed.emit();
  }
}
