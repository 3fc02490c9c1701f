import type { RowType } from '@tsuyanote/shared';

import type { FailureCode } from '../../api/BackendError';
import { MultiMap } from '../support/MultiMap';
import { Emitter } from '../support/Emitter';
import { createMutex } from '../support/concurrency';
import type { RecordStore } from './RecordStore';
import type { LocalRef, TypedRow } from './rows';

export type Change = (
  ({ op: 'put' } & TypedRow) | { op: 'delete'; type: RowType; at: string }
) & {
  id: string;
  /** Used to describe the change after the client row is deleted. */
  clientName?: string;
  /** Ids of replaced or deleted photos. Their entries are suspended, then dropped once this one is accepted. */
  replacedPhotoIds?: string[];
};

export type Entry = Change & {
  sequence: number;
  uploadFailureCount?: number;
  /** Set while the entry is in the failed list, where it is neither overlaid nor sent. */
  failure?: FailureCode;
};

export type PhotoEntry = Extract<Entry, { op: 'put'; type: 'photo' }>;

export function isPhotoEntry(entry: Entry): entry is PhotoEntry {
  return entry.op === 'put' && entry.type === 'photo';
}

const compareBySequence = (a: Entry, b: Entry): number =>
  a.sequence - b.sequence;

/** The queue of unsent changes, one storage key each. Memory is updated only after the write. */
export class Outbox {
  readonly changed = new Emitter<readonly LocalRef[]>();
  /** Emits when an entry is added or updated. */
  readonly queued = new Emitter();
  private readonly entries = new Map<number, Entry>();
  private readonly byRowId = new MultiMap<string, Entry>();
  private readonly runExclusive = createMutex();
  private lastSequence = 0;

  constructor(
    private readonly records: RecordStore,
    private readonly prefix: string,
  ) {}

  async loadEntries(): Promise<void> {
    for (const entry of (
      await this.records.readByPrefix<Entry>(this.prefix)
    ).sort(compareBySequence)) {
      this.lastSequence = entry.sequence;
      this.indexEntry(entry);
    }
  }

  listPending(): Entry[] {
    return [...this.entries.values()].filter((entry) => !entry.failure);
  }

  listFailed(): Entry[] {
    return [...this.entries.values()].filter((entry) => entry.failure);
  }

  listPendingForRow(rowId: string): Entry[] {
    return this.byRowId
      .get(rowId)
      .filter((entry) => !entry.failure)
      .sort(compareBySequence);
  }

  /** Returns the pending entries, except photos listed in another entry's `replacedPhotoIds`. */
  listSendable(): Entry[] {
    const pending = this.listPending();
    const suspendedIds = new Set(
      pending.flatMap((entry) => entry.replacedPhotoIds ?? []),
    );
    return pending.filter(
      (entry) => !(isPhotoEntry(entry) && suspendedIds.has(entry.id)),
    );
  }

  addEntry(change: Change): Promise<void> {
    return this.runExclusive(() =>
      this.writeEntry({ ...change, sequence: ++this.lastSequence }),
    );
  }

  /** Resolves to false if the entry was already removed. */
  updateEntry<Kind extends Entry>(
    { sequence }: Kind,
    patch: Partial<Kind>,
  ): Promise<boolean> {
    return this.runExclusive(async () => {
      const entry = this.entries.get(sequence);
      if (entry) await this.writeEntry({ ...entry, ...patch });
      return entry !== undefined;
    });
  }

  removeEntry({ sequence }: Entry): Promise<void> {
    return this.runExclusive(async () => {
      const entry = this.entries.get(sequence);
      if (!entry) return;
      await this.records.removeRecords([this.prefix + sequence]);
      this.entries.delete(sequence);
      this.byRowId.remove(entry.id, entry);
      this.changed.emit([entry]);
    });
  }

  private async writeEntry(entry: Entry): Promise<void> {
    await this.records.writeRecord(this.prefix + entry.sequence, entry);
    this.indexEntry(entry);
    this.queued.emit();
  }

  private indexEntry(entry: Entry): void {
    const old = this.entries.get(entry.sequence);
    if (old) this.byRowId.remove(old.id, old);
    this.entries.set(entry.sequence, entry);
    this.byRowId.add(entry.id, entry);
    this.changed.emit([entry]);
  }
}
