import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';

/** Returns a function that resolves to whether `write` was stored, and shows a failure as a toast. */
export function useRecordWrite(): (write: Promise<void>) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useToast();
  return async (write) => {
    try {
      await write;
      return true;
    } catch {
      showToast({ message: t('errors.storage'), isError: true });
      return false;
    }
  };
}
