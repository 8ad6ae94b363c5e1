import type { LogType } from '@sorrel/contracts';

import type { IconName } from '../../components';
import type { Tone } from '../../theme';

export const LOG_TYPE_STYLES: Record<LogType, { icon: IconName; tone: Tone }> = {
  food: { icon: 'restaurant', tone: 'food' },
  activity: { icon: 'walk', tone: 'activity' },
  steps: { icon: 'footsteps', tone: 'activity' },
  active_energy: { icon: 'flame', tone: 'activity' },
  body: { icon: 'body', tone: 'accent' },
  water: { icon: 'water', tone: 'water' },
  sleep: { icon: 'moon', tone: 'sleep' },
};
