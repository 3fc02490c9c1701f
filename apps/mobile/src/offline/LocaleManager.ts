import type { Locale } from '@tsuyanote/shared';

import type { KeyValueStore } from '../services/Services';
import type { LocalStore } from './openLocalStore';
import { LOCALE_KEY } from './store/keys';
import { RecordStore } from './store/RecordStore';

/** Uses the profile's locale while signed in, and the last applied locale otherwise. */
export class LocaleManager {
  private readonly records: RecordStore;
  private locale: Locale = 'ja';
  private store: LocalStore | null = null;
  /** A locale selected before the profile loads overrides the profile's locale. */
  private isSelectionUnsaved = false;

  constructor(
    storage: KeyValueStore,
    private readonly applyLocale: (locale: Locale) => void,
  ) {
    this.records = new RecordStore(storage);
  }

  async loadLocale(): Promise<void> {
    this.locale =
      (await this.records.readRecord<Locale>(LOCALE_KEY)) ?? this.locale;
    this.applyLocale(this.locale);
  }

  async selectLocale(locale: Locale): Promise<void> {
    this.isSelectionUnsaved = true;
    await this.setLocale(locale);
    await this.reconcileLocale();
  }

  /** Keeps the locale and the profile in `store` in sync. Returns an unsubscribe function. */
  attachStore(store: LocalStore): () => void {
    // A storage failure is retried on the next change, and the sync banner reports it.
    const reconcileLocale = (): void =>
      void this.reconcileLocale().catch(() => undefined);
    const unsubscribe = store.changed.subscribe(reconcileLocale);
    this.store = store;
    reconcileLocale();
    return () => {
      unsubscribe();
      this.store = null;
    };
  }

  private async reconcileLocale(): Promise<void> {
    const preferences = this.store?.view.getPreferences();
    if (!preferences) return;
    if (preferences.locale === this.locale) this.isSelectionUnsaved = false;
    else if (this.isSelectionUnsaved)
      await this.store?.rows.savePreferences({
        ...preferences,
        locale: this.locale,
      });
    else await this.setLocale(preferences.locale);
  }

  private setLocale(locale: Locale): Promise<void> {
    this.locale = locale;
    this.applyLocale(locale);
    return this.records.writeRecord(LOCALE_KEY, locale);
  }
}
