import type { SessionCalls } from '../api/Backend';
import type { Services } from '../services/Services';
import { AccountDeletion } from './AccountDeletion';
import { PhotoEditor } from './edits/PhotoEditor';
import { FailedChanges } from './edits/FailedChanges';
import { RowEditor } from './edits/RowEditor';
import type { StoreContext } from './StoreContext';
import { getUserKeys } from './store/keys';
import { Outbox } from './store/Outbox';
import { PhotoStore } from './store/PhotoStore';
import { RecordStore } from './store/RecordStore';
import { Replica } from './store/Replica';
import { Emitter } from './support/Emitter';
import { WriteGuard } from './support/WriteGuard';
import { ServerClock } from './sync/ServerClock';
import { SyncLoop } from './sync/SyncLoop';
import { Uploader } from './sync/Uploader';
import { ReadModel } from './view/ReadModel';

/** One user's local data. Every screen reads and writes through it. */
export type LocalStore = Pick<
  StoreContext,
  'userId' | 'view' | 'photoStore' | 'changed'
> & {
  queued: Emitter;
  rows: RowEditor;
  photos: PhotoEditor;
  failedChanges: FailedChanges;
  sync: SyncLoop;
  uploader: Uploader;
  deletion: AccountDeletion;
  /** Uploads, pushes and pulls once. Never rejects. */
  syncNow(): Promise<void>;
  /** No storage write happens after this resolves. */
  close(): Promise<void>;
};

export async function openLocalStore(
  services: Services,
  userId: string,
  calls: SessionCalls,
): Promise<LocalStore> {
  const writeGuard = new WriteGuard();
  const keys = getUserKeys(userId);
  const records = new RecordStore(services.storage, writeGuard);
  const changed = new Emitter();

  const clock = new ServerClock(services, records, keys.clock);
  const replica = new Replica(records, keys);
  const outbox = new Outbox(records, keys.outbox);
  const photoStore = new PhotoStore(services, userId, calls, writeGuard);
  const view = new ReadModel(replica, outbox);
  const deletion = new AccountDeletion(calls, records, keys.deletion, () =>
    changed.emit(),
  );

  for (const source of [replica, outbox]) {
    source.changed.subscribe((refs) => {
      view.refreshRows(refs);
      changed.emit();
    });
  }
  await Promise.all([
    clock.loadOffset(),
    replica.loadRows(),
    outbox.loadEntries(),
    deletion.loadProgress(),
  ]);

  const context = {
    userId,
    services,
    calls,
    writeGuard,
    records,
    clock,
    replica,
    outbox,
    photoStore,
    view,
    changed,
  };
  const sync = new SyncLoop(context);
  const uploader = new Uploader(context);
  return {
    userId,
    view,
    photoStore,
    changed,
    sync,
    deletion,
    rows: new RowEditor(context),
    photos: new PhotoEditor(context),
    failedChanges: new FailedChanges(context),
    uploader,
    queued: outbox.queued,
    syncNow: () => uploader.run().then(sync.run),
    close: () => writeGuard.close(),
  };
}
