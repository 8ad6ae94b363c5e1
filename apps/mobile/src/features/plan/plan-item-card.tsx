import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, Touchable } from '../../components';
import { SPACING, useTheme, type Tone } from '../../theme';

export interface OpenableCardProps {
  /** True when a tablet's detail pane shows the item. */
  isSelected: boolean;
  onOpen: () => void;
}

interface PlanItemCardProps extends Partial<OpenableCardProps> {
  tone: Tone;
  overline: string;
  title: string;
  summary: string;
  leading: ReactNode;
  pills: ReactNode;
}

export function PlanItemCard({
  tone,
  overline,
  title,
  summary,
  leading,
  pills,
  isSelected,
  onOpen,
}: PlanItemCardProps): ReactElement {
  const { colors } = useTheme();
  const details = (
    <>
      <View style={styles.topRow}>
        <View style={styles.labels}>
          <Text variant="label" weight="semibold" color={tone} style={styles.overline}>
            {overline}
          </Text>
          {pills}
        </View>
        {onOpen && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </View>
      <Text weight="semibold">{title}</Text>
      {summary ? (
        <Text variant="label" color="textSecondary">
          {summary}
        </Text>
      ) : null}
    </>
  );
  return (
    <Card style={[styles.card, { borderColor: isSelected ? colors.accent : colors.surface }]}>
      {leading}
      {onOpen ? (
        <Touchable aria-selected={isSelected} onPress={onOpen} style={styles.details}>
          {details}
        </Touchable>
      ) : (
        <View style={styles.details}>{details}</View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 0,
    paddingLeft: 14,
    borderWidth: 2,
  },
  details: { flex: 1, paddingTop: SPACING.sm, paddingRight: 14, paddingBottom: 10 },
  topRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: 24 },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  overline: { flexGrow: 1, flexShrink: 1 },
});
