import type { PlanItem } from '@sorrel/contracts';
import { findFutureOccurrences, getPlanCell } from '@sorrel/domain';
import type { ReactNode } from 'react';
import {
  IoAdd,
  IoBookmarkOutline,
  IoCopyOutline,
  IoMoveOutline,
  IoTrashOutline,
} from 'react-icons/io5';

import { ActionMenu } from '../../../components/action-menu';
import { formatCount } from '../../../text-formats';
import { useIsAdmin } from '../../session/use-session';
import { deleteItems } from '../editor-actions';
import { useEditor } from '../editor-context';
import { ROW_STYLES } from '../row-styles';
import classes from './item-card.module.css';

export function ItemMenu({ item }: { item: PlanItem }): ReactNode {
  const editor = useEditor();
  const isAdmin = useIsAdmin();
  const { openDialog } = editor;
  const cell = getPlanCell(item);
  const isReadOnly = !editor.isDateEditable(item.date);
  const occurrences = findFutureOccurrences(editor.items, item);

  return (
    <div className={classes.menu}>
      <ActionMenu
        label={`Actions for ${item.title}`}
        actions={[
          {
            label: `Add another ${ROW_STYLES[cell.row].noun}`,
            icon: IoAdd,
            isHidden: isReadOnly,
            onSelect: () => openDialog({ type: 'itemForm', cell }),
          },
          {
            label: 'Move to…',
            icon: IoMoveOutline,
            isHidden: isReadOnly,
            onSelect: () => openDialog({ type: 'moveItem', item }),
          },
          {
            label: 'Copy to…',
            icon: IoCopyOutline,
            onSelect: () => openDialog({ type: 'copyItem', item }),
          },
          {
            label: 'Save as template',
            icon: IoBookmarkOutline,
            isHidden: !isAdmin,
            onSelect: () =>
              openDialog({ type: 'saveTemplate', items: [item], startDate: item.date }),
          },
          {
            label: 'Delete',
            icon: IoTrashOutline,
            isHidden: isReadOnly,
            onSelect: () => deleteItems(editor, [item]),
          },
          {
            label: `Delete with ${formatCount(occurrences.length, 'later repeat')}`,
            icon: IoTrashOutline,
            isHidden: isReadOnly || occurrences.length === 0,
            onSelect: () => deleteItems(editor, [item, ...occurrences]),
          },
        ]}
      />
    </div>
  );
}
