import { getPlanRow, getRowFields, type PlanCell } from '@sorrel/domain';

import { addItem } from '../editor-actions';
import { useEditor } from '../editor-context';
import { useLoadTemplate } from './use-load-template';

/** Adds a single item to the cell at once. A program first asks for its start and mode. */
export function useAddTemplate(): (request: { templateId: string; cell: PlanCell }) => void {
  const editor = useEditor();
  return useLoadTemplate((template, { cell }) => {
    const [item] = template.items;
    if (!item || template.category === 'program') {
      editor.openDialog({ type: 'applyTemplate', template, date: cell.date });
      return;
    }
    const row = getRowFields(cell.row).kind === item.kind ? cell.row : getPlanRow(item);
    addItem(editor, item, { date: cell.date, row });
    editor.setSelection({ date: cell.date, row });
  });
}
