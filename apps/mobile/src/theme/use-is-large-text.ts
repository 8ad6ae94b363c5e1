import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE } from './dimensions';

/** True when the system's text size needs the room that icons and extra columns take. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}
