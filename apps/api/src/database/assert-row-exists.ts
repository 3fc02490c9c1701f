import { ApiError } from '../http/api-error.ts';
import type { OwnerWrite } from './owner-lock.ts';
import { ownedRow } from './queries.ts';
import type { bookings, clients } from './salon.tables.ts';

/** Throws `not_found` unless `ownerId` has a row `id` in `table`. */
export async function assertRowExists(
  { tx, ownerId }: OwnerWrite,
  table: typeof clients | typeof bookings,
  id: string,
): Promise<void> {
  const rowCount = await tx.$count(table, ownedRow(table, ownerId, id));
  if (rowCount === 0) throw new ApiError('not_found');
}
