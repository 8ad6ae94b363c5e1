import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../components';
import { SPACING } from '../../theme';
import { ExerciseCard } from '../plan/exercise-card';
import { MotivationCard, TipCard } from '../plan/guidance-cards';
import { MealCard } from '../plan/meal-card';
import type { DayPlan } from './use-day-plan';
import type { OpenedItem } from './use-opened-item';

interface PlanSectionsProps extends OpenedItem {
  dayPlan: DayPlan;
  isFuture: boolean;
}

export function PlanSections({
  dayPlan,
  isFuture,
  openedItemId,
  openItem,
}: PlanSectionsProps): ReactElement {
  const { t } = useTranslation();
  const { meals, exercises, tips, motivations } = dayPlan;
  return (
    <>
      {meals.length > 0 && (
        <View style={styles.section}>
          <SectionHeader
            title={t('today.meals')}
            hint={isFuture ? undefined : t('today.mealsHint')}
          />
          {meals.map((meal) => (
            <MealCard
              key={meal.id}
              meal={meal}
              isSelected={meal.id === openedItemId}
              onOpen={() => openItem(meal.id)}
            />
          ))}
        </View>
      )}
      {exercises.length > 0 && (
        <View style={styles.section}>
          <SectionHeader
            title={t('today.exercise')}
            hint={isFuture ? undefined : t('today.exerciseHint')}
          />
          {exercises.map(({ id, item, entry }) => (
            <ExerciseCard
              key={id}
              item={item}
              entry={entry}
              isSelected={id === openedItemId}
              onOpen={() => openItem(id)}
            />
          ))}
        </View>
      )}
      {tips.map((item) => (
        <TipCard key={item.id} item={item} />
      ))}
      {motivations.map((item) => (
        <MotivationCard key={item.id} item={item} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
