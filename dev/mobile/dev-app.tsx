import type { ReactElement } from 'react';

import { createApp } from '../../apps/mobile/src/create-app';
import { getApiUrl } from '../../apps/mobile/src/device/api-url';
import { createFakeAdapters } from '../fakes/mobile/create-fake-adapters';
import { DevPanel } from './dev-panel';
import { unencryptedStorage } from './unencrypted-storage';

const adapters = createFakeAdapters({
  apiUrl: getApiUrl(),
  publicUrl: String(process.env.EXPO_PUBLIC_PORTAL_URL),
});
const App = createApp({
  ...adapters,
  cacheStorage: unencryptedStorage,
  secureStorage: unencryptedStorage,
});

export function DevApp(): ReactElement {
  return (
    <>
      <App />
      <DevPanel adapters={adapters} />
    </>
  );
}
