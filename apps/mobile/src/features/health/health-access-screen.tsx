import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen, OpenAppButton, Text, useToast } from '../../components';
import { useDeviceAdapters } from '../../device/device-adapters-context';
import { useHealthSyncState } from '../../store';
import { HealthAccessForm } from './health-access-form';
import { useHealthStoreName } from './use-health-store-name';

/** Health access as it is reopened from Settings. */
export function HealthAccessScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { healthStore } = useDeviceAdapters();
  const { availability } = useHealthSyncState();
  const storeName = useHealthStoreName();
  return (
    <DetailScreen title={t('health.access.title')}>
      <Text color="textSecondary">{t('health.access.subtitle')}</Text>
      <HealthAccessForm
        note={t('health.keptDataNote')}
        submitLabel={t('common.save')}
        onSaved={() => showToast({ message: t('health.access.saved') })}
      />
      {/* The system stops showing its dialog after a denial, so only its own app can undo one. */}
      {availability === 'available' && (
        <OpenAppButton
          label={t('health.openStore', { storeName })}
          openApp={healthStore.openSettings}
        />
      )}
    </DetailScreen>
  );
}
