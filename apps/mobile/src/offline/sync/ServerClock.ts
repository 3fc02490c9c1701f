import { latestOf, toInstant } from '@tsuyanote/shared';

import type { Services } from '../../services/Services';
import type { RecordStore } from '../store/RecordStore';

const MIN_SAVED_DRIFT_MS = 1000;

/** Timestamps edits in server time, so that device clock skew cannot decide a conflict. */
export class ServerClock {
  private savedOffsetMs = 0;

  constructor(
    private readonly services: Pick<Services, 'backend' | 'now'>,
    private readonly records: RecordStore,
    private readonly key: string,
  ) {}

  async loadOffset(): Promise<void> {
    this.savedOffsetMs = (await this.records.readRecord<number>(this.key)) ?? 0;
  }

  /** Persists the offset for the next launch, which may be offline. */
  async saveOffset(): Promise<void> {
    const offsetMs = this.getOffsetMs();
    if (Math.abs(offsetMs - this.savedOffsetMs) < MIN_SAVED_DRIFT_MS) return;
    await this.records.writeRecord(this.key, offsetMs);
    this.savedOffsetMs = offsetMs;
  }

  /** Returns the current server time, or 1 ms after the newest of `rows` if that is later. */
  getNextTimestamp(
    rows: readonly ({ updatedAt: string } | undefined)[],
  ): string {
    const previous = Date.parse(
      latestOf(rows.flatMap((row) => row?.updatedAt ?? [])),
    );
    return toInstant(
      Math.max(this.services.now() + this.getOffsetMs(), previous + 1),
    );
  }

  private getOffsetMs(): number {
    return this.services.backend.getClockOffsetMs() ?? this.savedOffsetMs;
  }
}
