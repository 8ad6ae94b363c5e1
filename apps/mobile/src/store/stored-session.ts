import { patientSessionSchema, type PatientSession } from '@sorrel/contracts';

import type { DeviceAdapters } from '../device/device-adapters';

const SESSION_KEY = 'session';
// The iOS keychain outlives the app. This marker is in the cache storage, which does not.
const INSTALLATION_MARKER_KEY = 'installation';

export function removeStoredSession({ secureStorage }: DeviceAdapters): Promise<void> {
  return secureStorage.removeItem(SESSION_KEY);
}

/** Removes a session that an earlier installation left, and returns null for it. */
export async function readStoredSession(adapters: DeviceAdapters): Promise<PatientSession | null> {
  const json = await adapters.secureStorage.getItem(SESSION_KEY);
  if (json === null) return null;
  if ((await adapters.cacheStorage.listKeys()).includes(INSTALLATION_MARKER_KEY)) {
    return patientSessionSchema.parse(JSON.parse(json));
  }
  await removeStoredSession(adapters);
  return null;
}

/**
 * The profile lets the app start offline when its cache is unreadable. Consents are left out to
 * stay within the keychain's size limit; the next pull restores them.
 */
export async function writeStoredSession(
  { secureStorage, cacheStorage }: DeviceAdapters,
  { token, profile }: PatientSession,
): Promise<void> {
  const session: PatientSession = { token, profile: { ...profile, healthConsents: [] } };
  await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  await cacheStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
}
