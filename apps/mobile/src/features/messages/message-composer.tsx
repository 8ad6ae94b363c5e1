import { isDraftSendable } from '@sorrel/client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../../components';
import { useDeviceAdapters } from '../../device/device-adapters-context';
import { SIZE, SPACING, TYPOGRAPHY, useIsLargeText, useLayout, useTheme } from '../../theme';
import { useChat } from './chat-provider';
import { ComposerNotice } from './composer-notice';
import { DraftPhoto } from './draft-photo';

export function MessageComposer(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const isLargeText = useIsLargeText();
  const { photoPicker } = useDeviceAdapters();
  const { composer } = useChat();
  const state = useStore(composer.store);
  const { text, isSendRequested } = state.draft;
  // Lasts until the photo is converted. On iOS, a second picker leaves the first call pending.
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const isAddingPhoto = isPickingPhoto || state.isUploadingPhoto;
  const isSendEnabled = isDraftSendable(state) && !isSendRequested && !isPickingPhoto;

  async function addPhoto(): Promise<void> {
    setIsPickingPhoto(true);
    try {
      const bytes = await photoPicker.pickPhoto();
      if (bytes) await composer.attachPhoto(bytes);
    } catch {
      composer.setPhotoError('not_image');
    } finally {
      setIsPickingPhoto(false);
    }
  }

  return (
    <View style={styles.composer}>
      <ComposerNotice />
      <DraftPhoto isLoading={isAddingPhoto} />
      <View style={styles.row}>
        <View
          style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}
        >
          <IconButton
            icon="image-outline"
            label={t('messages.photo.add')}
            variant="plain"
            size={SIZE.control - 2}
            isDisabled={isAddingPhoto}
            onPress={() => void addPhoto()}
          />
          <TextInput
            aria-label={t('messages.inputLabel')}
            placeholder={t(
              isNarrow || isLargeText ? 'messages.shortPlaceholder' : 'messages.inputLabel',
            )}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.accent}
            multiline
            value={text}
            onChangeText={(nextText) => composer.setText(nextText)}
            style={[styles.input, { color: colors.textPrimary }]}
          />
        </View>
        <IconButton
          icon={isSendRequested ? 'time-outline' : 'arrow-up'}
          label={t('messages.send')}
          variant={isSendEnabled ? 'primary' : 'muted'}
          size={SIZE.control}
          isDisabled={!isSendEnabled}
          onPress={() => composer.sendDraft()}
          style={!isSendEnabled && { backgroundColor: colors.divider }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACING.sm, paddingTop: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: 1,
    borderRadius: SIZE.control / 2,
  },
  input: {
    flex: 1,
    alignSelf: 'center',
    maxHeight: 130,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    paddingLeft: 0,
    paddingRight: SPACING.lg,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
