import { Button, Group, Stack, Text, TextInput, Title } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { LIMITS } from '@sorrel/contracts';
import type { ReactNode } from 'react';
import { IoAdd } from 'react-icons/io5';

import { createId } from '../editor-actions';
import { getRecipeFormValues, type ItemFormValues } from './item-form-values';
import classes from './item-form.module.css';
import { RecipeFields } from './recipe-fields';
import { TemplateSelect } from './template-select';

export function AlternativeFields({
  form,
}: {
  form: UseFormReturnType<ItemFormValues>;
}): ReactNode {
  const { alternatives } = form.values;
  return (
    <>
      {alternatives.map((alternative, index) => (
        <Stack
          key={alternative.id}
          role="group"
          aria-label={`Alternative ${index + 1}`}
          className={classes.alternative}
        >
          <Group justify="space-between" mb={-8}>
            <Title order={3}>Alternative {index + 1}</Title>
            <Button variant="subtle" onClick={() => form.removeListItem('alternatives', index)}>
              Remove
            </Button>
          </Group>
          <div className={classes.nameRow}>
            <TextInput
              label="Name"
              autoComplete="off"
              autoFocus={alternative.title === ''}
              flex={1}
              {...form.getInputProps(`alternatives.${index}.title`)}
            />
            <TemplateSelect
              kind="meal"
              onSelect={(recipe) =>
                form.replaceListItem('alternatives', index, {
                  ...getRecipeFormValues(recipe),
                  id: alternative.id,
                })
              }
            />
          </div>
          <RecipeFields form={form} pathPrefix={`alternatives.${index}.`} values={alternative} />
        </Stack>
      ))}
      {alternatives.length < LIMITS.alternativeCount && (
        <Group>
          <Button
            variant="light"
            leftSection={<IoAdd />}
            onClick={() =>
              form.insertListItem('alternatives', { ...getRecipeFormValues({}), id: createId() })
            }
          >
            Add an alternative
          </Button>
          <Text c="dimmed">
            She can swap this meal for up to {LIMITS.alternativeCount} that you approve.
          </Text>
        </Group>
      )}
    </>
  );
}
