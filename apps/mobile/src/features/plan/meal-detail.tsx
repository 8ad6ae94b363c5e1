import type { LogEntryOfType, PlanItem } from '@sorrel/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, ListCard, ListRow, Markdown } from '../../components';
import { DetailSection } from './detail-section';
import { EatenSummary } from './eaten-summary';
import { formatMealSummary } from './format-plan-item';
import { MealActions } from './meal-actions';
import { NutritionFacts } from './nutrition-facts';
import { PlanItemHeading } from './plan-item-heading';
import { PlanItemPills } from './plan-item-pills';
import { PlanItemScaffold } from './plan-item-scaffold';

interface MealDetailProps {
  meal: PlanItem;
  entry: LogEntryOfType<'food'> | undefined;
}

export function MealDetail({ meal, entry }: MealDetailProps): ReactElement {
  const { t } = useTranslation();
  const [selectedRecipeId, setSelectedRecipeId] = useState<string | null>(null);
  const loggedRecipeId = entry?.values.alternativeId ?? meal.id;
  const recipeId = selectedRecipeId ?? loggedRecipeId;
  const alternative = meal.alternatives.find(({ id }) => id === recipeId);
  const recipe = alternative ?? meal;
  const otherRecipes = [meal, ...meal.alternatives].filter((other) => other !== recipe);
  const servingCount = recipe.recipeServingCount ?? 1;

  return (
    <PlanItemScaffold
      item={meal}
      contentKey={recipe.id}
      actions={
        <MealActions
          meal={meal}
          alternative={alternative}
          entry={entry}
          isOtherRecipeSelected={recipeId !== loggedRecipeId}
        />
      }
    >
      <DetailSection>
        <PlanItemHeading
          icon="restaurant"
          tone="food"
          overline={t(`plan.rows.${meal.slot}`)}
          title={recipe.title}
          subtitle={
            recipe.portion ? t('plan.meal.portionSize', { portion: recipe.portion }) : undefined
          }
          pills={<PlanItemPills itemId={meal.id} entry={entry} />}
        />
        <NutritionFacts recipe={recipe} />
      </DetailSection>
      {entry && <EatenSummary entry={entry} />}
      {recipe.bodyMd ? (
        <DetailSection>
          {servingCount > 1 && (
            <Callout
              icon="people-outline"
              message={t('plan.meal.servings', { count: servingCount })}
            />
          )}
          <Markdown source={recipe.bodyMd} />
        </DetailSection>
      ) : null}
      {otherRecipes.length > 0 && (
        <ListCard>
          {otherRecipes.map((other) => (
            <ListRow
              key={other.id}
              icon="swap-horizontal"
              tone="food"
              overline={t(other === meal ? 'plan.meal.planned' : 'plan.meal.alternative')}
              title={other.title}
              subtitle={formatMealSummary(other)}
              onPress={() => setSelectedRecipeId(other.id)}
            />
          ))}
        </ListCard>
      )}
    </PlanItemScaffold>
  );
}
