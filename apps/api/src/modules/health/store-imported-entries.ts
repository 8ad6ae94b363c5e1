import type { Timestamp } from '@sorrel/contracts';
import { and, eq, gt, inArray, isNotNull, notInArray, or, sql } from 'drizzle-orm';

import type { Transaction } from '../../database/database';
import { createUpsertSet } from '../../database/queries';
import { logEntries } from '../log-entries/log-entries.table';
import { createLogRangeFilter } from '../log-entries/log-entry-rows';
import { HEALTH_TYPE_RULES, type ParsedHealthImport } from './parse-health-import';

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

async function upsertEntries(
  transaction: Transaction,
  { type, healthStoreType, entries }: ParsedHealthImport,
  stamp: RowStamp,
): Promise<number> {
  const { logType } = HEALTH_TYPE_RULES[type];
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
  return writtenRows.length;
}

/** Deletes the stored samples that the read would contain if the health store still had them. */
async function deleteMissingSamples(
  transaction: Transaction,
  healthImport: ParsedHealthImport,
  stamp: RowStamp,
  grantSequence: number,
): Promise<number> {
  const { type, healthStoreType, entries } = healthImport;
  const externalIds = entries.map((entry) => entry.externalId);
  const localDates = entries.map((entry) => entry.localDate);
  const utcOffsets = entries.map((entry) => entry.utcOffsetMinutes);
  const deletedRows = await transaction
    .update(logEntries)
    .set({ ...stamp, deletedAt: stamp.updatedAt })
    .where(
      and(
        createLogRangeFilter(stamp.patientId, healthImport),
        eq(logEntries.type, HEALTH_TYPE_RULES[type].logType),
        eq(logEntries.healthStoreType, healthStoreType),
        notInArray(logEntries.externalId, externalIds),
        // In another time zone the same dates cover other instants.
        inArray(logEntries.utcOffsetMinutes, utcOffsets),
        // A new phone may lack the previous one's samples, so it replaces only dates that it has.
        or(gt(logEntries.changeSequence, grantSequence), inArray(logEntries.localDate, localDates)),
      ),
    )
    .returning({ id: logEntries.id });
  return deletedRows.length;
}

/** Returns the number of rows that changed. */
export async function storeImportedEntries(
  transaction: Transaction,
  healthImport: ParsedHealthImport,
  stamp: RowStamp,
  grantSequence: number,
): Promise<number> {
  // The operating system hides a denial as an empty read, so an empty read deletes nothing.
  if (healthImport.entries.length === 0) return 0;
  const writtenRowCount = await upsertEntries(transaction, healthImport, stamp);
  if (HEALTH_TYPE_RULES[healthImport.type].isDailyTotal) return writtenRowCount;
  const deletedRowCount = await deleteMissingSamples(
    transaction,
    healthImport,
    stamp,
    grantSequence,
  );
  return writtenRowCount + deletedRowCount;
}
