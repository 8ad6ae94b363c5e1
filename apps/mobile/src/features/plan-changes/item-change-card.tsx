import { getPlanRow, type PlanItemChange } from '@sorrel/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components';
import { PlanItemCard } from '../plan/plan-item-card';
import { ChangePill } from './change-pill';
import { describeChange } from './describe-change';

const KIND_STYLES = {
  meal: { icon: 'restaurant', tone: 'food' },
  exercise: { icon: 'walk', tone: 'activity' },
  tip: { icon: 'bulb-outline', tone: 'sleep' },
  motivation: { icon: 'heart', tone: 'accent' },
} as const;

export function ItemChangeCard({ change }: { change: PlanItemChange }): ReactElement {
  const { t } = useTranslation();
  const { item } = change;
  const { icon, tone } = KIND_STYLES[item.kind];
  const hasDetails =
    change.type !== 'removed' && (item.kind === 'meal' || item.kind === 'exercise');
  return (
    <PlanItemCard
      tone={tone}
      leading={<IconTile icon={icon} tone={tone} />}
      overline={t(`plan.rows.${getPlanRow(item)}`)}
      title={item.title}
      summary={describeChange(change)}
      pills={<ChangePill itemId={item.id} />}
      onOpen={hasDetails ? () => router.navigate(`/plan-items/${item.id}`) : undefined}
    />
  );
}
