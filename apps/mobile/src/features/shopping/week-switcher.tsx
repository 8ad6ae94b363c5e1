import type { CalendarDate } from '@sorrel/contracts';
import {
  addDays,
  DAYS_PER_WEEK,
  formatDateRange,
  getWeekRange,
  getWeekStart,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconButton, Text } from '../../components';
import { useCurrentDate } from '../../store';
import { SPACING } from '../../theme';
import { useBrowsableDates } from '../plan/use-browsable-dates';

interface WeekSwitcherProps {
  weekStart: CalendarDate;
  onChange: (weekStart: CalendarDate) => void;
}

export function WeekSwitcher({ weekStart, onChange }: WeekSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const currentWeekStart = getWeekStart(useCurrentDate());
  const { fromDate, toDate } = useBrowsableDates();
  const previousWeekStart = addDays(weekStart, -DAYS_PER_WEEK);
  const nextWeekStart = addDays(weekStart, DAYS_PER_WEEK);

  function formatWeek(): string {
    const range = formatDateRange(getWeekRange(weekStart));
    if (weekStart === currentWeekStart) return t('shopping.thisWeek', { range });
    return previousWeekStart === currentWeekStart ? t('shopping.nextWeek', { range }) : range;
  }

  return (
    <Card style={styles.card}>
      <IconButton
        icon="chevron-back"
        label={t('shopping.showPreviousWeek')}
        isDisabled={weekStart <= fromDate}
        onPress={() => onChange(previousWeekStart)}
      />
      <Text weight="semibold" align="center" style={styles.label}>
        {formatWeek()}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('shopping.showNextWeek')}
        isDisabled={nextWeekStart > toDate}
        onPress={() => onChange(nextWeekStart)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  label: { flex: 1 },
});
