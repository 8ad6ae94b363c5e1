import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '../../components';
import { DisclaimerCard } from './disclaimer-card';

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('settings.disclaimer')}>
      <DisclaimerCard />
    </DetailScreen>
  );
}
