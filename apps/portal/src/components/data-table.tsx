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
