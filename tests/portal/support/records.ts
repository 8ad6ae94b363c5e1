import { randomUUID } from 'node:crypto';

import { addDays, getInstantInTimeZone } from '@sorrel/domain';

import { buildJournalEntry, buildLogEntry, getClinicDate } from '../../support/builders';
import { TEST_CLINIC } from '../../support/test-clinic';

export function getPastNoon(daysAgo) {
  return getInstantInTimeZone(addDays(getClinicDate(), -daysAgo), '12:00', TEST_CLINIC.timeZone);
}

export function addLogEntry(patient, fields = {}, now = new Date()) {
  return patient.api.putLogEntry(randomUUID(), buildLogEntry(fields, now));
}

export function addJournalEntry(patient, fields = {}, now = new Date()) {
  return patient.api.putJournalEntry(randomUUID(), buildJournalEntry(fields, now));
}

export function markDeleted(record) {
  const timestamp = new Date().toISOString();
  return { ...record, updatedAt: timestamp, deletedAt: timestamp };
}

/** Opens `path` and waits until the page's socket receives change events. */
export async function openWithLiveUpdates(page, path) {
  const socketReady = page
    .waitForEvent('websocket')
    .then((socket) =>
      socket.waitForEvent('framereceived', ({ payload }) => payload.includes('session.ready')),
    );
  await page.goto(path);
  await socketReady;
}
