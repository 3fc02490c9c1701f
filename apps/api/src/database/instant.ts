import { customType } from 'drizzle-orm/pg-core';

/** A timestamp column that reads and writes the protocol's ISO strings. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
