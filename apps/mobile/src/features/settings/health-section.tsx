import { healthTypeSchema } from '@sorrel/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote, ListCard, ListRow } from '../../components';
import { useHealthActions, useHealthSyncState, useProfile } from '../../store';
import { findHealthConsent, isSharedFromThisDevice } from '../../sync/health/health-consents';
import { HealthStoreNotice } from '../health/health-store-notice';
import { HEALTH_TYPE_STYLES } from '../health/health-type-styles';
import { getSharingStatus } from '../health/sharing-status';
import { useHealthStoreName } from '../health/use-health-store-name';
import { SettingSwitchRow } from './setting-switch-row';
import { SettingsSection } from './settings-section';

export function HealthSection({ onOpenAccess }: { onOpenAccess: () => void }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const storeName = useHealthStoreName();
  const { availability, results } = useHealthSyncState();
  const { startSharing, stopSharing } = useHealthActions();
  return (
    <SettingsSection title={t('settings.healthData')}>
      <HealthStoreNotice />
      <ListCard>
        {healthTypeSchema.options.map((type) => {
          const isShared = isSharedFromThisDevice(profile, type);
          const consent = findHealthConsent(profile, type);
          const status = getSharingStatus(consent, availability, results[type]);
          return (
            <SettingSwitchRow
              key={type}
              {...HEALTH_TYPE_STYLES[type]}
              title={t(`health.types.${type}.title`)}
              subtitle={t(`health.hints.${status}`, { storeName })}
              value={isShared}
              saveValue={(value) => (value ? startSharing([type]) : stopSharing(type))}
              isDisabled={availability !== 'available' && !isShared}
            />
          );
        })}
        <ListRow
          icon="heart"
          title={t('health.access.title')}
          subtitle={t('health.access.summary', { storeName })}
          onPress={onOpenAccess}
        />
      </ListCard>
      <Footnote text={t('health.keptDataNote')} />
    </SettingsSection>
  );
}
