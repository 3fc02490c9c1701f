import { MultiMap } from '../support/MultiMap';

type Key = string | number;

/** Rows by id, with secondary hash indexes. */
export class IndexedRows<Row> {
  private readonly rows = new Map<string, Row>();
  private readonly indexes: {
    getKey: (row: Row) => Key;
    buckets: MultiMap<Key, Row>;
  }[] = [];

  /** Call before the first row is set. */
  addIndex(getKey: (row: Row) => Key): (key: Key) => Row[] {
    const buckets = new MultiMap<Key, Row>();
    this.indexes.push({ getKey, buckets });
    return (key) => buckets.get(key);
  }

  get(id: string): Row | undefined {
    return this.rows.get(id);
  }

  listRows(): Row[] {
    return [...this.rows.values()];
  }

  set(id: string, row: Row | undefined): void {
    const old = this.rows.get(id);
    for (const { getKey, buckets } of this.indexes) {
      if (old) buckets.remove(getKey(old), old);
      if (row) buckets.add(getKey(row), row);
    }
    if (row) this.rows.set(id, row);
    else this.rows.delete(id);
  }
}
