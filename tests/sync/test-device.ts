import { randomUUID } from 'node:crypto';

import { onTestFinished } from 'vitest';

import { createSessionManager } from '../../apps/mobile/src/store/session-manager';
import { mergeJournalEntries, mergeLogEntries } from '../../apps/mobile/src/sync/merge-records';
import { createFakeCacheStorage } from '../../dev/fakes/mobile/fake-cache-storage';
import { createFakeClock } from '../../dev/fakes/mobile/fake-clock';
import { createFakeHealthStore } from '../../dev/fakes/mobile/fake-health-store';
import { createFakeNetwork } from '../../dev/fakes/mobile/fake-network';
import { createFakeSecureStorage } from '../../dev/fakes/mobile/fake-secure-storage';
import { buildJournalEntry, buildLogEntry } from '../support/builders';
import { TEST_CLINIC } from '../support/test-clinic';

export function buildLogDraft(fields = {}, now = new Date()) {
  return buildLogEntry({ id: randomUUID(), ...fields }, now);
}

export function buildJournalDraft(fields = {}) {
  return buildJournalEntry({ id: randomUUID(), ...fields });
}

function omitDeleted(records) {
  return records.filter((record) => !record.deletedAt);
}

/** The first page of what the server holds for `patient`, without deleted records. */
export async function fetchServerRecords(patient) {
  const { logEntries, journalEntries } = await patient.api.getChanges({});
  return { logEntries: omitDeleted(logEntries), journalEntries: omitDeleted(journalEntries) };
}

/** The phone's real session and sync code, without screens, on fake storage and network. */
async function startDevice(app) {
  const clock = createFakeClock();
  const adapters = {
    apiUrl: app.url,
    cacheStorage: createFakeCacheStorage(),
    clock,
    healthStore: createFakeHealthStore(clock),
    network: createFakeNetwork(),
    secureStorage: createFakeSecureStorage(),
  };
  adapters.clock.setTimeZone(TEST_CLINIC.timeZone);
  adapters.clock.setNow(app.clock.getNow());
  let manager = createSessionManager(adapters);
  await manager.start();
  onTestFinished(() => manager.stop());

  const getSession = () => manager.store.getState();
  const getState = () => getSession().patientData.store.getState();

  return {
    ...adapters,
    get sessionActions() {
      return manager.actions;
    },
    get actions() {
      return getSession().patientData.actions;
    },
    get health() {
      return getSession().patientData.health;
    },
    get values() {
      return getSession().patientData.values;
    },
    getSession,
    getState,
    listLogEntries: () =>
      omitDeleted(mergeLogEntries(getState().cache.logEntries, getState().writes)),
    listJournalEntries: () =>
      omitDeleted(mergeJournalEntries(getState().cache.journalEntries, getState().writes)),
    listStorageKeys: (keyPart) =>
      [...adapters.cacheStorage.items.keys()].filter((key) => key.includes(keyPart)),
    refresh: () => manager.syncSession(),
    async reconnect() {
      adapters.network.setOnline(true);
      adapters.network.setFault(null);
      await manager.syncSession();
    },
    async signIn(patient) {
      const profile = await patient.api.getProfile();
      await manager.actions.signIn({ token: patient.token, profile });
      await manager.syncSession();
    },
    async restart() {
      await manager.stop();
      manager = createSessionManager(adapters);
      await manager.start();
    },
  };
}

/** Returns a device that is signed in as `patient` and has synced. */
export async function startSignedInDevice(app, patient) {
  const device = await startDevice(app);
  await device.signIn(patient);
  return device;
}
