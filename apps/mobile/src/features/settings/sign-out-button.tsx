import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ConfirmSheet } from '../../components';
import { useSessionActions, useSyncStatus } from '../../store';
import { useUnsentMessageCount } from '../messages/use-unsent-message-count';
import { SPACING } from '../../theme';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSessionActions();
  const unsentCount = useSyncStatus().unsentCount + useUnsentMessageCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsentRecords = unsentCount > 0;

  function confirmSignOut(): void {
    setIsConfirming(false);
    void signOut();
  }

  return (
    <>
      <Button
        label={t('settings.signOut.label')}
        variant="outlined"
        icon="log-out-outline"
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.signOut.title')}
          message={
            hasUnsentRecords
              ? t('settings.signOut.unsent', { count: unsentCount })
              : t('settings.signOut.message')
          }
          confirmLabel={t(`settings.signOut.${hasUnsentRecords ? 'confirmUnsent' : 'confirm'}`)}
          cancelLabel={t('settings.signOut.cancel')}
          isDestructive={hasUnsentRecords}
          onConfirm={confirmSignOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.md },
});
