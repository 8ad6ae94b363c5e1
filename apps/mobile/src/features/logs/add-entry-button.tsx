import type { CalendarDate } from '@sorrel/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingAddButton } from '../../navigation/floating-add-button';
import { LogEntrySheet } from '../log-form/log-entry-sheet';

export function AddEntryButton({ date }: { date: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <FloatingAddButton label={t('logForm.createTitle')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <LogEntrySheet target={{ date, type: 'food' }} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
