import type { PlanItem, TemplateSummary } from '@sorrel/contracts';
import { getRowFields, getTemplateCategory, type PlanCell, type PlanRow } from '@sorrel/domain';

export type DragData = { item: PlanItem } | { template: TemplateSummary };

export interface DropData {
  cell: PlanCell;
  /** The index of the item under the pointer. */
  index?: number;
}

/** An item stays in the rows of its kind. A program can start from any row. */
export function isRowAccepted(dragData: DragData, row: PlanRow): boolean {
  const { kind } = getRowFields(row);
  if ('item' in dragData) return dragData.item.kind === kind;
  return [getTemplateCategory(kind), 'program'].includes(dragData.template.category);
}
