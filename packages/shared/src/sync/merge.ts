import { latestOf } from '../fields.ts';
import { keysOf, type Versioned } from './versions.ts';

export type FieldGroups<Key extends string, Row> = Record<
  Key,
  readonly (keyof Row)[]
>;

/**
 * The newer time wins each group of fields, and a tie keeps what is stored.
 * Returns `stored` itself when nothing in `incoming` is newer.
 */
export function mergeNewer<Key extends string, Row extends Versioned<Key>>(
  groups: FieldGroups<Key, NoInfer<Row>>,
  stored: Row | undefined,
  incoming: Row,
): Row {
  if (!stored) return incoming;
  const newer = keysOf(groups).filter(
    (key) => incoming.changedAt[key] > stored.changedAt[key],
  );
  if (newer.length === 0) return stored;

  const merged: Row = { ...stored, changedAt: { ...stored.changedAt } };
  for (const key of newer) {
    merged.changedAt[key] = incoming.changedAt[key];
    for (const field of groups[key]) merged[field] = incoming[field];
  }
  merged.updatedAt = latestOf(Object.values(merged.changedAt));
  return merged;
}
