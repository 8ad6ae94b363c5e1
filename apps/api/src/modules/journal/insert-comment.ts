import type { JournalComment } from '@sorrel/contracts';
import { and, eq } from 'drizzle-orm';

import { createFieldException } from '../../common/validation';
import type { Transaction } from '../../database/database';
import { journalComments } from './journal.table';
import { commentColumns } from './load-journal-entries';

/** Returns the stored comment when the same author repeats `row.id` on the same entry. */
export async function insertComment(
  transaction: Transaction,
  row: typeof journalComments.$inferSelect,
): Promise<{ comment: Omit<JournalComment, 'staffName'>; isNew: boolean }> {
  const [newComment] = await transaction
    .insert(journalComments)
    .values(row)
    .onConflictDoNothing()
    .returning(commentColumns);
  if (newComment) return { comment: newComment, isNew: true };

  const [storedComment] = await transaction
    .select(commentColumns)
    .from(journalComments)
    .where(
      and(
        eq(journalComments.id, row.id),
        eq(journalComments.patientId, row.patientId),
        eq(journalComments.entryId, row.entryId),
        eq(journalComments.staffId, row.staffId),
      ),
    );
  if (!storedComment)
    throw createFieldException('id', 'invalid_value', 'belongs to another comment');
  return { comment: storedComment, isNew: false };
}
