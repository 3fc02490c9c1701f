import {
  and,
  eq,
  getTableColumns,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

export function ownedRow(
  table: { ownerId: PgColumn; id: PgColumn },
  ownerId: string | Placeholder,
  id: string | Placeholder,
): SQL | undefined {
  return and(eq(table.ownerId, ownerId), eq(table.id, id));
}

/** The columns that the protocol sends: all but the cursor. */
export function sentColumns<Table extends PgTable>(
  table: Table,
): Omit<Table['_']['columns'], 'syncedAt'> {
  const { syncedAt: _cursor, ...columns } = getTableColumns(table);
  return columns;
}
