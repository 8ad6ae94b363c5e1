import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme';
import { useColumnStyle, useTabListStyle } from './content-styles';
import { ScreenTitle, type ScreenTitleProps } from './screen-title';
import { TabBarBackdrop } from './tab-bar-backdrop';

interface TabScreenProps extends ScreenTitleProps {
  /** False when the children render their own list, styled with `useTabListStyle`. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
}

export function TabScreen({
  isScrollable = true,
  refreshControl,
  children,
  ...titleProps
}: PropsWithChildren<TabScreenProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle();
  const listStyle = useTabListStyle();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[columnStyle, styles.header]}>
        <ScreenTitle {...titleProps} />
      </View>
      {isScrollable ? (
        <ScrollView contentContainerStyle={listStyle} refreshControl={refreshControl}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      <TabBarBackdrop />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
