import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING, useTheme, type Tone } from '../theme';
import { Button } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName | ReactElement;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={title}
      message={message}
      action={
        <Button label={t('common.retry')} icon="refresh" variant="tinted" onPress={onRetry} />
      }
    />
  );
}

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-busy
      aria-label={message ?? t('common.loading')}
      style={[styles.state, styles.loading]}
    >
      <ActivityIndicator size="large" color={colors.accent} />
      {message ? <Text color="textSecondary">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 360,
    padding: SPACING.xs,
  },
  title: { maxWidth: 280, marginTop: SPACING.xs },
  action: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.sm },
  loading: { paddingVertical: 2 * SPACING.xl },
});
