import type { ReactNode } from 'react';
import { IoChevronDown } from 'react-icons/io5';

import classes from './inline-select.module.css';

interface InlineSelectProps<Value> {
  label: string;
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
}

/** A native select that looks like the text around it. */
export function InlineSelect<Value extends string>({
  label,
  value,
  options,
  onChange,
}: InlineSelectProps<Value>): ReactNode {
  return (
    <span className={classes.container}>
      <select
        aria-label={label}
        className={classes.select}
        value={value}
        onChange={(event) => onChange(options[event.currentTarget.selectedIndex]?.value ?? value)}
      >
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      <IoChevronDown className={classes.chevron} size={13} />
    </span>
  );
}
