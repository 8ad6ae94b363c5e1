import { getPlanRow } from '@sorrel/domain';
import type { ReactNode } from 'react';

import { Dialog } from '../../../components/dialog';
import { useEditor } from '../editor-context';
import { ItemDetails } from '../item-details';
import { ItemFormDialog } from '../item-form/item-form-dialog';
import { ROW_STYLES } from '../row-styles';
import { ApplyTemplateDialog } from './apply-template-dialog';
import { CopyDayDialog } from './copy-day-dialog';
import { CopyItemDialog } from './copy-item-dialog';
import { CopyWeekDialog } from './copy-week-dialog';
import { MoveItemDialog } from './move-item-dialog';
import { SaveTemplateDialog } from './save-template-dialog';

export function EditorDialogs(): ReactNode {
  const { dialog, labels, closeDialog } = useEditor();
  if (!dialog) return null;

  switch (dialog.type) {
    case 'itemForm':
      return <ItemFormDialog cell={dialog.cell} item={dialog.item} />;
    case 'moveItem':
      return <MoveItemDialog item={dialog.item} />;
    case 'copyItem':
      return <CopyItemDialog item={dialog.item} />;
    case 'copyDay':
      return <CopyDayDialog sourceDate={dialog.date} />;
    case 'copyWeek':
      return <CopyWeekDialog />;
    case 'applyTemplate':
      return <ApplyTemplateDialog template={dialog.template} initialDate={dialog.date} />;
    case 'saveTemplate':
      return <SaveTemplateDialog items={dialog.items} startDate={dialog.startDate} />;
    case 'viewItem': {
      const { item } = dialog;
      const { label, icon, tone } = ROW_STYLES[getPlanRow(item)];
      return (
        <Dialog
          title={item.title}
          description={`${label} · ${labels.formatDay(item.date)}`}
          icon={icon}
          tone={tone}
          width={680}
          onClose={closeDialog}
        >
          <ItemDetails item={item} />
        </Dialog>
      );
    }
  }
}
