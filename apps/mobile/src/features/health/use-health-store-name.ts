import { useTranslation } from 'react-i18next';

import { useDeviceAdapters } from '../../device/device-adapters-context';

export function useHealthStoreName(): string {
  const { t } = useTranslation();
  return t(`health.storeNames.${useDeviceAdapters().healthStore.storeType}`);
}
