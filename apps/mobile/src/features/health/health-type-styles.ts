import type { HealthType } from '@sorrel/contracts';

import type { IconName } from '../../components';
import type { Tone } from '../../theme';

export const HEALTH_TYPE_STYLES: Record<HealthType, { icon: IconName; tone: Tone }> = {
  steps: { icon: 'footsteps', tone: 'activity' },
  active_energy: { icon: 'flame', tone: 'food' },
  weight: { icon: 'scale', tone: 'accent' },
  sleep: { icon: 'moon', tone: 'sleep' },
  water: { icon: 'water', tone: 'water' },
  workouts: { icon: 'barbell', tone: 'activity' },
};
