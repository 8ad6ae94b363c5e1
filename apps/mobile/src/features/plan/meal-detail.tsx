import type { LogEntryOfType, PlanItem } from '@sorrel/contracts';
import { getEatenValues } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, ListCard, ListRow, Markdown, Text } from '../../components';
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
  const recipes = [meal, ...meal.alternatives];
  const eatenValues = getEatenValues(entry);
  const defaultId = eatenValues?.alternativeId ?? meal.id;
  const defaultTitle = eatenValues?.name ?? meal.title;
  // Undefined when a later version has replaced or removed the dish that she ate.
  const defaultRecipe = recipes.find(({ id, title }) => id === defaultId && title === defaultTitle);
  const recipe = recipes.find(({ id }) => id === selectedRecipeId) ?? defaultRecipe;
  const isOtherRecipeSelected = recipe !== defaultRecipe;
  const otherRecipes = recipes.filter((other) => other !== recipe);
  const servingCount = recipe?.recipeServingCount ?? 1;

  return (
    <PlanItemScaffold
      item={meal}
      contentKey={recipe?.id}
      actions={
        <MealActions
          meal={meal}
          alternativeId={recipe === meal ? undefined : recipe?.id}
          entry={entry}
          isOtherRecipeSelected={isOtherRecipeSelected}
        />
      }
    >
      <DetailSection>
        <PlanItemHeading
          icon="restaurant"
          tone="food"
          overline={t(`plan.rows.${meal.slot}`)}
          title={recipe?.title ?? defaultTitle}
          subtitle={
            recipe?.portion ? t('plan.meal.portionSize', { portion: recipe.portion }) : undefined
          }
          pills={
            <PlanItemPills itemId={meal.id} entry={isOtherRecipeSelected ? undefined : entry} />
          }
        />
        {recipe ? (
          <NutritionFacts recipe={recipe} />
        ) : (
          <Text color="textSecondary">{t('plan.meal.replaced')}</Text>
        )}
      </DetailSection>
      {entry && (
        <EatenSummary
          entry={entry}
          onPress={isOtherRecipeSelected ? () => setSelectedRecipeId(null) : undefined}
        />
      )}
      {recipe?.bodyMd ? (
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
