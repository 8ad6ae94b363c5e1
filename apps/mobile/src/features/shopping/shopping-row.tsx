import type { ShoppingLine } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, Icon, Text, Touchable } from '../../components';
import { RADIUS, SPACING, useTheme } from '../../theme';
import { getPreviousQuantity, type CheckedLine } from './checked-lines';

interface ShoppingRowProps {
  line: ShoppingLine;
  checkedLine: CheckedLine | undefined;
  isFirst: boolean;
  isLast: boolean;
  onToggle: () => void;
}

/** The list is virtualized, so each row draws its own part of the card. */
export function ShoppingRow({
  line,
  checkedLine,
  isFirst,
  isLast,
  onToggle,
}: ShoppingRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isChecked = checkedLine !== undefined;
  const previousQuantity = getPreviousQuantity(line, checkedLine);
  const changeNotice =
    previousQuantity && t('shopping.previousQuantity', { quantity: previousQuantity });
  const boxColors = isChecked
    ? { backgroundColor: colors.food, borderColor: colors.food }
    : { borderColor: colors.border };
  return (
    <View
      style={[
        styles.container,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isFirst && <Divider />}
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={[line.name, line.quantity, changeNotice].filter(Boolean).join(', ')}
        onPress={onToggle}
        style={styles.row}
      >
        <View style={[styles.box, boxColors]}>
          {isChecked && <Icon name="checkmark" size={20} color="surface" />}
        </View>
        <View style={styles.labels}>
          <Text
            color={isChecked ? 'textSecondary' : 'textPrimary'}
            style={[styles.name, isChecked && styles.checkedName]}
          >
            {line.name}
          </Text>
          {changeNotice ? (
            <Text variant="label" color="warning">
              {changeNotice}
            </Text>
          ) : null}
        </View>
        {line.quantity ? (
          <Text color="textSecondary" align="right" style={styles.quantity}>
            {line.quantity}
          </Text>
        ) : null}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
  first: { paddingTop: 2, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    paddingBottom: 2,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 11 },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderWidth: 2,
    borderRadius: 9,
  },
  labels: { flex: 1 },
  // With proportional digits, "1 15 oz can" reads as "115 oz can".
  name: { fontVariant: ['tabular-nums'] },
  checkedName: { textDecorationLine: 'line-through' },
  quantity: { maxWidth: '40%' },
});
