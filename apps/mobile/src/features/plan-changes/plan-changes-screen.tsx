import { formatDate, getTimestampDate, groupBy } from '@sorrel/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  DetailScreen,
  EmptyState,
  ScreenTitle,
  SectionHeader,
  useDetailListStyle,
} from '../../components';
import { usePatientActions, usePlan, usePlanChanges, useTimeZone } from '../../store';
import { SPACING } from '../../theme';
import { ItemChangeCard } from './item-change-card';
import { PlanNoteCard } from './plan-note-card';
import { TargetChanges } from './target-changes';

export function PlanChangesScreen(): ReactElement {
  const { t } = useTranslation();
  const plan = usePlan();
  const timeZone = useTimeZone();
  const isFocused = useIsFocused();
  const listStyle = useDetailListStyle();
  const { isSeen, itemChanges, targetChanges } = usePlanChanges();
  const { markPlanSeen } = usePatientActions();

  useEffect(() => {
    if (isFocused && !isSeen) markPlanSeen();
  }, [isFocused, isSeen, markPlanSeen]);

  const notes = plan?.notes ?? [];
  const isEmpty = itemChanges.length === 0 && targetChanges.length === 0 && notes.length === 0;
  const subtitle = plan
    ? t('planChanges.published', {
        date: formatDate(getTimestampDate(plan.publishedAt, timeZone), 'monthDay'),
        name: plan.publishedByName,
      })
    : undefined;

  return (
    <DetailScreen isScrollable={false}>
      <FlatList
        data={[...groupBy(itemChanges, ({ item }) => item.date)]}
        keyExtractor={([date]) => date}
        contentContainerStyle={listStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle title={t('planChanges.title')} subtitle={subtitle} />
            {notes.map((note) => (
              <PlanNoteCard key={note.version} {...note} />
            ))}
            {targetChanges.length > 0 && <TargetChanges changes={targetChanges} />}
            {isEmpty && (
              <EmptyState
                icon="checkmark-circle"
                title={t('planChanges.empty.title')}
                message={t('planChanges.empty.message')}
              />
            )}
          </View>
        }
        renderItem={({ item: [date, changes] }) => (
          <View style={styles.day}>
            <SectionHeader title={formatDate(date, 'medium')} />
            {changes.map((change) => (
              <ItemChangeCard key={change.item.id} change={change} />
            ))}
          </View>
        )}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  day: { gap: SPACING.sm, paddingTop: SPACING.lg },
});
