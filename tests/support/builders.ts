import { randomUUID } from 'node:crypto';

import { planItemSchema } from '@sorrel/contracts';
import { getDateInTimeZone, getEntryTime } from '@sorrel/domain';

import { TEST_CLINIC } from './test-clinic';

export function getClinicDate(now = new Date()) {
  return getDateInTimeZone(now, TEST_CLINIC.timeZone);
}

/** Defaults to a 350 kcal breakfast on the clinic's current date. */
export function buildPlanItem(fields = {}) {
  return planItemSchema.parse({
    id: randomUUID(),
    date: getClinicDate(),
    kind: 'meal',
    slot: 'breakfast',
    title: 'Berry yogurt bowl',
    kcal: 350,
    order: 0,
    ...fields,
  });
}

/** Defaults to 250 ml of water, logged manually at `now`. */
export function buildLogEntry(fields = {}, now = new Date()) {
  return {
    type: 'water',
    values: { ml: 250 },
    source: 'manual',
    ...getEntryTime(now, TEST_CLINIC.timeZone),
    updatedAt: now.toISOString(),
    ...fields,
  };
}

/** The body of "Mark eaten". Its entry id is `meal.id`. */
export function buildEatenEntry(meal, now = new Date()) {
  const values = { name: meal.title, kcal: meal.kcal, slot: meal.slot, portionFactor: 1 };
  return buildLogEntry(
    { type: 'food', source: 'plan', planItemId: meal.id, localDate: meal.date, values },
    now,
  );
}

export function buildJournalEntry(fields = {}, now = new Date()) {
  return {
    title: 'Restless night',
    body: 'Too warm to settle.',
    mood: 2,
    tags: ['Night sweats'],
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    ...fields,
  };
}

/** Saves the current draft with `changes` applied. `changes.targets` may be partial. */
export async function saveDraft(staff, patientId, changes) {
  const draft = await staff.api.getDraft(patientId);
  const targets = { ...draft.targets, ...changes.targets };
  return staff.api.saveDraft(patientId, { ...draft, ...changes, targets });
}

export async function publishPlan(staff, patientId, { note = null, ...changes }) {
  const { revision } = await saveDraft(staff, patientId, changes);
  return staff.api.publishPlan(patientId, { revision, note });
}
