import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme';

const BLADE_PATH =
  'M24 3C31 8 35.5 18 35.5 28C35.5 33 34.5 37 32.5 38.5C29.5 38 26.5 36 24 33.5C21.5 36 18.5 38 15.5 38.5C13.5 37 12.5 33 12.5 28C12.5 18 17 8 24 3Z';
const STEM_PATH = 'M24 33Q24 40 25.5 45';
const VEINS_PATH = 'M24 12V31M24 21l4.5-4M24 21l-4.5-4M24 28.5l7-5.5M24 28.5l-7-5.5';

interface BrandMarkProps {
  size: number;
  isMuted?: boolean;
}

export function BrandMark({ size, isMuted = false }: BrandMarkProps): ReactElement {
  const { colors } = useTheme();
  const tileColor = isMuted ? colors.accentMuted : colors.accent;
  const leafColor = isMuted ? colors.accent : colors.onAccent;
  return (
    <Svg width={size} height={size} viewBox="0 0 56 56" aria-hidden>
      <Rect width={56} height={56} rx={17} fill={tileColor} />
      <G transform="translate(4.5 3) rotate(28 24 24)" strokeLinecap="round" fill="none">
        <Path d={BLADE_PATH} fill={leafColor} />
        <Path d={STEM_PATH} stroke={leafColor} strokeWidth={2.4} />
        <Path d={VEINS_PATH} stroke={tileColor} strokeWidth={1.7} />
      </G>
    </Svg>
  );
}
