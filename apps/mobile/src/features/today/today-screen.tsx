import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../components';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t('navigation.tabs.index')} />;
}
