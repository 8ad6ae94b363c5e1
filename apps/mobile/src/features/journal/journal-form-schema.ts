import { journalEntryInputSchema, LIMITS } from '@sorrel/contracts';
import * as z from 'zod';

import { describeTextError, i18n } from '../../i18n';

const journalContentSchema = journalEntryInputSchema.pick({
  title: true,
  body: true,
  mood: true,
  tags: true,
});
export type JournalContent = z.infer<typeof journalContentSchema>;

export interface JournalFormValues extends Omit<JournalContent, 'mood'> {
  /** Null until she chooses, so that a default is never saved as her answer. */
  mood: number | null;
}

function describeIssue({ path, code }: z.core.$ZodIssue): string {
  switch (path[0]) {
    case 'mood':
      return i18n.t('journal.errors.moodRequired');
    case 'title':
      return code === 'too_small'
        ? i18n.t('journal.errors.titleRequired')
        : describeTextError(code, LIMITS.nameLength);
    case 'body':
      return describeTextError(code, LIMITS.journalBodyLength);
    default:
      return i18n.t('journal.errors.tooManyTags', { max: LIMITS.tagCount });
  }
}

/** The server's rules for an entry, with messages in her words. */
export const journalFormSchema = z
  .custom<JournalFormValues>()
  .superRefine((form, refinement) => {
    const result = journalContentSchema.safeParse(form);
    for (const issue of result.error?.issues ?? []) {
      refinement.addIssue({ code: 'custom', path: issue.path, message: describeIssue(issue) });
    }
  })
  .transform((form) => journalContentSchema.parse(form));
