import BottomSheet from '@gorhom/bottom-sheet';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { RADIUS, SIZE, SPACING, useLayout, useTheme } from '../theme';
import { IconButton } from './icon-button';
import { SheetBody } from './sheet-body';
import { SheetOverlay } from './sheet-overlay';
import { Text } from './text';

interface SheetProps {
  title: string;
  /** A request from the close button, the backdrop, Android's back button or a swipe. */
  onClose: () => void;
  /** Pass false while `onClose` may refuse, because a finished swipe cannot be refused. */
  isSwipeToCloseEnabled?: boolean;
  /** Actions pinned below the content and above the keyboard. */
  footer?: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. It renders through a portal, so its content
 * receives the app's root contexts but not those of the screen that opened it.
 */
export function Sheet({
  title,
  onClose,
  isSwipeToCloseEnabled = true,
  footer,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottomInset } = useLayout();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [heights, setHeights] = useState({ header: SIZE.control, body: 0, footer: 0 });

  function storeHeight(part: keyof typeof heights, event: LayoutChangeEvent): void {
    const height = Math.ceil(event.nativeEvent.layout.height);
    setHeights((previousHeights) => ({ ...previousHeights, [part]: height }));
  }

  return (
    <SheetOverlay onClose={onClose}>
      <BottomSheet
        // The default merges the whole sheet into one accessibility element on iOS.
        accessible={false}
        // Dynamic sizing measures only the scroll view, without the pinned header and footer.
        enableDynamicSizing={false}
        snapPoints={[heights.header + heights.body + heights.footer]}
        enablePanDownToClose={isSwipeToCloseEnabled}
        onClose={onClose}
        handleComponent={null}
        backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
      >
        <View onLayout={(event) => storeHeight('header', event)} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
          <View style={styles.titleRow}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" variant="muted" label={t('common.close')} onPress={onClose} />
          </View>
        </View>
        <SheetBody onLayout={(event) => storeHeight('body', event)}>{children}</SheetBody>
        <View
          onLayout={(event) => storeHeight('footer', event)}
          style={[styles.footer, { paddingBottom: isKeyboardVisible ? SPACING.md : bottomInset }]}
        >
          {footer}
        </View>
      </BottomSheet>
    </SheetOverlay>
  );
}

const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  handle: { alignSelf: 'center', width: 40, height: 5, borderRadius: RADIUS.pill },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
