import type { ComponentProps, ReactElement } from 'react';

import { COMPACT_FONT_SCALE } from '../theme';
import { Text } from './text';

/** One line of text that shrinks to fit a cell of fixed width. */
export function CompactText(props: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      {...props}
    />
  );
}
