import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHomeRoute } from '../navigation/use-home-route';
import { SIZE, SPACING } from '../theme';
import { CompactText } from './compact-text';
import { useColumnStyle } from './content-styles';
import { IconButton } from './icon-button';

interface NavigationBarProps {
  title?: string | ReactElement;
  action?: ReactNode;
  hasBackButton: boolean;
}

export function navigateBack(homeRoute = '/'): void {
  // A screen that a link or a notification opened has no history.
  if (router.canGoBack()) router.back();
  else router.replace(homeRoute);
}

export function NavigationBar({
  title,
  action,
  hasBackButton,
}: NavigationBarProps): ReactElement | null {
  const { t } = useTranslation();
  const columnStyle = useColumnStyle();
  const homeRoute = useHomeRoute();
  if (!hasBackButton && !title && !action) return null;
  return (
    <View style={[columnStyle, styles.bar]}>
      <View style={styles.side}>
        {hasBackButton && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigateBack(homeRoute)}
          />
        )}
      </View>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <CompactText role="heading" weight="semibold">
            {title}
          </CompactText>
        ) : (
          title
        )}
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  side: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget },
  title: { flex: 1, alignItems: 'center' },
});
