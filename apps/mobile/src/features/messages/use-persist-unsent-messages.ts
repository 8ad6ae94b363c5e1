import {
  EMPTY_DRAFT,
  unsentMessagesSchema,
  type ChatThread,
  type UnsentMessages,
} from '@sorrel/client';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useToast } from '../../components';
import { usePersistedValue } from '../../store';

export const UNSENT_MESSAGES = {
  name: 'unsent-messages',
  schema: unsentMessagesSchema,
  defaultValue: { draft: EMPTY_DRAFT, outgoingMessages: [] },
};

/** Stores the draft and the outbox as one value, so a message is never in both or in neither. */
export function usePersistUnsentMessages({ composer, outbox }: ChatThread): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const [storedValue, setStoredValue] = usePersistedValue(UNSENT_MESSAGES);
  const draft = useStore(composer.store, (state) => state.draft);
  const outgoingMessages = useStore(outbox.store, (state) => state.outgoingMessages);

  const persistValue = useEffectEvent((value: UnsentMessages) => {
    if (JSON.stringify(value) === JSON.stringify(storedValue)) return;
    setStoredValue(value).catch(() => {
      // The text stays in memory, so the failure is reported only after a send request.
      if (value.draft.isSendRequested) showToast({ message: t('errors.storage'), isError: true });
    });
  });

  useEffect(() => persistValue({ draft, outgoingMessages }), [draft, outgoingMessages]);
}
