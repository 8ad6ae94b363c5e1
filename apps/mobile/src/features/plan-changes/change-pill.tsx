import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../components';
import { usePlanChanges } from '../../store';

/** Says how the latest plan update changed the item, if it did. */
export function ChangePill({ itemId }: { itemId: string }): ReactElement | null {
  const { t } = useTranslation();
  const change = usePlanChanges().itemChanges.find(({ item }) => item.id === itemId);
  if (!change) return null;
  return (
    <Pill
      label={t(`planChanges.types.${change.type}`)}
      tone={change.type === 'removed' ? 'neutral' : 'accent'}
    />
  );
}
