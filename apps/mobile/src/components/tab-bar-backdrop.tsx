import type { ReactElement } from 'react';

import { SPACING, useLayout, useTheme } from '../theme';
import { VerticalGradient } from './vertical-gradient';

/** Fades out the content that scrolls behind the floating tab bar. */
export function TabBarBackdrop(): ReactElement {
  const { colors } = useTheme();
  const { tabBarInset } = useLayout();
  return (
    <VerticalGradient
      frame={{ bottom: 0, width: '100%', height: tabBarInset + SPACING.sm }}
      stops={[
        { offset: 0, color: colors.background, opacity: 0 },
        { offset: 0.4, color: colors.background },
      ]}
    />
  );
}
