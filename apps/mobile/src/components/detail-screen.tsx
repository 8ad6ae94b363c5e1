import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING, useLayout, useTheme } from '../theme';
import { useColumnStyle } from './content-styles';
import { NavigationBar } from './navigation-bar';
import { useIsInDetailPane } from './split-view';

interface DetailScreenProps {
  title?: string | ReactElement;
  headerAction?: ReactNode;
  /** Actions pinned below the content and above the keyboard. */
  footer?: ReactNode;
  hasBackButton?: boolean;
  /** False when the children render their own list. */
  isScrollable?: boolean;
  /** A new value remounts the content, which then starts at its top. */
  contentKey?: string;
}

/** A screen above the tabs, or the content of a `SplitView`'s detail pane. */
export function DetailScreen({
  title,
  headerAction,
  footer,
  hasBackButton = true,
  isScrollable = true,
  contentKey,
  children,
}: PropsWithChildren<DetailScreenProps>): ReactElement {
  const { colors, shadows } = useTheme();
  const { bottomInset } = useLayout();
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle();
  const isInPane = useIsInDetailPane();
  const [footerHeight, setFooterHeight] = useState(0);

  const paddingBottom = SPACING.lg + (footer || isInPane ? 0 : insets.bottom);
  const footerStyle = isInPane
    ? [styles.paneFooter, { borderColor: colors.divider }]
    : [styles.screenFooter, { paddingBottom: bottomInset, boxShadow: shadows.floating }];

  return (
    <View style={[styles.screen, { paddingTop: isInPane ? SPACING.md : insets.top }]}>
      <NavigationBar
        title={title}
        action={headerAction}
        hasBackButton={hasBackButton && !isInPane}
      />
      {isScrollable ? (
        <KeyboardAwareScrollView
          key={contentKey}
          bottomOffset={footerHeight + 2 * SPACING.xl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[columnStyle, styles.content, { paddingBottom }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset - SPACING.md }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[footerStyle, { backgroundColor: colors.surface }]}
          >
            <View style={[columnStyle, styles.actions]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm },
  screenFooter: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  paneFooter: { borderTopWidth: 1, paddingBottom: SPACING.lg },
  actions: { gap: SPACING.md, paddingTop: SPACING.lg },
});
