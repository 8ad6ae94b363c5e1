import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './confirm-sheet';

interface DiscardChangesSheetProps {
  onDiscard: () => void;
  onCancel: () => void;
}

/** Asks before a form with unsaved input closes. Open while it is mounted. */
export function DiscardChangesSheet({
  onDiscard,
  onCancel,
}: DiscardChangesSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.discardChanges.confirm')}
      cancelLabel={t('common.discardChanges.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
