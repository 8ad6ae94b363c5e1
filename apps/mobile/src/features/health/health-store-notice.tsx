import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Callout, OpenAppButton } from '../../components';
import { useHealthSyncState } from '../../store';
import { useHealthStoreName } from './use-health-store-name';

const HEALTH_CONNECT_INSTALL_URL = 'market://details?id=com.google.android.apps.healthdata';

/** Explains why the health store cannot be used. Renders nothing while it is available. */
export function HealthStoreNotice(): ReactElement | null {
  const { t } = useTranslation();
  const storeName = useHealthStoreName();
  const { availability } = useHealthSyncState();
  if (availability === 'available') return null;
  return (
    <>
      <Callout
        tone="warning"
        message={t(`health.${availability}.message`, { storeName })}
        detail={t(`health.${availability}.detail`)}
      />
      {availability === 'install_required' && (
        <OpenAppButton
          label={t('health.install')}
          openApp={() => Linking.openURL(HEALTH_CONNECT_INSTALL_URL)}
        />
      )}
    </>
  );
}
