import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../components';

export function DisclaimerCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        icon="medkit"
        isIconAtTop
        title={t('disclaimer.medicalAdvice')}
        subtitle={t('disclaimer.summary')}
      />
      <ListRow
        icon="call"
        isIconAtTop
        tone="activity"
        title={t('disclaimer.emergencies')}
        subtitle={t('disclaimer.emergenciesDetail')}
      />
      <ListRow
        icon="people"
        isIconAtTop
        tone="water"
        title={t('disclaimer.sharing')}
        subtitle={t('disclaimer.sharingDetail')}
      />
    </ListCard>
  );
}
