import type { CalendarDate } from '@sorrel/contracts';
import { countDaysBetween, formatDate } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CompactText, GradientBackground, useColumnStyle } from '../../components';
import { useCurrentDate } from '../../store';
import { SIZE, SPACING, useLayout } from '../../theme';
import { HeaderActions, type DayHeaderProps } from './header-actions';

const FADE_DURATION_MS = 150;

/** "Today", "Yesterday" or "Tomorrow". Null for any other date. */
function useRelativeDayName(date: CalendarDate): string | null {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(useCurrentDate(), date);
  if (dayCount === 0) return t('common.today');
  if (dayCount === 1) return t('today.tomorrow');
  return dayCount === -1 ? t('today.yesterday') : null;
}

export function ExpandedHeader(props: DayHeaderProps): ReactElement {
  const dayName = useRelativeDayName(props.date);
  const { isNarrow } = useLayout();
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <CompactText variant="label" color="textSecondary">
          {formatDate(props.date, dayName ? 'long' : 'longWeekday')}
        </CompactText>
        <CompactText role="heading" variant={isNarrow ? 'title' : 'display'}>
          {dayName ?? formatDate(props.date, 'monthDay')}
        </CompactText>
      </View>
      <HeaderActions {...props} />
    </View>
  );
}

/** Covers the top of the list once the expanded header has scrolled away. */
export function CollapsedHeader(props: DayHeaderProps): ReactElement {
  const dayName = useRelativeDayName(props.date);
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle();
  const shortDate = formatDate(props.date, 'short');
  return (
    <Animated.View
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={[styles.bar, { paddingTop: insets.top }]}
    >
      <GradientBackground />
      <View style={[columnStyle, styles.row]}>
        <View style={[styles.titles, styles.inlineTitles]}>
          <CompactText variant="heading">{dayName ?? shortDate}</CompactText>
          {dayName && (
            <CompactText variant="label" color="textSecondary" style={styles.inlineDate}>
              {shortDate}
            </CompactText>
          )}
        </View>
        <HeaderActions {...props} isCollapsed />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: SIZE.control },
  titles: { flex: 1, paddingLeft: SPACING.xs },
  inlineTitles: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  inlineDate: { flexShrink: 1 },
  bar: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden' },
});
