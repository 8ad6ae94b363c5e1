import type { HealthImport, Timestamp } from '@sorrel/contracts';
import { and, eq, isNotNull, notInArray, sql } from 'drizzle-orm';

import type { Transaction } from '../../database/database';
import { createUpsertSet } from '../../database/queries';
import { logEntries } from '../log-entries/log-entries.table';
import { createLogRangeFilter } from '../log-entries/log-entry-rows';
import { HEALTH_TYPE_RULES, type ImportedEntry } from './parse-health-import';

interface RowStamp {
  patientId: string;
  changeSequence: number;
  updatedAt: Timestamp;
}

const UPDATED_FIELDS = [
  'at',
  'localDate',
  'utcOffsetMinutes',
  'values',
  'healthStoreType',
  'updatedAt',
  'deletedAt',
  'changeSequence',
];

// localDate is not compared, so reading a sample again in another time zone does not move it.
const isEntryChanged = sql`(${logEntries.at}, ${logEntries.values}, ${logEntries.deletedAt})
  is distinct from (excluded.at, excluded.values, excluded.deleted_at)`;

/** Returns the number of rows that changed. */
export async function storeImportedEntries(
  transaction: Transaction,
  healthImport: HealthImport,
  entries: ImportedEntry[],
  stamp: RowStamp,
): Promise<number> {
  // The operating system hides a denial as an empty read, so an empty read deletes nothing.
  if (entries.length === 0) return 0;
  const { logType, isDailyTotal } = HEALTH_TYPE_RULES[healthImport.type];
  const { healthStoreType } = healthImport;
  const writtenRows = await transaction
    .insert(logEntries)
    .values(
      entries.map((entry) => ({
        ...entry,
        ...stamp,
        type: logType,
        source: 'health' as const,
        healthStoreType,
      })),
    )
    .onConflictDoUpdate({
      target: [logEntries.patientId, logEntries.type, logEntries.externalId],
      targetWhere: isNotNull(logEntries.externalId),
      set: createUpsertSet(UPDATED_FIELDS),
      setWhere: isEntryChanged,
    })
    .returning({ id: logEntries.id });
  if (isDailyTotal) return writtenRows.length;

  // A stored sample that the read no longer contains was deleted in the health store.
  const externalIds = entries.map((entry) => entry.externalId);
  const deletedRows = await transaction
    .update(logEntries)
    .set({ ...stamp, deletedAt: stamp.updatedAt })
    .where(
      and(
        createLogRangeFilter(stamp.patientId, healthImport),
        eq(logEntries.type, logType),
        eq(logEntries.healthStoreType, healthStoreType),
        notInArray(logEntries.externalId, externalIds),
      ),
    )
    .returning({ id: logEntries.id });
  return writtenRows.length + deletedRows.length;
}
