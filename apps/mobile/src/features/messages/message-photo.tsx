import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Touchable } from '../../components';
import { useTheme } from '../../theme';
import { PhotoViewer } from './photo-viewer';
import { PrivateImage } from './private-image';

export function MessagePhoto({ imageUrl }: { imageUrl: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceMuted }]}>
      {hasFailed ? (
        <Button
          label={t('messages.photo.retry')}
          variant="plain"
          isCompact
          onPress={() => setHasFailed(false)}
        />
      ) : (
        <Touchable
          aria-label={t('messages.photo.view')}
          onPress={() => setIsViewerOpen(true)}
          style={styles.image}
        >
          <PrivateImage
            imageUrl={imageUrl}
            onError={() => setHasFailed(true)}
            style={styles.image}
          />
        </Touchable>
      )}
      {isViewerOpen && <PhotoViewer imageUrl={imageUrl} onClose={() => setIsViewerOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // A fixed ratio keeps the thread from shifting while photos load.
  frame: { aspectRatio: 4 / 3, justifyContent: 'center', overflow: 'hidden', borderRadius: 18 },
  image: { flex: 1 },
});
