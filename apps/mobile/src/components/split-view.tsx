import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING, useLayout, useTheme } from '../theme';

const DetailPaneContext = createContext(false);

export function useIsInDetailPane(): boolean {
  return use(DetailPaneContext);
}

interface SplitViewProps {
  list: ReactNode;
  /** Rendered on tablets only. A phone opens the details as a route. */
  detail: ReactNode;
}

export function SplitView({ list, detail }: SplitViewProps): ReactElement {
  const { colors, shadows } = useTheme();
  const { isTablet, listPaneWidth, margin, bottomInset } = useLayout();
  const insets = useSafeAreaInsets();
  const paneStyle = {
    marginTop: insets.top + SPACING.lg,
    marginRight: margin,
    marginBottom: bottomInset,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  };
  return (
    <View style={styles.row}>
      <View style={{ width: listPaneWidth }}>{list}</View>
      {isTablet && (
        <View style={[styles.detailPane, paneStyle]}>
          <DetailPaneContext value>{detail}</DetailPaneContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  detailPane: { flex: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
});
