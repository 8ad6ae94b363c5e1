import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button, Text } from '../../components';
import { useDeviceAdapters } from '../../device/device-adapters-context';
import { ignoreError } from '../../sync/ignore-error';
import { SPACING } from '../../theme';

interface UnlockPromptProps {
  isAppActive: boolean;
  onUnlock: () => void;
}

export function UnlockPrompt({ isAppActive, onUnlock }: UnlockPromptProps): ReactElement {
  const { t } = useTranslation();
  const { biometrics } = useDeviceAdapters();
  const hasPromptedRef = useRef(false);

  async function authenticateUser(): Promise<void> {
    Keyboard.dismiss();
    const result = await ignoreError(biometrics.authenticateUser(t('appLock.unlockPrompt')));
    // Removing the device's passcode requires that passcode, and leaves no other way to unlock.
    if (result === 'authenticated' || result === 'not_enrolled') onUnlock();
  }

  // Once per lock: closing the system's prompt makes the app active again, which would reopen it.
  const authenticateOnce = useEffectEvent(() => {
    if (hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    void authenticateUser();
  });

  useEffect(() => {
    if (isAppActive) authenticateOnce();
  }, [isAppActive]);

  return (
    <View style={styles.prompt}>
      <Text role="heading" variant="title" align="center">
        {t('appLock.locked')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('appLock.instructions')}
      </Text>
      <Button
        label={t('appLock.unlock')}
        icon="lock-open-outline"
        onPress={() => void authenticateUser()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.sm, width: '100%', maxWidth: 320 },
  button: { marginTop: SPACING.lg },
});
