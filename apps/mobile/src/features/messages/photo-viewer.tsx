import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components';
import { SPACING, useTheme } from '../../theme';
import { PrivateImage } from './private-image';
import { ZoomView } from './zoom-view';

const MAX_ZOOM_SCALE = 4;

interface PhotoViewerProps {
  imageUrl: string;
  onClose: () => void;
}

export function PhotoViewer({ imageUrl, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={[styles.fill, { backgroundColor: colors.background }]}>
        <ZoomView maxScale={MAX_ZOOM_SCALE}>
          <PrivateImage
            accessible
            accessibilityLabel={t('messages.photo.fullSize')}
            imageUrl={imageUrl}
            contentFit="contain"
            allowDownscaling={false}
            style={styles.fill}
          />
        </ZoomView>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={onClose}
          style={[styles.close, { top: insets.top + SPACING.sm, right: insets.right + SPACING.lg }]}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  close: { position: 'absolute' },
});
