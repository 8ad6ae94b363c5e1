import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, useIsInDetailPane } from '../../components';
import { SPACING } from '../../theme';

/** A card on a phone. A tablet's detail pane is already a card. */
export function DetailSection({ children }: PropsWithChildren): ReactElement {
  if (useIsInDetailPane()) return <View style={[styles.section, styles.inPane]}>{children}</View>;
  return <Card style={styles.section}>{children}</Card>;
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  inPane: { paddingBottom: SPACING.sm },
});
