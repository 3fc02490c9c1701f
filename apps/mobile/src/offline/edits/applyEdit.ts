import {
  fillChangedAt,
  keysOf,
  mergeNewer,
  type FieldGroups,
  type Versioned,
} from '@tsuyanote/shared';

export function createInitialVersion<Key extends string>(
  groups: Record<Key, unknown>,
  at: string,
): Versioned<Key> & { createdAt: string } {
  return { createdAt: at, ...fillChangedAt(groups, { updatedAt: at }) };
}

type Revision<Row> = {
  /** The row when the form opened. */
  original: Row;
  /** The latest row, which a pull may have changed. */
  current: Row;
  edited: Partial<Row>;
  at: string;
};

/** Sets `changedAt` to `at` for the groups that differ from `original`. Returns `current` if none do. */
export function applyEdit<Key extends string, Row extends Versioned<Key>>(
  groups: FieldGroups<Key, NoInfer<Row>>,
  { original, current, edited, at }: Revision<Row>,
): Row {
  const revised: Row = {
    ...original,
    ...edited,
    changedAt: { ...current.changedAt },
  };
  for (const key of keysOf(groups)) {
    if (groups[key].some((field) => revised[field] !== original[field]))
      revised.changedAt[key] = at;
  }
  return mergeNewer(groups, current, revised);
}
