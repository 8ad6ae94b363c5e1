import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type HostInstance, type ViewProps } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { SPACING } from '../theme';

const FIELD_LABEL_OFFSET = 40;

/** Scrolls, and brings the focused field into view after the keyboard has shortened the sheet. */
export function SheetBody({
  onLayout,
  children,
}: Pick<ViewProps, 'onLayout' | 'children'>): ReactElement {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      // React Native's declaration omits the null that it returns without a focused input.
      const input = TextInput.State.currentlyFocusedInput() as HostInstance | null;
      if (!input || !contentRef.current) return;
      input.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FIELD_LABEL_OFFSET) });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} onLayout={onLayout} style={styles.content}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
