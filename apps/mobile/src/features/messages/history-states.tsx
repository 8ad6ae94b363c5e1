import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button, EmptyState, ErrorState, LoadingState } from '../../components';
import { useIsOnline } from '../../store';
import { SPACING, useTheme } from '../../theme';
import { useChat } from './chat-provider';

function PlaceholderContent(): ReactElement {
  const { t } = useTranslation();
  const { history } = useChat();
  const { hasLoaded, latestStatus } = useStore(history.store);
  const isOnline = useIsOnline();

  if (hasLoaded) {
    return (
      <EmptyState
        icon="chatbubbles"
        title={t('messages.empty.title')}
        message={t('messages.empty.message')}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="neutral"
        title={t('messages.offline.title')}
        message={t('messages.offline.message')}
      />
    );
  }
  if (latestStatus === 'failed') {
    return (
      <ErrorState
        title={t('messages.loadFailed')}
        message={t('errors.network')}
        onRetry={() => void history.loadLatestMessages()}
      />
    );
  }
  return <LoadingState />;
}

/** Replaces the list while it has nothing to show. A tap on it dismisses the keyboard. */
export function ThreadPlaceholder(): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.placeholder}>
      <PlaceholderContent />
    </ScrollView>
  );
}

export function LatestMessagesError(): ReactElement | null {
  const { t } = useTranslation();
  const { connection, history } = useChat();
  const status = useStore(history.store, (state) => state.latestStatus);
  const connectionStatus = useStore(connection.statusStore);
  // Without a connection the input already says so, and reconnecting reloads the thread.
  if (status !== 'failed' || connectionStatus !== 'ready') return null;
  return (
    <Button
      label={t('messages.retryLatest')}
      variant="plain"
      isCompact
      onPress={() => void history.loadLatestMessages()}
    />
  );
}

export function OlderMessagesStatus(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { history } = useChat();
  const { hasOlderMessages, olderStatus } = useStore(history.store);
  if (!hasOlderMessages) return null;
  if (olderStatus === 'loading') {
    return (
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return (
    <Button
      label={t(olderStatus === 'failed' ? 'messages.retryOlder' : 'messages.loadOlder')}
      variant="plain"
      isCompact
      onPress={() => void history.loadOlderMessages()}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, padding: SPACING.lg },
  spinner: { padding: SPACING.md },
});
