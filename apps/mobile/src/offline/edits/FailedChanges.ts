import type { StoreContext } from '../StoreContext';
import { isPhotoEntry, type Entry } from '../store/Outbox';

/** The "Couldn't sync" list. An entry keeps its row and photo file until it is dismissed. */
export class FailedChanges {
  constructor(private readonly context: StoreContext) {}

  listEntries(): Entry[] {
    return this.context.outbox.listFailed();
  }

  async retryEntry(entry: Entry): Promise<void> {
    const { outbox, view, clock } = this.context;
    const cleared = { failure: undefined, uploadFailureCount: 0 };
    if (isPhotoEntry(entry) && entry.failure === 'superseded') {
      // Retrying selects this photo over the other device's, so it gets a newer `updatedAt`.
      const updatedAt = clock.getNextTimestamp(
        view.listPhotos(entry.row.bookingId, entry.row.kind),
      );
      await outbox.updateEntry(entry, {
        ...cleared,
        row: { ...entry.row, updatedAt },
      });
    } else {
      await outbox.updateEntry(entry, cleared);
    }
  }

  async dismissEntry(entry: Entry): Promise<void> {
    await this.context.outbox.removeEntry(entry);
    if (isPhotoEntry(entry))
      await this.context.photoStore.deletePending(entry.id);
  }
}
