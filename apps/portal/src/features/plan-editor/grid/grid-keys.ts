import type { PlanItem } from '@sorrel/contracts';
import { addDays, getPlanCell, getRowFields, PLAN_ROWS, type PlanCell } from '@sorrel/domain';

import type { DropData } from '../drag/drag-data';

interface GridStep {
  dayCount: number;
  rowCount: number;
}

export const STEPS_BY_KEY: Partial<Record<string, GridStep>> = {
  ArrowLeft: { dayCount: -1, rowCount: 0 },
  ArrowRight: { dayCount: 1, rowCount: 0 },
  ArrowUp: { dayCount: 0, rowCount: -1 },
  ArrowDown: { dayCount: 0, rowCount: 1 },
};

export function getAdjacentCell(cell: PlanCell, step: GridStep): PlanCell | null {
  const row = PLAN_ROWS[PLAN_ROWS.indexOf(cell.row) + step.rowCount];
  return row ? { date: addDays(cell.date, step.dayCount), row } : null;
}

/** A vertical step passes the other items of the cell before it enters the next row. */
export function getMoveDestination(
  item: PlanItem,
  cellItems: readonly PlanItem[],
  step: GridStep,
): DropData | null {
  const index = cellItems.indexOf(item) + step.rowCount;
  if (step.rowCount !== 0 && cellItems[index]) return { cell: getPlanCell(item), index };

  const cell = getAdjacentCell(getPlanCell(item), step);
  if (!cell || getRowFields(cell.row).kind !== item.kind) return null;
  return step.rowCount > 0 ? { cell, index: 0 } : { cell };
}
