import type { PropsWithChildren, ReactElement } from 'react';
import { BackHandler, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { BrandMark } from '../../components';
import { SPACING, useTheme } from '../../theme';

/** An opaque layer above everything in the app, including natively presented modals. */
export function LockOverlay({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const coverStyle = [StyleSheet.absoluteFill, { backgroundColor: colors.background }];
  const content = (
    <View aria-modal testID="app-cover" style={coverStyle}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <BrandMark size={88} />
        {children}
      </ScrollView>
    </View>
  );

  // iOS cannot present a Modal while another one is presented.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  // The outer view hides the app during the frames before the Modal's window appears.
  return (
    <View style={coverStyle}>
      <Modal
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={() => BackHandler.exitApp()}
      >
        {content}
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
});
