import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { useToast } from './toast-provider';

interface OpenAppButtonProps {
  label: string;
  /** Rejects when the other app is not installed. */
  openApp: () => Promise<unknown>;
}

export function OpenAppButton({ label, openApp }: OpenAppButtonProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();

  function handlePress(): void {
    openApp().catch(() => showToast({ message: t('errors.openApp'), isError: true }));
  }

  return <Button label={label} variant="tinted" icon="open-outline" onPress={handlePress} />;
}
