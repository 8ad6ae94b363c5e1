import { notifications } from '@mantine/notifications';
import { LIMITS, type ItemContent, type PlanItem } from '@sorrel/contracts';
import {
  appendPlanItems,
  formatNumber,
  getPlanCell,
  getRowFields,
  movePlanItem,
  type PlanCell,
} from '@sorrel/domain';

import { showToast } from '../../components/toast';
import type { Editor } from './editor-context';

export function createId(): string {
  return crypto.randomUUID();
}

/** Returns false, with a message, when the server would refuse that many items. */
export function trySetItems(editor: Editor, items: PlanItem[]): boolean {
  const itemCount = items.filter((item) => editor.isDateEditable(item.date)).length;
  if (itemCount > LIMITS.planItemCount) {
    notifications.show({
      color: 'danger',
      message: `Nothing was added. That would make ${formatNumber(itemCount)} items, and the limit is ${formatNumber(LIMITS.planItemCount)}.`,
    });
    return false;
  }
  editor.setItems(items);
  return true;
}

/** Copies may land outside the visible week, so `message` confirms them. */
export function completeCopy(editor: Editor, items: PlanItem[], message: string): void {
  if (!trySetItems(editor, items)) return;
  editor.closeDialog();
  showToast(message);
}

/** Returns null when the item limit is reached. */
export function addItem(editor: Editor, content: ItemContent, cell: PlanCell): PlanItem | null {
  const item = { ...content, ...getRowFields(cell.row), id: createId(), date: cell.date };
  return trySetItems(editor, appendPlanItems(editor.items, [item])) ? item : null;
}

export function moveItem(editor: Editor, item: PlanItem, cell: PlanCell, index?: number): void {
  const { date, row } = cell;
  const { slot } = getRowFields(row);
  const newId = createId();
  editor.setItems(movePlanItem(editor.items, { item, date, slot, index, createId: () => newId }));
  editor.setSelection({
    date,
    row,
    shouldFocus: true,
    itemId: date === item.date ? item.id : newId,
  });
}

export function deleteItems(editor: Editor, items: readonly [PlanItem, ...PlanItem[]]): void {
  const deletedIds = new Set(items.map((item) => item.id));
  editor.setItems(editor.items.filter((item) => !deletedIds.has(item.id)));
  editor.setSelection({ ...getPlanCell(items[0]), shouldFocus: true });
}
