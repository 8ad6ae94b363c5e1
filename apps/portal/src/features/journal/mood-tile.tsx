import { Center } from '@mantine/core';
import type { Mood } from '@sorrel/domain';
import type { ReactNode } from 'react';

import { getToneStyle } from '../../theme/tones';

/** Decorative: the text beside it names the mood. */
export function MoodTile({ mood }: { mood: Mood }): ReactNode {
  return (
    <Center w={46} h={46} flex="none" bdrs="var(--radius-tile)" style={getToneStyle(mood.tone)}>
      <svg aria-hidden width={30} height={30} viewBox="0 0 24 24" fill="currentColor">
        <circle cx={8.7} cy={9.8} r={1.3} />
        <circle cx={15.3} cy={9.8} r={1.3} />
        <g stroke="currentColor" strokeWidth={1.6} strokeLinecap="round" strokeLinejoin="round">
          <circle cx={12} cy={12} r={10} fill="none" />
          <path d={mood.mouthPath} fill={mood.mouthPath.endsWith('Z') ? 'currentColor' : 'none'} />
        </g>
      </svg>
    </Center>
  );
}
