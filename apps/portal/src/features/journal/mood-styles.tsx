import type { ReactNode } from 'react';
import type { IconBaseProps, IconType } from 'react-icons';

import type { Tone } from '../../theme/tones';

interface MoodStyle {
  label: string;
  icon: IconType;
  tone: Tone;
}

function createFaceIcon(mouthPath: string): IconType {
  return function FaceIcon({ size }: IconBaseProps): ReactNode {
    return (
      <svg aria-hidden width={size} height={size} viewBox="1 1 22 22" fill="currentColor">
        <circle cx={8.6} cy={9.6} r={1.25} />
        <circle cx={15.4} cy={9.6} r={1.25} />
        <g
          fill="none"
          stroke="currentColor"
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <circle cx={12} cy={12} r={10} />
          <path d={mouthPath} />
        </g>
      </svg>
    );
  };
}

const NEUTRAL_MOOD: MoodStyle = {
  label: 'Feeling okay',
  icon: createFaceIcon('M8.5 15.2h7'),
  tone: 'water',
};

const MOOD_STYLES: Record<number, MoodStyle> = {
  1: { label: 'Feeling very low', icon: createFaceIcon('M8 17q4-6 8 0'), tone: 'accent' },
  2: { label: 'Feeling low', icon: createFaceIcon('M8.5 16.2q3.5-3 7 0'), tone: 'sleep' },
  3: NEUTRAL_MOOD,
  4: { label: 'Feeling good', icon: createFaceIcon('M8.2 14.4q3.8 4 7.6 0'), tone: 'food' },
  5: {
    label: 'Feeling great',
    icon: createFaceIcon('M7.8 13.8h8.4a4.2 4.2 0 0 1-8.4 0z'),
    tone: 'activity',
  },
};

export function getMoodStyle(mood: number): MoodStyle {
  return MOOD_STYLES[mood] ?? NEUTRAL_MOOD;
}
