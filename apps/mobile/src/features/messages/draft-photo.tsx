import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, Text } from '../../components';
import { RADIUS, SPACING, useTheme } from '../../theme';
import { useChat } from './chat-provider';
import { PrivateImage } from './private-image';

export function DraftPhoto({ isLoading }: { isLoading: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { composer } = useChat();
  const photo = useStore(composer.store, (state) => state.draft.photo);
  const thumbnailStyle = [styles.thumbnail, { backgroundColor: colors.surface }];

  if (isLoading) {
    return (
      <View style={styles.row}>
        <ActivityIndicator color={colors.accent} style={thumbnailStyle} />
        <Text variant="label" color="textSecondary">
          {t('messages.photo.adding')}
        </Text>
      </View>
    );
  }
  if (!photo) return null;
  return (
    <View style={styles.row}>
      <PrivateImage
        accessible
        accessibilityLabel={t('messages.photo.attached')}
        imageUrl={photo.imageUrl}
        style={thumbnailStyle}
      />
      <Button
        label={t('messages.photo.remove')}
        variant="plain"
        isCompact
        onPress={() => composer.removePhoto()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  thumbnail: { width: 64, height: 64, borderRadius: RADIUS.tile },
});
