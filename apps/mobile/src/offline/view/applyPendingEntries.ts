import { BOOKING_GROUPS, CLIENT_GROUPS, mergeNewer } from '@tsuyanote/shared';

import type { Entry } from '../store/Outbox';
import type { LocalRows, LocalType } from '../store/rows';

export function pickNewer<Row extends { updatedAt: string }>(
  stored: Row | undefined,
  incoming: Row,
): Row {
  return stored && stored.updatedAt >= incoming.updatedAt ? stored : incoming;
}

const MERGES: {
  [Type in LocalType]: (
    stored: LocalRows[Type] | undefined,
    incoming: LocalRows[Type],
  ) => LocalRows[Type];
} = {
  client: (stored, incoming) => mergeNewer(CLIENT_GROUPS, stored, incoming),
  booking: (stored, incoming) => mergeNewer(BOOKING_GROUPS, stored, incoming),
  photo: pickNewer,
  profile: pickNewer,
};

/** Returns the row that the server will hold after it applies `entries`. */
export function applyPendingEntries<Type extends LocalType>(
  type: Type,
  stored: LocalRows[Type] | undefined,
  entries: readonly Entry[],
): LocalRows[Type] | undefined {
  let row = stored;
  for (const entry of entries) {
    if (entry.op === 'delete') return undefined;
    row = MERGES[type](row, entry.row as LocalRows[Type]);
  }
  return row;
}
