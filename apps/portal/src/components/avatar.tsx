import { Center } from '@mantine/core';
import { getInitials } from '@sorrel/domain';
import type { ReactNode } from 'react';

import { getToneStyle, type Tone } from '../theme/tones';

const AVATAR_TONES: readonly Tone[] = ['accent', 'activity', 'sleep', 'water', 'food'];

function getNameTone(name: string): Tone {
  const checksum = new TextEncoder().encode(name).reduce((sum, byte) => sum + byte, 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'accent';
}

interface AvatarProps {
  name: string;
  /** Defaults to a tone derived from `name`. */
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone = getNameTone(name), size = 42 }: AvatarProps): ReactNode {
  return (
    <Center
      component="span"
      aria-hidden
      w={size}
      h={size}
      bdrs="xl"
      flex="none"
      fz={Math.round(size * 0.36)}
      fw={600}
      style={getToneStyle(tone)}
    >
      {getInitials(name)}
    </Center>
  );
}
