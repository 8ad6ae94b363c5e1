import type { PlanItemChange } from '@sorrel/domain';
import type { IconType } from 'react-icons';
import { IoAddCircle, IoRemoveCircle, IoSyncCircle } from 'react-icons/io5';

import type { Tone } from '../../theme/tones';

export const CHANGE_STYLES: Record<
  PlanItemChange['type'],
  { label: string; tone: Tone; icon: IconType }
> = {
  added: { label: 'Added', tone: 'food', icon: IoAddCircle },
  changed: { label: 'Changed', tone: 'accent', icon: IoSyncCircle },
  removed: { label: 'Removed', tone: 'neutral', icon: IoRemoveCircle },
};
