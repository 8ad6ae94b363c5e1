import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoChevronDown } from 'react-icons/io5';

import classes from './filter-select.module.css';

interface FilterSelectProps<Value extends string> {
  label: string;
  /** The label of the option that clears the filter. */
  emptyLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterSelect<Value extends string>({
  label,
  emptyLabel,
  options,
  value,
  onChange,
}: FilterSelectProps<Value>): ReactNode {
  const selectedOption = options.find((option) => option.value === value);
  return (
    <div className={classes.filter}>
      <Text span aria-hidden c="dimmed">
        {label}
      </Text>
      <Text span aria-hidden fw={600} maw={160} truncate>
        {selectedOption?.label ?? emptyLabel}
      </Text>
      <IoChevronDown size={16} />
      <select
        aria-label={label}
        className={classes.select}
        value={value ?? ''}
        onChange={({ target }) =>
          onChange(options.find((option) => option.value === target.value)?.value)
        }
      >
        <option value="">{emptyLabel}</option>
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </div>
  );
}
