import { beforeEach, expect, test } from 'vitest';

import { buildPlanItem, publishPlan, saveDraft } from '../support/builders';
import { startTestApp } from './support/test-app';

const app = await startTestApp();
const { admin } = app;
let patient;

beforeEach(async () => {
  patient = await app.createPatient();
});

async function listPushes() {
  await app.waitForBackgroundTasks();
  return app.pushSender.sentPushes.filter((push) => push.ownerId === patient.id);
}

test('a patient receives no plan while only a draft exists', async () => {
  await saveDraft(admin, patient.id, { items: [buildPlanItem()] });

  expect((await patient.api.getChanges({})).plan).toBeNull();
});

test('a patient receives the published items, note and author', async () => {
  const meal = buildPlanItem();

  await publishPlan(admin, patient.id, { items: [meal], note: 'Welcome' });

  const { plan } = await patient.api.getChanges({});
  expect(plan).toMatchObject({
    version: 1,
    note: 'Welcome',
    notes: [{ note: 'Welcome' }],
    publishedByName: admin.name,
    items: [meal],
  });
});

test('a patient keeps the published version while staff edit', async () => {
  const meal = buildPlanItem();
  await publishPlan(admin, patient.id, { items: [meal] });

  await saveDraft(admin, patient.id, { items: [{ ...meal, kcal: 500 }] });

  expect((await patient.api.getChanges({})).plan.items).toEqual([meal]);
});

test('publishing sends the fixed notification text', async () => {
  await publishPlan(admin, patient.id, { items: [buildPlanItem()], note: 'More protein' });

  expect(await listPushes()).toEqual([
    { ownerId: patient.id, title: 'Sorrel', body: 'Your plan was updated' },
  ]);
});

test('publishing sends no notification when the patient turned it off', async () => {
  await patient.api.updateProfile({
    notificationSettings: { plan: false, message: true, comment: true },
  });

  await publishPlan(admin, patient.id, { items: [buildPlanItem()] });

  expect(await listPushes()).toEqual([]);
});

test('repeated publish requests create one version and one notification', async () => {
  const { revision } = await saveDraft(admin, patient.id, { items: [buildPlanItem()] });

  const results = await Promise.all(
    Array.from({ length: 5 }, () => admin.api.publishPlan(patient.id, { revision })),
  );

  expect(results.map((result) => result.version)).toEqual([1, 1, 1, 1, 1]);
  expect(await listPushes()).toHaveLength(1);
});

test('publishing a revision that changed after review is a conflict', async () => {
  const { revision } = await saveDraft(admin, patient.id, { items: [buildPlanItem()] });
  await saveDraft(admin, patient.id, { items: [] });

  await expect(admin.api.publishPlan(patient.id, { revision })).rejects.toMatchObject({
    reason: 'revision_conflict',
  });
});

test('publishing without a saved draft is rejected', async () => {
  const { revision } = await admin.api.getDraft(patient.id);

  await expect(admin.api.publishPlan(patient.id, { revision })).rejects.toMatchObject({
    fieldErrors: { revision: 'no_draft' },
  });
});

test.each([
  ['meal', 'kcal'],
  ['exercise', 'durationMin'],
])('publishing a %s requires %s', async (kind, field) => {
  const item = buildPlanItem({ kind, kcal: null });

  await expect(publishPlan(admin, patient.id, { items: [item] })).rejects.toMatchObject({
    fieldErrors: { [`items.${item.id}.${field}`]: 'required' },
  });
});

async function saveAllergenConflict() {
  await admin.api.updatePatient(patient.id, { allergens: [' Tree Nuts'] });
  return saveDraft(admin, patient.id, { items: [buildPlanItem({ allergens: ['tree nuts'] })] });
}

test('an allergen conflict blocks publishing', async () => {
  const { revision } = await saveAllergenConflict();

  await expect(admin.api.publishPlan(patient.id, { revision })).rejects.toMatchObject({
    fieldErrors: { isAllergenConflictAcknowledged: 'required' },
  });
});

test('an acknowledged allergen conflict is published', async () => {
  const { revision } = await saveAllergenConflict();

  const { version } = await admin.api.publishPlan(patient.id, {
    revision,
    isAllergenConflictAcknowledged: true,
  });

  expect(version).toBe(1);
});

test('history lists versions newest first', async () => {
  await publishPlan(admin, patient.id, { items: [buildPlanItem()], note: 'First' });
  await publishPlan(admin, patient.id, { targets: { kcal: 1_600 }, note: 'Second' });

  const { items } = await admin.api.listPlanVersions(patient.id, {});

  expect(items).toMatchObject([
    { version: 2, note: 'Second' },
    { version: 1, note: 'First' },
  ]);
});

test('a version holds the items that it replaced', async () => {
  const meal = buildPlanItem();
  const changedMeal = { ...meal, kcal: 500 };
  await publishPlan(admin, patient.id, { items: [meal] });
  await publishPlan(admin, patient.id, { items: [changedMeal] });

  expect(await admin.api.getPlanVersion(patient.id, 2)).toMatchObject({
    items: [changedMeal],
    previousItems: [meal],
  });
});
