import type { PlanItem } from '@sorrel/contracts';
import { formatDate, isPlanItemMarkable } from '@sorrel/domain';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen, Text, useIsInDetailPane } from '../../components';
import { useCurrentDate } from '../../store';

interface PlanItemScaffoldProps {
  item: PlanItem;
  /** Replaced by a note while the item's date is in the future. */
  actions: ReactNode;
  contentKey?: string;
}

export function PlanItemScaffold({
  item,
  actions,
  contentKey,
  children,
}: PropsWithChildren<PlanItemScaffoldProps>): ReactElement {
  const { t } = useTranslation();
  const isInPane = useIsInDetailPane();
  const isMarkable = isPlanItemMarkable(item, useCurrentDate());
  const date = formatDate(item.date, 'long');
  return (
    <DetailScreen
      title={isInPane ? undefined : date}
      contentKey={contentKey}
      footer={
        isMarkable ? (
          actions
        ) : (
          <Text variant="label" color="textSecondary" align="center">
            {t('plan.availableOn', { date })}
          </Text>
        )
      }
    >
      {children}
    </DetailScreen>
  );
}
