import type { CalendarDate, LogEntry } from '@sorrel/contracts';
import {
  formatDate,
  formatEntryTime,
  formatLogValues,
  isImportedDayTotal,
  joinDetails,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile, Text } from '../../components';
import { useProfile } from '../../store';
import { SPACING } from '../../theme';
import { LOG_TYPE_STYLES } from '../log-form/log-type-styles';
import { SyncBadge } from '../sync-status/sync-badge';
import { getEntryTitle } from './get-entry-title';

interface LogEntrySummaryProps {
  entry: LogEntry;
  /** The date of the surrounding list. An entry of another date shows its own. */
  listDate: CalendarDate;
}

export function LogEntrySummary({ entry, listDate }: LogEntrySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const { type, source, localDate, note } = entry;
  const details = [
    formatLogValues(entry, unitSystem),
    localDate !== listDate && formatDate(localDate, 'monthDay'),
    !isImportedDayTotal(entry) && formatEntryTime(entry),
  ];
  return (
    <View style={styles.summary}>
      <IconTile {...LOG_TYPE_STYLES[type]} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text weight="semibold" numberOfLines={2} style={styles.title}>
            {getEntryTitle(entry)}
          </Text>
          <SyncBadge recordId={entry.id} />
        </View>
        <Text variant="label" color="textSecondary">
          {joinDetails(details)}
        </Text>
        {note ? (
          <Text variant="label" color="textSecondary" numberOfLines={2}>
            {note}
          </Text>
        ) : null}
        {source !== 'manual' && (
          <Text variant="small" color="textSecondary">
            {t(`logs.sources.${source}`)}
          </Text>
        )}
      </View>
      <Icon
        name={source === 'health' ? 'lock-closed-outline' : 'ellipsis-horizontal'}
        size={20}
        color="textSecondary"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: SPACING.md },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
});
