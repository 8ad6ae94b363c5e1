import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen, EmptyState, navigateBack } from '../../components';
import { JournalEntryDetail } from './journal-entry-detail';
import { useListedJournalEntries } from './use-listed-journal-entries';

export function JournalEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const entry = useListedJournalEntries().find(({ id }) => id === entryId);
  if (!entry) {
    return (
      <DetailScreen title={t('journal.title')}>
        <EmptyState icon="book-outline" tone="neutral" title={t('journal.missingTitle')} />
      </DetailScreen>
    );
  }
  return (
    <JournalEntryDetail entry={entry} title={t('journal.title')} onDeleted={() => navigateBack()} />
  );
}
