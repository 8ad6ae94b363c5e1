import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { runSystemPrompt } from '../device/system-prompt';
import { useToast } from './toast-provider';

/** Returns a function that opens `url` in the in-app browser and reports a failure. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (url) => {
    runSystemPrompt(() => openBrowserAsync(url)).catch(() =>
      showToast({ message: t('errors.link'), isError: true }),
    );
  };
}
