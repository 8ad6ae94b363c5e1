import type { PlanItem } from '@sorrel/contracts';
import { getPlanCell } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoArrowUndo } from 'react-icons/io5';

import { CHANGE_STYLES } from '../change-styles';
import { trySetItems } from '../editor-actions';
import { useEditor } from '../editor-context';
import { IconLabel } from '../icon-label';
import classes from './item-card.module.css';

export function RemovedItemCard({
  item,
  tabIndex,
}: {
  item: PlanItem;
  tabIndex: number;
}): ReactNode {
  const editor = useEditor();

  function restoreItem(): void {
    if (!trySetItems(editor, [...editor.items, item])) return;
    editor.setSelection({ ...getPlanCell(item), shouldFocus: true, itemId: item.id });
  }

  return (
    <button
      type="button"
      tabIndex={tabIndex}
      className={classes.card}
      data-variant="removed"
      onClick={restoreItem}
    >
      <s className={classes.title}>{item.title}</s>
      <span className={classes.badge}>{CHANGE_STYLES.removed.label}</span>
      <IconLabel icon={IoArrowUndo} tone="accent" label="Restore" />
    </button>
  );
}
