import { BackendError } from '../../api/BackendError';
import type { StoreContext } from '../StoreContext';
import { coalesceCalls } from '../support/concurrency';
import { Pusher } from './Pusher';

const IDLE_INTERVAL_MS = 30_000;
const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 120_000;

export type SyncErrorKind = 'connection' | 'storage' | 'account_deleting';

export type SyncStatus = {
  errorKind: SyncErrorKind | null;
  pendingCount: number;
  failedCount: number;
  /** Rows received so far, or null once the first sync is done. */
  firstSyncRowCount: number | null;
};

function classifyError(error: unknown): SyncErrorKind {
  if (!(error instanceof BackendError)) return 'storage';
  return error.code === 'account_deleting' ? error.code : 'connection';
}

/** Runs one push-then-pull cycle at a time. The caller schedules it using `getNextRunDelayMs`. */
export class SyncLoop {
  private readonly pusher: Pusher;
  private errorKind: SyncErrorKind | null = null;
  private failureCount = 0;
  private notBefore = 0;

  constructor(private readonly context: StoreContext) {
    this.pusher = new Pusher(context);
  }

  /** Never rejects; `getStatus` reports the outcome. */
  readonly run = coalesceCalls(async () => {
    const { writeGuard, services, changed } = this.context;
    if (writeGuard.isClosed || services.now() < this.notBefore) return;

    const pushError = await this.runPhase(() => this.pusher.pushAll());
    const pullError = await this.runPhase(() => this.pullAll());
    this.errorKind = pushError ?? pullError;
    this.failureCount = this.errorKind ? this.failureCount + 1 : 0;
    changed.emit();
  });

  getStatus(): SyncStatus {
    const { outbox, replica } = this.context;
    return {
      errorKind: this.errorKind,
      pendingCount: outbox.listPending().length,
      failedCount: outbox.listFailed().length,
      firstSyncRowCount: replica.progress.firstSyncDone ? null : replica.size,
    };
  }

  getNextRunDelayMs(): number {
    if (this.failureCount === 0) return IDLE_INTERVAL_MS;
    const backoffMs = Math.min(
      INITIAL_BACKOFF_MS * 2 ** (this.failureCount - 1),
      MAX_BACKOFF_MS,
    );
    return Math.max(backoffMs, this.notBefore - this.context.services.now());
  }

  private async runPhase(
    task: () => Promise<void>,
  ): Promise<SyncErrorKind | null> {
    try {
      await task();
      return null;
    } catch (error) {
      if (error instanceof BackendError && error.retryAfterMs > 0) {
        this.notBefore = this.context.services.now() + error.retryAfterMs;
      }
      return classifyError(error);
    }
  }

  private async pullAll(): Promise<void> {
    const { calls, replica, photoStore, clock } = this.context;
    for (let hasMore = true; hasMore;) {
      const page = await calls.pull(replica.progress.cursor);
      // During the first sync there are no cached files to remove.
      for (const { type, id } of replica.progress.firstSyncDone
        ? page.deleted
        : []) {
        if (type === 'photo') await photoStore.deleteCached(id);
      }
      await replica.applyPage(page);
      hasMore = page.hasMore;
    }
    await clock.saveOffset();
  }
}
