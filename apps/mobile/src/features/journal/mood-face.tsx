import type { Mood } from '@sorrel/domain';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme, type ColorName } from '../../theme';

interface MoodFaceProps {
  mood: Mood;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text beside it names the mood. */
export function MoodFace({ mood, size = 30, color = mood.tone }: MoodFaceProps): ReactElement {
  const lineColor = useTheme().colors[color];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Circle cx={8.7} cy={9.8} r={1.3} fill={lineColor} />
      <Circle cx={15.3} cy={9.8} r={1.3} fill={lineColor} />
      <G stroke={lineColor} strokeWidth={1.6} strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={12} cy={12} r={10} fill="none" />
        <Path d={mood.mouthPath} fill={mood.mouthPath.endsWith('Z') ? lineColor : 'none'} />
      </G>
    </Svg>
  );
}
