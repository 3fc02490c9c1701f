import type { SyncPage } from '@tsuyanote/shared';

import { Emitter } from '../support/Emitter';
import type { UserKeys } from './keys';
import type { RecordStore } from './RecordStore';
import type { LocalRef, LocalRows, LocalType, TypedRow } from './rows';

// The largest row is about 13 KB of JSON, so a chunk stays far below Android's 2 MB value limit.
const ROWS_PER_CHUNK = 50;

type Chunk = { index: number; items: TypedRow[] };
type RowLocation = { item: TypedRow; chunk: Chunk };
type Progress = { cursor: string | null; firstSyncDone: boolean };

/** A local replica of the server's rows, stored in chunks so that a change rewrites one chunk. */
export class Replica {
  readonly changed = new Emitter<readonly LocalRef[]>();
  progress: Progress = { cursor: null, firstSyncDone: false };

  private readonly locations: Record<LocalType, Map<string, RowLocation>> = {
    client: new Map(),
    booking: new Map(),
    photo: new Map(),
    profile: new Map(),
  };
  private lastChunk: Chunk = { index: 0, items: [] };
  private readonly dirtyChunks = new Set<Chunk>();

  constructor(
    private readonly records: RecordStore,
    private readonly keys: UserKeys,
  ) {}

  async loadRows(): Promise<void> {
    this.progress =
      (await this.records.readRecord<Progress>(this.keys.progress)) ??
      this.progress;
    for (const chunk of await this.records.readByPrefix<Chunk>(
      this.keys.chunks,
    )) {
      if (chunk.index >= this.lastChunk.index) this.lastChunk = chunk;
      for (const item of chunk.items)
        this.locations[item.type].set(item.row.id, { item, chunk });
      this.changed.emit(chunk.items.map(toRef));
    }
  }

  get size(): number {
    return (
      this.locations.client.size +
      this.locations.booking.size +
      this.locations.photo.size
    );
  }

  getRow<Type extends LocalType>(
    type: Type,
    id: string,
  ): LocalRows[Type] | undefined {
    return this.locations[type].get(id)?.item.row as
      LocalRows[Type] | undefined;
  }

  async applyChanges(
    items: readonly TypedRow[],
    deleted: readonly LocalRef[] = [],
  ): Promise<void> {
    for (const item of items) this.upsertRow(item);
    for (const ref of deleted) this.deleteRow(ref);
    const refs = [...items.map(toRef), ...deleted];
    if (refs.length > 0) this.changed.emit(refs);

    // A chunk stays dirty if its write fails, so the cursor is never persisted ahead of it.
    await Promise.all(
      [...this.dirtyChunks].map((chunk) =>
        this.records.writeRecord(this.keys.chunks + chunk.index, chunk),
      ),
    );
    this.dirtyChunks.clear();
  }

  async applyPage(page: SyncPage): Promise<void> {
    const items: TypedRow[] = [
      ...page.clients.map((row) => ({ type: 'client' as const, row })),
      ...page.bookings.map((row) => ({ type: 'booking' as const, row })),
      ...page.photos.map((row) => ({ type: 'photo' as const, row })),
    ];
    if (page.profile) items.push({ type: 'profile', row: page.profile });
    await this.applyChanges(items, page.deleted);

    const progress = {
      cursor: page.next,
      firstSyncDone: this.progress.firstSyncDone || !page.hasMore,
    };
    if (this.progress.firstSyncDone && this.progress.cursor === page.next)
      return;
    await this.records.writeRecord(this.keys.progress, progress);
    this.progress = progress;
  }

  private upsertRow(item: TypedRow): void {
    const old = this.locations[item.type].get(item.row.id);
    const chunk = old?.chunk ?? this.getWritableChunk();
    chunk.items[old ? chunk.items.indexOf(old.item) : chunk.items.length] =
      item;
    this.locations[item.type].set(item.row.id, { item, chunk });
    this.dirtyChunks.add(chunk);
  }

  private deleteRow({ type, id }: LocalRef): void {
    const location = this.locations[type].get(id);
    if (!location) return;
    location.chunk.items = location.chunk.items.filter(
      (item) => item !== location.item,
    );
    this.locations[type].delete(id);
    this.dirtyChunks.add(location.chunk);
  }

  private getWritableChunk(): Chunk {
    if (this.lastChunk.items.length >= ROWS_PER_CHUNK) {
      this.lastChunk = { index: this.lastChunk.index + 1, items: [] };
    }
    return this.lastChunk;
  }
}

function toRef({ type, row }: TypedRow): LocalRef {
  return { type, id: row.id };
}
