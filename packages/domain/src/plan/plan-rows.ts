import type { CalendarDate, ItemContent, PlanItem } from '@sorrel/contracts';

/** The parts of a day in display order: meals by slot, then one row for each other kind. */
export const PLAN_ROWS = [
  'breakfast',
  'lunch',
  'dinner',
  'snack',
  'any',
  'exercise',
  'tip',
  'motivation',
] as const;
export type PlanRow = (typeof PLAN_ROWS)[number];

/** One row of one day. `PlanItem.order` sorts the items of a cell. */
export interface PlanCell {
  date: CalendarDate;
  row: PlanRow;
}

type RowFields = Pick<ItemContent, 'kind' | 'slot'>;

export function getPlanRow({ kind, slot }: RowFields): PlanRow {
  return kind === 'meal' ? slot : kind;
}

export function getRowFields(row: PlanRow): RowFields {
  return row === 'exercise' || row === 'tip' || row === 'motivation'
    ? { kind: row, slot: 'any' }
    : { kind: 'meal', slot: row };
}

export function getPlanCell(item: PlanItem): PlanCell {
  return { date: item.date, row: getPlanRow(item) };
}

/** Keys compare as strings in display order. */
export function getCellKey({ date, row }: PlanCell): string {
  return `${date}/${PLAN_ROWS.indexOf(row)}`;
}

export function getItemCellKey(item: PlanItem): string {
  return getCellKey(getPlanCell(item));
}
