import type { CalendarDate, PlanItem, Template } from '@sorrel/contracts';
import type { PlanCell } from '@sorrel/domain';
import { useState } from 'react';

type EditorDialog =
  | { type: 'itemForm'; cell: PlanCell; item?: PlanItem }
  | { type: 'viewItem' | 'moveItem' | 'copyItem'; item: PlanItem }
  | { type: 'copyDay'; date: CalendarDate }
  | { type: 'copyWeek' }
  | { type: 'applyTemplate'; template: Template; date: CalendarDate }
  | { type: 'saveTemplate'; items: PlanItem[]; startDate: CalendarDate };

interface GridSelection extends PlanCell {
  /** Set when the grid must move the keyboard focus to the cell. */
  shouldFocus?: boolean;
  /** The item to focus. The default is the cell's first control. */
  itemId?: string;
}

export interface EditorView {
  /** The grid shows the week of the selected cell. */
  selection: GridSelection;
  setSelection: (selection: GridSelection) => void;
  dialog: EditorDialog | null;
  openDialog: (dialog: EditorDialog) => void;
  closeDialog: () => void;
}

export function useEditorView(initialDate: CalendarDate): EditorView {
  const [selection, setSelection] = useState<GridSelection>({
    date: initialDate,
    row: 'breakfast',
  });
  const [dialog, setDialog] = useState<EditorDialog | null>(null);
  return {
    selection,
    setSelection,
    dialog,
    openDialog: setDialog,
    closeDialog: () => setDialog(null),
  };
}
