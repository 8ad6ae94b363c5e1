import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACING, useTheme } from '../theme';
import { useSheetStackEntry } from './sheet-provider';
import { useToast } from './toast-provider';

/** The backdrop, and the area between the status bar and the keyboard that a sheet may fill. */
export function SheetOverlay({
  onClose,
  children,
}: PropsWithChildren<{ onClose: () => void }>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isTopmost } = useSheetStackEntry();
  const showToast = useToast();
  const requestClose = useEffectEvent(onClose);

  // An earlier toast's Undo button would cover the sheet's fields and receive their taps.
  useEffect(() => showToast(null), [showToast]);

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    // Android calls the latest listener first, so the topmost sheet receives the event.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <View
        aria-hidden={!isTopmost}
        onAccessibilityEscape={onClose}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View entering={FadeIn} exiting={FadeOut} style={StyleSheet.absoluteFill}>
          <Pressable
            aria-hidden
            onPress={() => onClose()}
            style={[styles.fill, { backgroundColor: colors.backdrop }]}
          />
        </Animated.View>
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
          <Animated.View
            exiting={SlideOutDown}
            pointerEvents="box-none"
            style={[styles.column, { marginTop: insets.top + SPACING.sm }]}
          >
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZE.column },
});
