import { VisuallyHidden } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';

import classes from './data-table.module.css';

/** Columns take the widths of their header cells. */
export function DataTable(props: ComponentProps<'table'>): ReactNode {
  return (
    <div className={classes.scroller}>
      <table className={classes.table} {...props} />
    </div>
  );
}

interface DataTableHeadProps {
  columns: readonly { label: string; width?: string; isLabelHidden?: boolean }[];
}

export function DataTableHead({ columns }: DataTableHeadProps): ReactNode {
  return (
    <thead>
      <tr>
        {columns.map(({ label, width, isLabelHidden }) => (
          <th key={label} scope="col" style={{ width }}>
            {isLabelHidden ? <VisuallyHidden>{label}</VisuallyHidden> : label}
          </th>
        ))}
      </tr>
    </thead>
  );
}
