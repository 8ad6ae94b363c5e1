import type { CalendarDate } from '@sorrel/contracts';
import { formatDate } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader, Text, Touchable } from '../../components';
import { useCurrentDate } from '../../store';
import { SPACING } from '../../theme';
import { LogEntryList } from './log-entry-list';
import { useListedLogEntries } from './use-listed-log-entries';

const COLLAPSED_ENTRY_COUNT = 5;

/** The last section of Today. A future date has none. */
export function DayLogSection({ date }: { date: CalendarDate }): ReactElement | null {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const entries = useListedLogEntries(date);
  const [isExpanded, setIsExpanded] = useState(false);
  if (date > currentDate && entries.length === 0) return null;

  const title =
    date === currentDate
      ? t('logs.loggedToday')
      : t('logs.loggedOnDate', { date: formatDate(date, 'monthDay') });
  const toggle = entries.length > COLLAPSED_ENTRY_COUNT && (
    <Touchable
      aria-expanded={isExpanded}
      hitSlop={SPACING.md}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Text variant="label" weight="semibold" color="accent">
        {isExpanded ? t('logs.seeFewer') : t('logs.seeAll', { count: entries.length })}
      </Text>
    </Touchable>
  );
  return (
    <>
      <SectionHeader title={title} action={toggle} />
      <LogEntryList
        entries={isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT)}
        date={date}
        emptyMessage={t('logs.empty')}
      />
    </>
  );
}
