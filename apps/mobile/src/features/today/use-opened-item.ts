import { router } from 'expo-router';
import { useState } from 'react';

import { useLayout } from '../../theme';
import type { DayPlan } from './use-day-plan';

export interface OpenedItem {
  /** The item in a tablet's detail pane. Always null on a phone, which opens a route instead. */
  openedItemId: string | null;
  openItem: (itemId: string) => void;
}

export function useOpenedItem({ meals, exercises }: DayPlan): OpenedItem {
  const { isTablet } = useLayout();
  const [itemId, setItemId] = useState<string | null>(null);
  if (!isTablet)
    return { openedItemId: null, openItem: (id) => router.navigate(`/plan-items/${id}`) };

  const rows = [...meals, ...exercises];
  if (!rows.some(({ id }) => id === itemId)) {
    // The default is stored, so that marking the item does not move the pane to the next one.
    const defaultId = (rows.find(({ entry }) => !entry) ?? rows[0])?.id ?? null;
    if (defaultId !== itemId) setItemId(defaultId);
  }
  return { openedItemId: itemId, openItem: setItemId };
}
