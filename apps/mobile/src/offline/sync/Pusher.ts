import type { RowCalls } from '../../api/Backend';
import { BackendError, type FailureCode } from '../../api/BackendError';
import type { StoreContext } from '../StoreContext';
import { isPhotoEntry, type Entry } from '../store/Outbox';
import type { TypedRow } from '../store/rows';

const MAX_SERVER_FAILURES = 5;

async function putRow(
  calls: RowCalls,
  { type, row }: TypedRow,
): Promise<TypedRow> {
  switch (type) {
    case 'client':
      return { type, row: await calls.putClient(row) };
    case 'booking':
      return { type, row: await calls.putBooking(row) };
    case 'photo':
      if (!row.fileId) throw new BackendError('file_missing');
      return {
        type,
        row: await calls.putPhoto({ ...row, fileId: row.fileId }),
      };
    case 'profile':
      return { type, row: await calls.putProfile(row) };
  }
}

/** Sends the outbox in order, and classifies failures. */
export class Pusher {
  private readonly failureCounts = new WeakMap<Entry, number>();

  constructor(private readonly context: StoreContext) {}

  /** Rejects at the first entry that must be retried later. */
  async pushAll(): Promise<void> {
    for (
      let entry = this.findNextEntry();
      entry;
      entry = this.findNextEntry()
    ) {
      try {
        await this.pushEntry(entry);
      } catch (error) {
        if (!(error instanceof BackendError)) throw error;
        await this.handleFailure(entry, error);
      }
    }
  }

  private findNextEntry(): Entry | undefined {
    return this.context.outbox
      .listSendable()
      .find((entry) => !isPhotoEntry(entry) || entry.row.fileId);
  }

  private async pushEntry(entry: Entry): Promise<void> {
    const { calls, replica, outbox, photoStore } = this.context;
    if (entry.op === 'put') {
      await replica.applyChanges([await putRow(calls, entry)]);
    } else {
      await calls.deleteRow(entry, entry.at);
      await replica.applyChanges([], [entry]);
    }

    const replacedPhotos = (entry.replacedPhotoIds ?? [])
      .flatMap((id) => outbox.listPendingForRow(id))
      .filter(isPhotoEntry);
    for (const photo of replacedPhotos) {
      await outbox.removeEntry(photo);
      await photoStore.deletePending(photo.id);
    }
    await outbox.removeEntry(entry);
    if (isPhotoEntry(entry)) await photoStore.movePendingToCache(entry.id);
  }

  private async handleFailure(
    entry: Entry,
    error: BackendError,
  ): Promise<void> {
    if (error.code === 'file_missing' && isPhotoEntry(entry)) {
      await this.context.outbox.updateEntry(entry, {
        row: { ...entry.row, fileId: null },
      });
    } else if (
      error.isPayloadRejected ||
      (await this.recordServerFailure(entry, error))
    ) {
      await this.markFailed(entry, error.code);
    } else {
      throw error;
    }
  }

  /** Counts failures only while `/health` responds, so that one bad entry cannot block the queue. */
  private async recordServerFailure(
    entry: Entry,
    error: BackendError,
  ): Promise<boolean> {
    const isServerFailure = error.status >= 500 || error.code === 'unmarked';
    if (!isServerFailure || !(await this.context.services.backend.isHealthy()))
      return false;
    const failureCount = (this.failureCounts.get(entry) ?? 0) + 1;
    this.failureCounts.set(entry, failureCount);
    return failureCount >= MAX_SERVER_FAILURES;
  }

  private async markFailed(entry: Entry, failure: FailureCode): Promise<void> {
    const { replica, outbox } = this.context;
    if (entry.op === 'put' && entry.type === 'booking') {
      // If reassigning a booking failed, a pending delete of its old client would cascade to it.
      const { clientId } = replica.getRow('booking', entry.id) ?? entry.row;
      const clientDelete = outbox
        .listPendingForRow(clientId)
        .find(({ op }) => op === 'delete');
      if (clientDelete && clientId !== entry.row.clientId)
        await outbox.updateEntry(clientDelete, { failure: 'changed_since' });
    }
    await outbox.updateEntry(entry, { failure });
  }
}
