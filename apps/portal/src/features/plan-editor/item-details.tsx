import { Anchor, Stack, Text, Title } from '@mantine/core';
import type { PlanItem, Recipe } from '@sorrel/contracts';
import { joinDetails } from '@sorrel/domain';
import type { ReactNode } from 'react';

import { Markdown } from '../../components/markdown';
import { formatCount, formatList } from '../../text-formats';
import { describeExercise, describeNutrients } from './item-text';

// On paper, a recipe stays in one column if it fits.
const AVOID_BREAK_STYLE = { breakInside: 'avoid' } as const;

function RecipeFacts({ recipe }: { recipe: Recipe }): ReactNode {
  const { portion, recipeServingCount, allergens } = recipe;
  return (
    <div>
      <Text inherit fw={600}>
        {describeNutrients(recipe, ['kcal', 'proteinG', 'carbsG', 'fatG'])}
      </Text>
      <Text inherit c="dimmed">
        {describeNutrients(recipe, ['fiberG', 'calciumMg'])}
      </Text>
      <Text inherit c="dimmed">
        {joinDetails([
          portion && `Portion: ${portion}`,
          recipeServingCount !== null && `Makes ${formatCount(recipeServingCount, 'portion')}`,
          allergens.length > 0 && `Contains ${formatList(allergens)}`,
        ])}
      </Text>
    </div>
  );
}

/** Everything that the patient reads about an item, except its title. */
export function ItemDetails({ item }: { item: PlanItem }): ReactNode {
  return (
    <Stack gap="1.2em">
      <Stack gap="0.6em" style={AVOID_BREAK_STYLE}>
        {item.kind === 'meal' && <RecipeFacts recipe={item} />}
        {item.kind === 'exercise' && (
          <Text inherit fw={600}>
            {joinDetails([item.exerciseType, describeExercise(item)])}
          </Text>
        )}
        <Markdown source={item.bodyMd} />
        {item.videoUrl && (
          <Anchor inherit href={item.videoUrl} target="_blank" rel="noreferrer">
            {item.videoUrl}
          </Anchor>
        )}
      </Stack>
      {item.alternatives.map((alternative) => (
        <Stack key={alternative.id} gap="0.4em" style={AVOID_BREAK_STYLE}>
          <Title order={3} fz="1.1em" lh={1.3}>
            Or instead: {alternative.title}
          </Title>
          <RecipeFacts recipe={alternative} />
          <Markdown source={alternative.bodyMd} />
        </Stack>
      ))}
    </Stack>
  );
}
