import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';

import { RADIUS, SIZE, SPACING, useLayout, useTheme } from '../theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Toast({
  message,
  isError = false,
  action,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }): ReactElement {
  const { colors, shadows } = useTheme();
  const { tabBarInset, listPaneWidth } = useLayout();
  useAnnouncement(message);
  // Clears the floating button, the message input and a detail screen's pinned actions.
  const bottom = tabBarInset + SIZE.floatingButton + SPACING.xl;

  return (
    <KeyboardStickyView
      offset={{ opened: tabBarInset }}
      pointerEvents="box-none"
      style={[styles.container, { bottom, width: listPaneWidth }]}
    >
      <Animated.View
        entering={FadeInDown}
        exiting={FadeOut}
        style={[
          styles.toast,
          {
            backgroundColor: isError ? colors.danger : colors.textPrimary,
            boxShadow: shadows.floating,
          },
        ]}
      >
        {isError && <Icon name="alert-circle" color="surface" />}
        <Text
          role="alert"
          variant="label"
          color="surface"
          numberOfLines={action ? 2 : undefined}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="label" weight="semibold" color="accentMuted">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, paddingHorizontal: SPACING.lg, alignItems: 'center' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    maxWidth: SIZE.tabletList,
    minHeight: SIZE.control,
    paddingHorizontal: 20,
    borderRadius: RADIUS.card,
  },
  message: { flexShrink: 1, marginVertical: SPACING.md },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
  },
});
