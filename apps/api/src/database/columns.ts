import type { Timestamp } from '@sorrel/contracts';
import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` column that is read in the contracts' ISO format. */
export const isoTimestamp = customType<{ data: Timestamp; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
