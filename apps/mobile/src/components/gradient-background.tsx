import type { ReactElement } from 'react';

import { SIZE, useTheme } from '../theme';
import { VerticalGradient } from './vertical-gradient';

/** Fades from the top of its parent into the screen's background. */
export function GradientBackground({ height = SIZE.gradient }: { height?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <VerticalGradient
      frame={{ top: 0, width: '100%', height }}
      stops={[
        { offset: 0, color: colors.gradientStart },
        { offset: 0.55, color: colors.gradientMiddle },
        { offset: 1, color: colors.background },
      ]}
    />
  );
}
