import { useScrollToTop } from 'expo-router';
import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabListStyle } from '../../components';
import { SPACING } from '../../theme';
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
  const scrollViewRef = useRef<ScrollView>(null);
  const [isCollapsed, setIsCollapsed] = useState(false);
  useScrollToTop(scrollViewRef);

  return (
    <View style={[styles.container, { paddingTop: insets.top }]}>
      <ScrollView
        ref={scrollViewRef}
        scrollEventThrottle={16}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
        contentContainerStyle={[listStyle, styles.content]}
      >
        <ExpandedHeader {...headerProps} />
        {children}
      </ScrollView>
      {isCollapsed && <CollapsedHeader {...headerProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingTop: SPACING.xs },
});
