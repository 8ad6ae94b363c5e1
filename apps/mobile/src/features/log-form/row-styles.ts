import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';

/** Controls of equal width, side by side. */
export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1 },
});
