import type { ProgressMetric } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip, Text, Touchable } from '../../components';
import { SIZE, SPACING, useLayout, useTheme } from '../../theme';
import { METRIC_GROUP_NAMES, METRIC_GROUPS, type MetricGroupName } from './metric-groups';

// Above this text scale, three chips no longer fit in a row.
const MAX_THREE_COLUMN_FONT_SCALE = 1.15;

interface GroupPickerProps {
  groupName: MetricGroupName;
  onChange: (groupName: MetricGroupName) => void;
}

export function GroupPicker({ groupName, onChange }: GroupPickerProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { isNarrow } = useLayout();
  const flexBasis = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '45%' : '30%';
  return (
    <View role="radiogroup" aria-label={t('progress.metricGroup')} style={styles.groups}>
      {METRIC_GROUP_NAMES.map((name) => (
        <Chip
          key={name}
          label={t(`progress.groups.${name}`)}
          icon={isNarrow ? undefined : METRIC_GROUPS[name].icon}
          tone={METRIC_GROUPS[name].tone}
          fill="surface"
          isSelected={name === groupName}
          onPress={() => onChange(name)}
          style={[styles.group, { flexBasis }]}
        />
      ))}
    </View>
  );
}

interface MetricTabsProps {
  metrics: readonly ProgressMetric[];
  selectedMetric: ProgressMetric;
  onChange: (metric: ProgressMetric) => void;
}

/** Selects among the metrics of one group. */
export function MetricTabs({ metrics, selectedMetric, onChange }: MetricTabsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="tablist" style={styles.tabs}>
      {metrics.map((metric) => {
        const isSelected = metric === selectedMetric;
        return (
          <Touchable
            key={metric}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(metric)}
            style={[styles.tab, { borderColor: colors[isSelected ? 'accent' : 'divider'] }]}
          >
            <Text
              variant="label"
              weight="semibold"
              align="center"
              color={isSelected ? 'accent' : 'textSecondary'}
            >
              {t(`progress.metrics.${metric}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  group: { flexGrow: 1, paddingHorizontal: 2 },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -SPACING.sm },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 2,
  },
});
