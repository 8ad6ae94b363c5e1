import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { AppLock } from '../features/app-lock/app-lock';
import { UiProviders } from '../providers/ui-providers';
import { useSession } from '../store';
import { useBundledFonts } from '../theme/use-bundled-fonts';
import { SessionNavigator } from './session-navigator';

export function RootLayout(): ReactElement | null {
  const fonts = useBundledFonts();
  const { status } = useSession();
  const isReady = !fonts.isLoading && status !== 'restoring';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      <UiProviders>
        <SessionNavigator />
      </UiProviders>
      {status === 'signed_in' && <AppLock />}
    </>
  );
}
