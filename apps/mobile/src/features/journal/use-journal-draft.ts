import { useCallback, useState } from 'react';
import * as z from 'zod';

import { usePersistedValue } from '../../store';
import { ignoreError } from '../../sync/ignore-error';
import type { JournalFormValues } from './journal-form-schema';

const NEW_ENTRY_KEY = 'new';

// A draft may break the limits of an entry, so only its shape is validated.
const draftSchema = z.object({
  title: z.string(),
  body: z.string(),
  mood: z.number().nullable(),
  tags: z.array(z.string()),
});
const draftsSchema = z.record(z.string(), draftSchema.optional());
const JOURNAL_DRAFTS = { name: 'journal-drafts', schema: draftsSchema, defaultValue: {} };

interface JournalDraft {
  /** What the editor held when the app was last terminated. */
  restoredDraft: JournalFormValues | undefined;
  /** Undefined removes the draft. A failure is ignored, because Save reports full storage. */
  storeDraft: (draft: JournalFormValues | undefined) => void;
}

/** Keeps unsaved text on the device, because the system may terminate an app in the background. */
export function useJournalDraft(entryId = NEW_ENTRY_KEY): JournalDraft {
  const [drafts, setDrafts] = usePersistedValue(JOURNAL_DRAFTS);
  const [restoredDraft] = useState(drafts[entryId]);
  const storeDraft = useCallback<JournalDraft['storeDraft']>(
    (draft) =>
      void ignoreError(setDrafts((storedDrafts) => ({ ...storedDrafts, [entryId]: draft }))),
    [entryId, setDrafts],
  );
  return { restoredDraft, storeDraft };
}
