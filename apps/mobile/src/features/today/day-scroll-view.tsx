import { useScrollToTop } from 'expo-router';
import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBarBackdrop, useTabListStyle } from '../../components';
import { SPACING } from '../../theme';
import { useSyncRefresh } from '../sync-status/use-sync-refresh';
import { CollapsedHeader, ExpandedHeader } from './day-headers';
import type { DayHeaderProps } from './header-actions';

const COLLAPSE_OFFSET = 36;

/** Today's scrolling column, under a header that collapses. */
export function DayScrollView({
  children,
  ...headerProps
}: PropsWithChildren<DayHeaderProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const listStyle = useTabListStyle();
  const refreshProps = useSyncRefresh();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isCollapsed, setIsCollapsed] = useState(false);
  useScrollToTop(scrollViewRef);

  return (
    <View style={[styles.container, { paddingTop: insets.top }]}>
      <ScrollView
        ref={scrollViewRef}
        refreshControl={<RefreshControl {...refreshProps} />}
        scrollEventThrottle={16}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
        contentContainerStyle={[listStyle, styles.content]}
      >
        <ExpandedHeader {...headerProps} />
        {children}
      </ScrollView>
      <TabBarBackdrop />
      {isCollapsed && <CollapsedHeader {...headerProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingTop: SPACING.xs },
});
