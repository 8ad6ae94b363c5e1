import { Group, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoBook } from 'react-icons/io5';

import { useJournalQuery } from '../../api/records';
import { Card } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { LoadMore } from '../../components/load-more';
import { QueryState } from '../../components/query-state';
import { usePatient } from '../patient-detail/use-patient';
import { JournalEntryCard } from './journal-entry-card';
import { OrphanedComments } from './orphaned-comments';

export function JournalTab(): ReactNode {
  const journalQuery = useJournalQuery(usePatient().id);

  return (
    <>
      <Group gap="sm" mih="var(--control-height)">
        <Title order={2} size="h3">
          Journal entries
        </Title>
        <Text c="dimmed">Newest first, in her local time. She sees your comments in the app.</Text>
      </Group>
      {journalQuery.data && <OrphanedComments entries={journalQuery.data} />}
      <QueryState query={journalQuery}>
        {(entries) =>
          entries.length > 0 ? (
            entries.map((entry) => <JournalEntryCard key={entry.id} entry={entry} />)
          ) : (
            <Card>
              <EmptyState icon={IoBook} headingLevel={3} title="No journal entries">
                When she writes in her journal, you can read it and comment here.
              </EmptyState>
            </Card>
          )
        }
      </QueryState>
      <LoadMore query={journalQuery} label="Load earlier entries" />
    </>
  );
}
