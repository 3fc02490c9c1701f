import type { SessionCalls } from '../api/Backend';
import type { Services } from '../services/Services';
import type { Outbox } from './store/Outbox';
import type { PhotoStore } from './store/PhotoStore';
import type { RecordStore } from './store/RecordStore';
import type { Replica } from './store/Replica';
import type { Emitter } from './support/Emitter';
import type { WriteGuard } from './support/WriteGuard';
import type { ServerClock } from './sync/ServerClock';
import type { ReadModel } from './view/ReadModel';

/** The dependencies shared by one user's editors and sync workers. */
export type StoreContext = {
  userId: string;
  services: Services;
  calls: SessionCalls;
  writeGuard: WriteGuard;
  records: RecordStore;
  clock: ServerClock;
  replica: Replica;
  outbox: Outbox;
  photoStore: PhotoStore;
  view: ReadModel;
  /** Emits after any change that a screen may need to render. */
  changed: Emitter;
};
