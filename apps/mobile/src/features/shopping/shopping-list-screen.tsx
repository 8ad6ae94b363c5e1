import { calendarDateSchema } from '@sorrel/contracts';
import { buildShoppingList, getWeekRange, getWeekStart, isDateInRange } from '@sorrel/domain';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  Callout,
  DetailScreen,
  EmptyState,
  ScreenTitle,
  SectionHeader,
  useDetailListStyle,
} from '../../components';
import { useCurrentDate, usePlanItems } from '../../store';
import { SPACING } from '../../theme';
import { listLinesToBuy } from './checked-lines';
import { ShareListButton } from './share-list-button';
import { ShoppingRow } from './shopping-row';
import { useCheckedLines } from './use-checked-lines';
import { WeekSwitcher } from './week-switcher';

export function ShoppingListScreen(): ReactElement {
  const { t } = useTranslation();
  const listStyle = useDetailListStyle();
  const planItems = usePlanItems();
  const currentDate = useCurrentDate();
  const initialDate = calendarDateSchema.safeParse(useLocalSearchParams().date).data ?? currentDate;
  const [weekStart, setWeekStart] = useState(getWeekStart(initialDate));
  const { checkedLinesByKey, toggleLine } = useCheckedLines(weekStart);

  const { lines, mealCount, titlesWithoutIngredients } = useMemo(() => {
    const week = getWeekRange(weekStart);
    return buildShoppingList(planItems.filter((item) => isDateInRange(item.date, week)));
  }, [planItems, weekStart]);
  const linesToBuy = listLinesToBuy(lines, checkedLinesByKey);
  const progress = t('shopping.progress', {
    checkedCount: lines.filter((line) => checkedLinesByKey.has(line.key)).length,
    lineCount: lines.length,
  });

  return (
    <DetailScreen
      isScrollable={false}
      headerAction={<ShareListButton week={getWeekRange(weekStart)} lines={linesToBuy} />}
    >
      <FlatList
        data={lines}
        initialNumToRender={20}
        contentContainerStyle={listStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle
              title={t('shopping.title')}
              subtitle={t('shopping.source', { count: mealCount })}
            />
            <WeekSwitcher weekStart={weekStart} onChange={setWeekStart} />
            {lines.length > 0 && (
              <SectionHeader title={t('shopping.ingredients')} hint={progress} />
            )}
          </View>
        }
        renderItem={({ item: line, index }) => (
          <ShoppingRow
            line={line}
            checkedLine={checkedLinesByKey.get(line.key)}
            isFirst={index === 0}
            isLast={index === lines.length - 1}
            onToggle={() => toggleLine(line)}
          />
        )}
        ListEmptyComponent={
          mealCount === 0 ? (
            <EmptyState
              icon="basket-outline"
              title={t('shopping.empty.title')}
              message={t('shopping.empty.message')}
            />
          ) : null
        }
        ListFooterComponent={
          titlesWithoutIngredients.length > 0 ? (
            <Callout
              tone="warning"
              message={t('shopping.withoutIngredients')}
              detail={titlesWithoutIngredients.join(', ')}
            />
          ) : null
        }
        ListFooterComponentStyle={styles.footer}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.md },
});
