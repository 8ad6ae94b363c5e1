import type { CalendarDate, DateRange } from '@sorrel/contracts';
import { addDays, formatDate, type ProgressMetric } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, SectionHeader, Text, useIsInDetailPane } from '../../components';
import { SPACING } from '../../theme';
import { LogEntrySheet } from '../log-form/log-entry-sheet';
import { LogEntryList } from '../logs/log-entry-list';
import { useListedLogEntries } from '../logs/use-listed-log-entries';
import { LOG_TYPES_BY_METRIC } from './metric-groups';

interface DayDetailsProps {
  date: CalendarDate;
  range: DateRange;
  metric: ProgressMetric;
  totalText: string;
  onSelectDate: (date: CalendarDate) => void;
}

/** The selected day's entries, with those behind the chart's metric first. */
export function DayDetails({
  date,
  range,
  metric,
  totalText,
  onSelectDate,
}: DayDetailsProps): ReactElement {
  const { t } = useTranslation();
  const [isAddingEntry, setIsAddingEntry] = useState(false);
  const entries = useListedLogEntries(date);
  const stepperVariant = useIsInDetailPane() ? 'muted' : 'outlined';
  const logTypes = LOG_TYPES_BY_METRIC[metric];
  const metricEntries = entries.filter((entry) => logTypes.includes(entry.type));
  const otherEntries = entries.filter((entry) => !logTypes.includes(entry.type));
  return (
    <>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text role="heading" variant="heading">
            {formatDate(date, 'medium')}
          </Text>
          <Text variant="label" color="textSecondary">
            {totalText}
          </Text>
        </View>
        {/* At 90 days a column is narrower than a touch target, so these step by one day. */}
        <IconButton
          icon="chevron-back"
          label={t('progress.previousDay')}
          variant={stepperVariant}
          isDisabled={date === range.fromDate}
          onPress={() => onSelectDate(addDays(date, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label={t('progress.nextDay')}
          variant={stepperVariant}
          isDisabled={date === range.toDate}
          onPress={() => onSelectDate(addDays(date, 1))}
        />
      </View>
      <LogEntryList
        entries={metricEntries}
        date={date}
        emptyMessage={entries.length === 0 ? t('progress.emptyDay') : undefined}
      />
      <Button
        label={t('progress.addEntry')}
        icon="add"
        variant="tinted"
        onPress={() => setIsAddingEntry(true)}
      />
      {otherEntries.length > 0 && <SectionHeader title={t('progress.otherEntries')} />}
      <LogEntryList entries={otherEntries} date={date} />
      {isAddingEntry && (
        <LogEntrySheet
          target={{ date, type: logTypes[0] }}
          onClose={() => setIsAddingEntry(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.xs },
  title: { flex: 1 },
});
