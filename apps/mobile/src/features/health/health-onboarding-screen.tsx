import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen, IconButton, ScreenTitle } from '../../components';
import { useSessionActions } from '../../store';
import { HealthAccessForm } from './health-access-form';

/** Health access as it is offered after each sign-in. */
export function HealthOnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { completeOnboarding } = useSessionActions();
  return (
    <DetailScreen
      hasBackButton={false}
      headerAction={
        <IconButton
          icon="information-circle-outline"
          label={t('health.privacy.title')}
          onPress={() => router.navigate('/health-privacy')}
        />
      }
    >
      <ScreenTitle title={t('health.access.title')} subtitle={t('health.access.subtitle')} />
      <HealthAccessForm
        note={t('health.access.note')}
        submitLabel={t('common.continue')}
        onSaved={completeOnboarding}
        onSkip={completeOnboarding}
      />
    </DetailScreen>
  );
}
