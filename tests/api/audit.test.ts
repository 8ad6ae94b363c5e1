import { beforeEach, expect, test } from 'vitest';

import { startTestApp } from './support/test-app';

const app = await startTestApp();
const { admin } = app;
const provider = await app.createStaff();
let patient;

beforeEach(async () => {
  patient = await app.invitePatient({ staff: provider });
});

async function listActions(query = {}) {
  const { items } = await admin.api.listAuditEvents({ patientId: patient.id, ...query });
  return items.map((event) => event.action);
}

test('an event holds the actor, patient, action and time, and nothing else', async () => {
  const { body } = await app.sendRequest(admin, 'GET', `/audit-events?patientId=${patient.id}`);

  expect(body.items).toEqual([
    {
      id: expect.any(Number),
      action: 'patient.invite',
      staffId: provider.id,
      staffName: provider.name,
      patientId: patient.id,
      patientName: patient.name,
      createdAt: expect.any(String),
    },
  ]);
});

test('events are filtered by staff member', async () => {
  await provider.api.getPatient(patient.id);
  await admin.api.getDraft(patient.id);

  expect(await listActions({ staffId: provider.id })).toEqual(['patient.read', 'patient.invite']);
});

test('a rejected write appends no event', async () => {
  await expect(provider.api.publishPlan(patient.id, { revision: 7 })).rejects.toThrow();

  expect(await listActions()).toEqual(['patient.invite']);
});

test('the next page continues with older events', async () => {
  await Promise.all(Array.from({ length: 50 }, () => provider.api.getPatient(patient.id)));

  const { nextCursor } = await admin.api.listAuditEvents({ patientId: patient.id });

  expect(await listActions({ cursor: nextCursor })).toEqual(['patient.invite']);
});
