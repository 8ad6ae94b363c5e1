import type { CalendarDate } from '@sorrel/contracts';
import { addDays, DAYS_PER_WEEK, getWeekRange, getWeekStart, listDates } from '@sorrel/domain';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { SIZE, useLayout } from '../../theme';
import { useBrowsableDates } from '../plan/use-browsable-dates';
import { DATE_CELL_PADDING, DateCell } from './date-cell';

interface DateStripProps {
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

/** One week a page. Paging selects the same weekday of the new week. */
export function DateStrip({ selectedDate, onSelect }: DateStripProps): ReactElement {
  const { t } = useTranslation();
  const { listPaneWidth, margin } = useLayout();
  const { fromDate, toDate } = useBrowsableDates();
  const listRef = useRef<FlatList<CalendarDate>>(null);
  const weekStarts = useMemo(
    () => [...new Set(listDates({ fromDate, toDate }).map(getWeekStart))],
    [fromDate, toDate],
  );
  const weekIndex = weekStarts.indexOf(getWeekStart(selectedDate));
  const pageWidth = Math.min(listPaneWidth, SIZE.column + 2 * margin);
  // On the narrowest phones, the days use part of the margin to keep their full touch target.
  const remainingWidth = pageWidth - DAYS_PER_WEEK * SIZE.touchTarget;
  const paddingHorizontal = Math.min(margin - DATE_CELL_PADDING, Math.max(0, remainingWidth / 2));

  useEffect(() => {
    listRef.current?.scrollToIndex({ index: weekIndex, animated: false });
  }, [weekIndex]);

  function selectWeekAtOffset(offset: number): void {
    const weekCount = Math.round(offset / pageWidth) - weekIndex;
    if (weekCount !== 0) onSelect(addDays(selectedDate, weekCount * DAYS_PER_WEEK));
  }

  return (
    <FlatList
      // A new width invalidates the scroll offset, so rotation remounts the list.
      key={pageWidth}
      ref={listRef}
      aria-label={t('today.dates')}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={weekStarts}
      keyExtractor={(weekStart) => weekStart}
      initialScrollIndex={weekIndex}
      initialNumToRender={1}
      windowSize={5}
      getItemLayout={(_weeks, index) => ({ index, length: pageWidth, offset: index * pageWidth })}
      onMomentumScrollEnd={(event) => selectWeekAtOffset(event.nativeEvent.contentOffset.x)}
      style={[styles.strip, { width: pageWidth }]}
      renderItem={({ item: weekStart }) => (
        <View style={[styles.week, { width: pageWidth, paddingHorizontal }]}>
          {listDates(getWeekRange(weekStart)).map((date) => (
            <DateCell
              key={date}
              date={date}
              isSelected={date === selectedDate}
              isDisabled={date < fromDate}
              onPress={() => onSelect(date)}
            />
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, alignSelf: 'center' },
  week: { flexDirection: 'row' },
});
