import {
  DELETION_STEPS,
  type AccountCalls,
  type DeletionStep,
} from '../api/Backend';
import type { RecordStore } from './store/RecordStore';

/** Runs `DELETION_STEPS` in order and persists progress, so that a retry skips completed steps. */
export class AccountDeletion {
  completedSteps: readonly DeletionStep[] = [];

  constructor(
    private readonly calls: AccountCalls,
    private readonly records: RecordStore,
    private readonly key: string,
    private readonly onProgress: () => void,
  ) {}

  async loadProgress(): Promise<void> {
    this.completedSteps =
      (await this.records.readRecord<DeletionStep[]>(this.key)) ?? [];
  }

  async runRemainingSteps(): Promise<void> {
    for (const step of DELETION_STEPS.slice(this.completedSteps.length)) {
      await this.calls.deleteAccountStep(step);
      this.completedSteps = [...this.completedSteps, step];
      this.onProgress();
      await this.records.writeRecord(this.key, this.completedSteps);
    }
  }
}
