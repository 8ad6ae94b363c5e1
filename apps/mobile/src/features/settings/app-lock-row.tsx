import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { useDeviceAdapters } from '../../device/device-adapters-context';
import { usePersistedValue, useSessionActions } from '../../store';
import { APP_LOCK_SETTING } from '../app-lock/app-lock-setting';
import { useRecordWrite } from '../sync-status/use-record-write';
import { SettingSwitchRow } from './setting-switch-row';

export function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const { biometrics } = useDeviceAdapters();
  const showToast = useToast();
  const awaitWrite = useRecordWrite();
  const { setUnlocked } = useSessionActions();
  const [isEnabled, setIsEnabled] = usePersistedValue(APP_LOCK_SETTING);

  // Authenticating first proves that she will be able to unlock.
  async function enableLock(): Promise<void> {
    const result = await biometrics.authenticateUser(t('appLock.enablePrompt'));
    if (result === 'authenticated') {
      setUnlocked(true);
      await awaitWrite(setIsEnabled(true));
    } else if (result === 'not_enrolled') {
      showToast({ message: t('appLock.notEnrolled'), isError: true });
    }
  }

  return (
    <SettingSwitchRow
      icon="lock-closed"
      title={t('appLock.title')}
      subtitle={t('appLock.description')}
      value={isEnabled}
      saveValue={(value) => (value ? enableLock() : awaitWrite(setIsEnabled(false)))}
    />
  );
}
