import type { Sender } from '@sorrel/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { RADIUS, SPACING, useTheme } from '../../theme';
import { MessageBubble } from './message-bubble';
import { StaffRow } from './staff-row';

const DOT_OPACITIES = [1, 0.7, 0.4];

export function TypingItem({ sender }: { sender: Sender }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.item}>
      <StaffRow sender={sender}>
        <MessageBubble isOwnSide={false}>
          <View style={styles.dots}>
            {DOT_OPACITIES.map((opacity) => (
              <View
                key={opacity}
                style={[styles.dot, { opacity, backgroundColor: colors.textSecondary }]}
              />
            ))}
          </View>
        </MessageBubble>
        <Text variant="label" color="textSecondary" style={styles.label}>
          {t('messages.typing', { name: sender.senderName })}
        </Text>
      </StaffRow>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: 14 },
  dots: { flexDirection: 'row', gap: SPACING.xs, padding: 14 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  label: { flex: 1, paddingLeft: SPACING.sm },
});
