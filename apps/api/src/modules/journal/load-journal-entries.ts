import type { JournalEntry } from '@sorrel/contracts';
import { groupBy } from '@sorrel/domain';
import { and, eq, inArray } from 'drizzle-orm';

import type { Database } from '../../database/database';
import { staffMembers } from '../staff/staff.table';
import { journalComments, type JournalEntryRow } from './journal.table';

export const commentColumns = {
  id: journalComments.id,
  entryId: journalComments.entryId,
  staffId: journalComments.staffId,
  body: journalComments.body,
  createdAt: journalComments.createdAt,
};

/** Completes one patient's rows with their comments. A deleted entry has none. */
export async function loadJournalEntries(
  database: Database,
  rows: JournalEntryRow[],
): Promise<JournalEntry[]> {
  const [firstRow] = rows;
  if (!firstRow) return [];
  const entryIds = rows.filter((row) => !row.deletedAt).map((row) => row.id);
  const comments = await database
    .select({ ...commentColumns, staffName: staffMembers.name })
    .from(journalComments)
    .innerJoin(staffMembers, eq(staffMembers.id, journalComments.staffId))
    .where(
      and(
        eq(journalComments.patientId, firstRow.patientId),
        inArray(journalComments.entryId, entryIds),
      ),
    )
    .orderBy(journalComments.createdAt);
  const commentsByEntryId = groupBy(comments, (comment) => comment.entryId);
  return rows.map(({ patientId, changeSequence, ...entry }) => ({
    ...entry,
    comments: commentsByEntryId.get(entry.id) ?? [],
  }));
}
