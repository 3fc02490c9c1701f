import { BackendError } from '../../api/BackendError';
import type { StoreContext } from '../StoreContext';
import { isPhotoEntry, type PhotoEntry } from '../store/Outbox';
import { coalesceCalls } from '../support/concurrency';
import { hasExhaustedRetries, UPLOAD_RETRY_DELAYS_MS } from './uploadRetries';

const STALLED_RECHECK_MS = 30_000;

/** Uploads pending photo files independently of `SyncLoop`, so that they never block other entries. */
export class Uploader {
  private readonly retryAt = new Map<string, number>();
  private isStalled = false;

  constructor(private readonly context: StoreContext) {}

  /** Uploads every photo that is due. Never rejects. */
  readonly run = coalesceCalls(async () => {
    try {
      for (let entry = this.findNextDue(); entry; entry = this.findNextDue())
        await this.uploadPhoto(entry);
      this.isStalled = false;
    } catch {
      // A server, account or storage failure, which `SyncLoop` reports.
      this.isStalled = true;
    }
  });

  /** Returns null if there is nothing to upload. */
  getNextRunDelayMs(): number | null {
    const delays = this.listUploadable().map((entry) =>
      this.getRetryDelayMs(entry),
    );
    if (delays.length === 0) return null;
    return this.isStalled
      ? STALLED_RECHECK_MS
      : Math.max(1, Math.min(...delays));
  }

  private listUploadable(): PhotoEntry[] {
    if (this.context.writeGuard.isClosed) return [];
    return this.context.outbox
      .listSendable()
      .filter(isPhotoEntry)
      .filter((entry) => !entry.row.fileId && !hasExhaustedRetries(entry));
  }

  private findNextDue(): PhotoEntry | undefined {
    return this.listUploadable().find(
      (entry) => this.getRetryDelayMs(entry) <= 0,
    );
  }

  private getRetryDelayMs({ id }: PhotoEntry): number {
    return (this.retryAt.get(id) ?? 0) - this.context.services.now();
  }

  private async uploadPhoto(entry: PhotoEntry): Promise<void> {
    const { photoStore, calls, outbox } = this.context;
    try {
      const uri = await photoStore.findUri('pending', entry.id);
      if (!uri) throw new BackendError('invalid_image');
      const { fileId } = await calls.uploadMedia(uri);
      const isStillQueued = await outbox.updateEntry(entry, {
        row: { ...entry.row, fileId },
      });
      if (!isStillQueued) await calls.deleteMedia(fileId);
    } catch (error) {
      if (!(error instanceof BackendError)) throw error;
      if (error.isPayloadRejected)
        await outbox.updateEntry(entry, { failure: error.code });
      else await this.countFailure(entry, error);
    }
  }

  private async countFailure(
    entry: PhotoEntry,
    error: BackendError,
  ): Promise<void> {
    const { services, outbox } = this.context;
    if (!error.isTransient || !(await services.backend.isHealthy()))
      throw error;
    const { uploadFailureCount = 0 } = entry;
    this.retryAt.set(
      entry.id,
      services.now() + (UPLOAD_RETRY_DELAYS_MS[uploadFailureCount] ?? 0),
    );
    await outbox.updateEntry(entry, {
      uploadFailureCount: uploadFailureCount + 1,
    });
  }
}
