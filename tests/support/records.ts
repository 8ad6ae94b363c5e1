import { randomUUID } from 'node:crypto';

import { addDays, getInstantInTimeZone } from '@sorrel/domain';

import { buildJournalEntry, buildLogEntry, getClinicDate } from './builders';
import { TEST_CLINIC } from './test-clinic';

export function getClinicInstant(date, time) {
  return getInstantInTimeZone(date, time, TEST_CLINIC.timeZone);
}

export function getPastNoon(daysAgo) {
  return getClinicInstant(addDays(getClinicDate(), -daysAgo), '12:00');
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

export async function getDayTotals(staff, patientId, date) {
  const { items } = await staff.api.listDayTotals(patientId, { fromDate: date, toDate: date });
  return items[0];
}
