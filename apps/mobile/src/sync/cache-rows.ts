import {
  journalEntrySchema,
  logEntrySchema,
  planItemSchema,
  type CalendarDate,
} from '@sorrel/contracts';
import { getWeekStart, groupBy } from '@sorrel/domain';
import * as z from 'zod';

import { cacheMetadataSchema, type Cache } from './cache';
import type { PatientStorage } from './patient-storage';

export const METADATA_ROW_NAME = 'metadata';

// Android cannot read a row above 2 MB. These counts keep records of maximum length below that.
const RECORDS_PER_ROW = { planChanges: 5, planItems: 10, logEntries: 150, journalEntries: 7 };
type CollectionName = keyof typeof RECORDS_PER_ROW;

const planItemChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['added', 'removed']), item: planItemSchema }),
  z.object({ type: z.literal('changed'), item: planItemSchema, previousItem: planItemSchema }),
]);

const metadataRowSchema = cacheMetadataSchema.extend({ rowNames: z.array(z.string()) });

/** Maps a row name, such as `logEntries/2027-01-04/000`, to its records. */
export type RecordRows = Map<string, readonly object[]>;

function splitByWeek<Item extends object>(
  collectionName: CollectionName,
  records: readonly Item[],
  getDate: (record: Item) => CalendarDate,
): RecordRows {
  const rows: RecordRows = new Map();
  const rowSize = RECORDS_PER_ROW[collectionName];
  const recordsByWeek = groupBy(records, (record) => getWeekStart(getDate(record)));
  for (const [weekStart, weekRecords] of recordsByWeek) {
    for (let index = 0; index * rowSize < weekRecords.length; index += 1) {
      const name = `${collectionName}/${weekStart}/${String(index).padStart(3, '0')}`;
      rows.set(name, weekRecords.slice(index * rowSize, (index + 1) * rowSize));
    }
  }
  return rows;
}

export function splitCache(cache: Cache): { recordRows: RecordRows; metadata: object } {
  const { planChanges, planItems, logEntries, journalEntries, ...metadata } = cache;
  const recordRows = new Map([
    ...splitByWeek('planChanges', planChanges, (change) => change.item.date),
    ...splitByWeek('planItems', planItems, (item) => item.date),
    ...splitByWeek('logEntries', logEntries, (entry) => entry.localDate),
    ...splitByWeek('journalEntries', journalEntries, (entry) => entry.createdAt.slice(0, 10)),
  ]);
  return { recordRows, metadata: { ...metadata, rowNames: [...recordRows.keys()].sort() } };
}

/** After a partial write, a record that was moving to another row is stored in both. */
function removeDuplicates<Item extends { id: string }>(records: readonly Item[]): Item[] {
  return [...new Map(records.map((record) => [record.id, record])).values()];
}

/** Rejects when no cache is stored, or any row is missing or unreadable. */
export async function readCache(storage: PatientStorage): Promise<Cache> {
  const { rowNames, ...metadata } = await storage.readRow(
    'cache',
    METADATA_ROW_NAME,
    metadataRowSchema,
  );

  async function readRecords<Item>(name: CollectionName, schema: z.ZodType<Item>): Promise<Item[]> {
    const rowSchema = z.array(schema);
    const rows = rowNames
      .filter((rowName) => rowName.startsWith(`${name}/`))
      .map((rowName) => storage.readRow('cache', rowName, rowSchema));
    return (await Promise.all(rows)).flat();
  }

  return {
    ...metadata,
    planChanges: await readRecords('planChanges', planItemChangeSchema),
    planItems: removeDuplicates(await readRecords('planItems', planItemSchema)),
    logEntries: removeDuplicates(await readRecords('logEntries', logEntrySchema)),
    journalEntries: removeDuplicates(await readRecords('journalEntries', journalEntrySchema)),
  };
}
