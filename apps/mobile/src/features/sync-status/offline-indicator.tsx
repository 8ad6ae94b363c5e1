import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Text } from '../../components';
import { describeErrorReason } from '../../i18n';
import { useSyncStatus } from '../../store';
import { RADIUS, SPACING, useIsLargeText, useTheme } from '../../theme';
import { useSyncRefresh } from './use-sync-refresh';

/** Appears without a network, and when requests fail or time out although there is one. */
export function OfflineIndicator(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { isOnline, errorReason } = useSyncStatus();
  const { refreshing, onRefresh } = useSyncRefresh();
  const failureMessage = errorReason && describeErrorReason(errorReason);
  const message = isOnline ? failureMessage : t('syncStatus.offline');
  if (!message) return null;
  return (
    <View
      style={[
        styles.indicator,
        isLargeText && styles.stacked,
        { backgroundColor: colors.warningMuted },
      ]}
    >
      <Icon name="cloud-offline-outline" color="warning" />
      <Text
        role="status"
        aria-live="polite"
        variant="small"
        weight="semibold"
        color="warning"
        style={!isLargeText && styles.message}
      >
        {message}
      </Text>
      <Button
        label={t('common.retry')}
        variant="surface"
        isCompact
        isLoading={refreshing}
        onPress={onRefresh}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  message: { flex: 1 },
});
