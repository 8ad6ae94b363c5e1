import { TextInput, type TextInputProps } from '@mantine/core';
import { LIMITS } from '@sorrel/contracts';
import type { ReactNode } from 'react';
import { IoSearch } from 'react-icons/io5';

export const SEARCH_DEBOUNCE_MS = 250;

interface SearchInputProps extends Omit<TextInputProps, 'onChange'> {
  /** The accessible name and the placeholder. */
  label: string;
  onChange: (search: string) => void;
}

export function SearchInput({ label, onChange, ...inputProps }: SearchInputProps): ReactNode {
  return (
    <TextInput
      type="search"
      radius="xl"
      autoComplete="off"
      aria-label={label}
      placeholder={label}
      maxLength={LIMITS.nameLength}
      leftSection={<IoSearch size={18} />}
      leftSectionProps={{ style: { paddingLeft: 8 } }}
      leftSectionPointerEvents="none"
      onChange={(event) => onChange(event.currentTarget.value)}
      {...inputProps}
    />
  );
}
