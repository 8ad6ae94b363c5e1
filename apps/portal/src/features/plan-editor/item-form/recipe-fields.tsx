import { TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { Nutrition } from '@sorrel/contracts';
import { matchAllergens } from '@sorrel/domain';
import type { ClipboardEvent, ReactNode } from 'react';
import { IoWarning } from 'react-icons/io5';

import { AllergensInput } from '../../../components/allergens-input';
import { Callout } from '../../../components/callout';
import { NumberTextInput } from '../../../forms/number-text-input';
import { formatList } from '../../../text-formats';
import { useEditor } from '../editor-context';
import type { ItemFormValues, RecipeFormValues } from './item-form-values';
import classes from './item-form.module.css';
import { MarkdownInput } from './markdown-input';
import { readPastedRecipe } from './pasted-recipe';

const NUTRIENT_LABELS: Record<keyof Nutrition, string> = {
  kcal: 'Calories (kcal)',
  proteinG: 'Protein (g)',
  carbsG: 'Carbs (g)',
  fatG: 'Fat (g)',
  fiberG: 'Fiber (g)',
  calciumMg: 'Calcium (mg)',
};

interface RecipeFieldsProps {
  form: UseFormReturnType<ItemFormValues>;
  /** The path of an alternative, with a trailing dot. Omitted for the meal itself. */
  pathPrefix?: string;
  values: RecipeFormValues;
}

export function RecipeFields({ form, pathPrefix = '', values }: RecipeFieldsProps): ReactNode {
  const allergens = matchAllergens(values.allergens, useEditor().plan?.patientAllergens ?? []);

  function fillEmptyFields(event: ClipboardEvent): void {
    const pastedValues = readPastedRecipe(event.clipboardData.getData('text/plain'));
    for (const field of ['title', 'recipeServingCount'] as const) {
      if (!values[field]) form.setFieldValue(pathPrefix + field, pastedValues[field]);
    }
  }

  return (
    <>
      <div className={classes.columns}>
        {Object.entries(NUTRIENT_LABELS).map(([field, label]) => (
          <NumberTextInput
            key={field}
            label={label}
            placeholder="Per portion"
            {...form.getInputProps(pathPrefix + field)}
          />
        ))}
        <TextInput
          label="Portion"
          placeholder="For example, 1 bowl (350 g)"
          className={classes.third}
          {...form.getInputProps(`${pathPrefix}portion`)}
        />
        <NumberTextInput
          label="Recipe serves"
          placeholder="1"
          {...form.getInputProps(`${pathPrefix}recipeServingCount`)}
        />
        <AllergensInput
          className={classes.half}
          {...form.getInputProps(`${pathPrefix}allergens`)}
        />
      </div>
      {allergens.length > 0 && (
        <Callout tone="danger" icon={IoWarning}>
          Her allergy list includes {formatList(allergens)}.
        </Callout>
      )}
      <MarkdownInput
        label="Ingredients and instructions"
        placeholder={
          '## Ingredients\n\n- 1 cup red lentils\n\n## Instructions\n\n1. Rinse the lentils.'
        }
        description="The list under “Ingredients” goes on her shopping list."
        {...form.getInputProps(`${pathPrefix}bodyMd`)}
        value={values.bodyMd}
        onPaste={fillEmptyFields}
      />
    </>
  );
}
