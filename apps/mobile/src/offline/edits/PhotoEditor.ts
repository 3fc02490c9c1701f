import type { PhotoKind } from '@tsuyanote/shared';

import type { StoreContext } from '../StoreContext';
import { getUserKeys } from '../store/keys';
import { createMutex } from '../support/concurrency';

export type PhotoSlot = { bookingId: string; kind: PhotoKind };
export type Jpeg = { uri: string; width: number; height: number };

export class PhotoEditor {
  private readonly runExclusive = createMutex();

  constructor(private readonly context: StoreContext) {}

  attachPhoto(
    { bookingId, kind }: PhotoSlot,
    { uri, width, height }: Jpeg,
  ): Promise<void> {
    const {
      userId: ownerId,
      services,
      view,
      clock,
      photoStore,
      outbox,
    } = this.context;
    return this.runExclusive(async () => {
      const id = services.generateId();
      const older = view.listPhotos(bookingId, kind);
      const at = clock.getNextTimestamp(older);
      await photoStore.savePending(id, uri);
      try {
        await outbox.addEntry({
          op: 'put',
          type: 'photo',
          id,
          row: {
            id,
            ownerId,
            bookingId,
            kind,
            fileId: null,
            width,
            height,
            takenAt: at,
            updatedAt: at,
          },
          clientName: this.getClientName(bookingId),
          replacedPhotoIds: older.map((photo) => photo.id),
        });
      } catch (error) {
        await photoStore.deletePending(id);
        throw error;
      }
    });
  }

  /** Deletes every photo in the slot, so that a replaced photo does not reappear. */
  clearSlot({ bookingId, kind }: PhotoSlot): Promise<void> {
    const { view, clock, outbox } = this.context;
    return this.runExclusive(async () => {
      // Oldest first, so that the newest photo stays visible after a crash mid-loop.
      const photos = view
        .listPhotos(bookingId, kind)
        .sort((a, b) => (a.updatedAt < b.updatedAt ? -1 : 1));
      const at = clock.getNextTimestamp(photos);
      const clientName = this.getClientName(bookingId);
      for (const { id } of photos) {
        await outbox.addEntry({
          op: 'delete',
          type: 'photo',
          id,
          at,
          clientName,
          replacedPhotoIds: [id],
        });
      }
    });
  }

  async retryUpload(photoId: string): Promise<void> {
    const { outbox } = this.context;
    for (const entry of outbox.listPendingForRow(photoId))
      await outbox.updateEntry(entry, { uploadFailureCount: 0 });
  }

  /** Android may kill the app while the picker is open, and deliver the result on the next launch. */
  savePickerSlot(slot: PhotoSlot): Promise<void> {
    return this.context.records.writeRecord(
      getUserKeys(this.context.userId).picking,
      slot,
    );
  }

  loadPickerSlot(): Promise<PhotoSlot | undefined> {
    return this.context.records.readRecord(
      getUserKeys(this.context.userId).picking,
    );
  }

  private getClientName(bookingId: string): string | undefined {
    const booking = this.context.view.getBooking(bookingId);
    return booking && this.context.view.getClient(booking.clientId)?.name;
  }
}
