import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { DeviceAdapters } from './device/device-adapters';
import { DeviceAdaptersProvider } from './device/device-adapters-context';
import { i18n } from './i18n';
import { routeContext } from './route-context';
import { StoreProvider } from './store';

/** Returns the root component. Production passes native adapters; `dev/` and tests pass fakes. */
export function createApp(adapters: DeviceAdapters): ComponentType {
  void preventAutoHideAsync();

  // The store is outside the router's error boundary, so syncing continues after a render error.
  return function App() {
    return (
      <I18nextProvider i18n={i18n}>
        <DeviceAdaptersProvider adapters={adapters}>
          <StoreProvider>
            <ExpoRoot context={routeContext} />
          </StoreProvider>
        </DeviceAdaptersProvider>
      </I18nextProvider>
    );
  };
}
