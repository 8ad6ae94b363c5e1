import { Center } from '@mantine/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

import { getToneStyle, type Tone } from '../theme/tones';

interface IconTileProps {
  icon: IconType;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon: Icon, tone = 'accent', size = 38 }: IconTileProps): ReactNode {
  return (
    <Center
      component="span"
      w={size}
      h={size}
      bdrs={size * 0.3}
      flex="none"
      style={getToneStyle(tone)}
    >
      <Icon size="52%" />
    </Center>
  );
}
