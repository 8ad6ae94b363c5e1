import { act, configure, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions } from 'react-native';

import { createApp } from '../../../apps/mobile/src/create-app';
import { writeStoredSession } from '../../../apps/mobile/src/store/stored-session';
import { createFakeAdapters } from '../../../dev/fakes/mobile/create-fake-adapters';
import { TEST_CLINIC } from '../../support/test-clinic';
import { server } from './server';

export const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  // Real responses and socket events update the app at any time, not only inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  setWindowSize(WINDOW_SIZES.phone);
});

/** Call it before launching the app. */
export function setWindowSize(size) {
  const metrics = { ...size, scale: 3, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

/** The fake adapters of a new phone, in the clinic's time zone. */
export function createDevice() {
  const device = createFakeAdapters({ apiUrl: server.url });
  device.clock.setTimeZone(TEST_CLINIC.timeZone);
  return device;
}

export async function launchApp(device = createDevice()) {
  const App = createApp(device);
  await renderAsync(<App />);
  return device;
}

/** Launches with the session of `patient`, and waits until the first pull is stored. */
export async function launchSignedIn(patient, device = createDevice()) {
  const profile = await patient.api.getProfile();
  await writeStoredSession(device, { token: patient.token, profile });
  await launchApp(device);
  const metadataKey = `patients/${patient.id}/cache/metadata`;
  await waitFor(() => expect(device.cacheStorage.items.get(metadataKey)).toMatch(/"cursor":"/));
  return device;
}

/** Discards everything in memory and launches again from the storage of `device`. */
export async function restartApp(device) {
  await screen.unmountAsync();
  await launchApp(device);
}

export async function setOnline(device, isOnline) {
  await act(async () => device.network.setOnline(isOnline));
}

export async function openRoute(href) {
  await act(async () => router.navigate(href));
}
