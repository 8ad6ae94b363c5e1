import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlanItemDetail } from './plan-item-detail';

export function PlanItemScreen(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return <PlanItemDetail itemId={itemId} />;
}
