import { TagsInput, type TagsInputProps } from '@mantine/core';
import type { ReactNode } from 'react';

// The nine major allergens of US food labeling, and gluten.
const COMMON_ALLERGENS = [
  'eggs',
  'fish',
  'gluten',
  'milk',
  'peanuts',
  'sesame',
  'shellfish',
  'soy',
  'tree nuts',
  'wheat',
];

/** Patients and meals share these suggestions, because conflicts are found by name. */
export function AllergensInput(props: TagsInputProps): ReactNode {
  return (
    <TagsInput
      label="Allergens"
      placeholder="Choose or type, then press Enter"
      data={COMMON_ALLERGENS}
      splitChars={[',', ';']}
      {...props}
    />
  );
}
