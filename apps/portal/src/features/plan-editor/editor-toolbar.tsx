import { ActionIcon, Button, Group } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoArrowRedoOutline, IoArrowUndoOutline, IoCopyOutline } from 'react-icons/io5';

import { redoEdit, undoEdit, type EditHistory } from './edit-history';
import { useEditor } from './editor-context';
import classes from './editor-layout.module.css';
import { listWeekItems } from './editor-weeks';
import { WeekNavigation } from './week-navigation';

interface EditorToolbarProps<Value> {
  history: EditHistory<Value>;
  onHistoryChange: (history: EditHistory<Value>) => void;
  status: ReactNode;
  /** The page's own actions. */
  children: ReactNode;
}

export function EditorToolbar<Value>({
  history,
  onHistoryChange,
  status,
  children,
}: EditorToolbarProps<Value>): ReactNode {
  const editor = useEditor();

  function handleHotkey(nextHistory: EditHistory<Value>): void {
    // An open dialog shows or edits the current items, so they must not change behind it.
    if (document.querySelector('[role="dialog"]')) return;
    onHistoryChange(nextHistory);
    // The step may remove the focused card.
    if (document.activeElement?.closest('[role="gridcell"]')) {
      const { date, row } = editor.selection;
      editor.setSelection({ date, row, shouldFocus: true });
    }
  }

  useHotkeys([
    ['mod+Z', () => handleHotkey(undoEdit(history))],
    ['mod+shift+Z', () => handleHotkey(redoEdit(history))],
    ['mod+Y', () => handleHotkey(redoEdit(history))],
  ]);

  return (
    <div className={classes.toolbar}>
      <WeekNavigation />
      <div role="status" className={classes.status}>
        {status}
      </div>
      <Group gap="xs" ml="auto">
        <Group gap={0}>
          <ActionIcon
            aria-label="Undo"
            title="Undo"
            className={classes.historyButton}
            disabled={history.past.length === 0}
            onClick={() => onHistoryChange(undoEdit(history))}
          >
            <IoArrowUndoOutline />
          </ActionIcon>
          <ActionIcon
            aria-label="Redo"
            title="Redo"
            className={classes.historyButton}
            disabled={history.future.length === 0}
            onClick={() => onHistoryChange(redoEdit(history))}
          >
            <IoArrowRedoOutline />
          </ActionIcon>
        </Group>
        <Button
          variant="default"
          leftSection={<IoCopyOutline />}
          disabled={listWeekItems(editor).length === 0}
          onClick={() => editor.openDialog({ type: 'copyWeek' })}
        >
          Copy week
        </Button>
        {children}
      </Group>
    </div>
  );
}
