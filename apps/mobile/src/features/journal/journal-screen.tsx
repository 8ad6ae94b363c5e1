import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  LoadingState,
  SplitView,
  TabScreen,
  useTabListStyle,
} from '../../components';
import { useSyncStatus } from '../../store';
import { useLayout } from '../../theme';
import { OfflineIndicator } from '../sync-status/offline-indicator';
import { useIsFirstSyncRunning } from '../sync-status/use-is-first-sync-running';
import { useSyncRefresh } from '../sync-status/use-sync-refresh';
import { JournalCard } from './journal-card';
import { JournalEntryDetail } from './journal-entry-detail';
import { useListedJournalEntries } from './use-listed-journal-entries';

export function JournalScreen(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { isOnline, errorReason, hasSynced } = useSyncStatus();
  const isLoading = useIsFirstSyncRunning();
  const listStyle = useTabListStyle();
  const refreshProps = useSyncRefresh();
  const entries = useListedJournalEntries();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedEntry = entries.find(({ id }) => id === selectedId) ?? entries[0];
  const isServerReachable = isOnline && errorReason === null;

  function openEntry(entryId: string): void {
    if (isTablet) setSelectedId(entryId);
    else router.navigate(`/journal-entries/${entryId}`);
  }

  function renderEmptyList(): ReactElement | null {
    if (!hasSynced) return isLoading ? <LoadingState /> : null;
    return (
      <EmptyState icon="book" title={t('journal.emptyTitle')} message={t('journal.emptyMessage')} />
    );
  }

  const list = (
    <TabScreen
      title={t('journal.title')}
      action={
        <Button
          label={t('journal.newEntry')}
          icon="add"
          isCompact
          onPress={() => router.navigate('/journal-editor')}
        />
      }
      isScrollable={false}
    >
      <FlatList
        data={entries}
        renderItem={({ item }) => (
          <JournalCard
            entry={item}
            isSelected={isTablet && item === selectedEntry}
            onPress={() => openEntry(item.id)}
          />
        )}
        // An empty header would still add the list's gap above the first card.
        ListHeaderComponent={isServerReachable ? null : <OfflineIndicator />}
        ListEmptyComponent={renderEmptyList()}
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={[listStyle, styles.content]}
      />
    </TabScreen>
  );
  const detail = selectedEntry ? (
    <JournalEntryDetail key={selectedEntry.id} entry={selectedEntry} />
  ) : (
    <EmptyState icon="reader-outline" tone="neutral" title={t('journal.detailPlaceholder')} />
  );
  return <SplitView list={list} detail={detail} />;
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
