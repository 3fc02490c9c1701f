import type { KeyValueStore } from '../../services/Services';
import { WriteGuard } from '../support/WriteGuard';

/** Increment when a stored shape changes, and migrate older versions in `parseRecord`. */
const FORMAT_VERSION = 1;

function parseRecord<Data>(text: string): Data {
  const { format, data } = JSON.parse(text) as { format: number; data: Data };
  if (format !== FORMAT_VERSION)
    throw new Error(
      `Unsupported storage format ${format}; expected ${FORMAT_VERSION}.`,
    );
  return data;
}

/** Stores versioned JSON values in a `KeyValueStore`. */
export class RecordStore {
  constructor(
    private readonly storage: KeyValueStore,
    private readonly writeGuard: WriteGuard = new WriteGuard(),
  ) {}

  async readRecord<Data>(key: string): Promise<Data | undefined> {
    return (await this.readMany<Data>([key]))[0];
  }

  async readByPrefix<Data>(prefix: string): Promise<Data[]> {
    return this.readMany(await this.listKeys(prefix));
  }

  writeRecord(key: string, data: unknown): Promise<void> {
    return this.writeGuard.runWrite(() =>
      this.storage.set(key, JSON.stringify({ format: FORMAT_VERSION, data })),
    );
  }

  async removeRecords(keys: readonly string[]): Promise<void> {
    if (keys.length > 0)
      await this.writeGuard.runWrite(() => this.storage.removeMany(keys));
  }

  async listKeys(prefix: string): Promise<string[]> {
    return (await this.storage.keys()).filter((key) => key.startsWith(prefix));
  }

  private async readMany<Data>(keys: readonly string[]): Promise<Data[]> {
    const texts = keys.length > 0 ? await this.storage.getMany(keys) : [];
    return texts.flatMap((text) => (text ? [parseRecord<Data>(text)] : []));
  }
}
