import { DEFAULT_TARGETS, LIMITS } from '@sorrel/contracts';
import { beforeEach, expect, test } from 'vitest';

import { buildPlanItem, publishPlan, saveDraft } from '../support/builders';
import { startTestApp } from './support/test-app';

const app = await startTestApp();
const { admin } = app;
let patient;

beforeEach(async () => {
  patient = await app.invitePatient();
});

test('the first draft is empty and has the default targets', async () => {
  expect(await admin.api.getDraft(patient.id)).toMatchObject({
    revision: 0,
    targets: DEFAULT_TARGETS,
    items: [],
    savedAt: null,
  });
});

test('a saved draft reads back unchanged', async () => {
  const item = buildPlanItem({
    title: "Crêpes'); drop table plans; --",
    bodyMd: '## Ingredients\n\n- ½ cup 🥛',
    proteinG: 12.5,
  });

  await saveDraft(admin, patient.id, { items: [item] });

  expect((await admin.api.getDraft(patient.id)).items).toEqual([item]);
});

test('one of two simultaneous saves of a revision gets a conflict', async () => {
  const draft = await admin.api.getDraft(patient.id);
  const sendSave = () =>
    app.sendRequest(admin, 'PUT', `/patients/${patient.id}/plan/draft`).send(draft);

  const responses = await Promise.all([sendSave(), sendSave()]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

test('the draft after publishing copies the items with their ids', async () => {
  const item = buildPlanItem();
  await publishPlan(admin, patient.id, { items: [item] });

  expect(await admin.api.getDraft(patient.id)).toMatchObject({
    publishedVersion: 1,
    items: [item],
  });
});

test('a revision from before publishing is stale', async () => {
  const draft = await saveDraft(admin, patient.id, { items: [buildPlanItem()] });
  await admin.api.publishPlan(patient.id, draft);

  await expect(admin.api.saveDraft(patient.id, draft)).rejects.toMatchObject({
    reason: 'revision_conflict',
  });
});

test('discarding returns the draft to the published plan', async () => {
  const item = buildPlanItem();
  await publishPlan(admin, patient.id, { items: [item] });
  const { revision } = await saveDraft(admin, patient.id, { items: [] });

  const draft = await admin.api.discardDraft(patient.id, { revision });

  expect(draft).toMatchObject({ revision: revision + 1, savedAt: null, items: [item] });
});

test('a draft holds the maximum number of items', async () => {
  const items = Array.from({ length: LIMITS.planItemCount }, () => buildPlanItem());

  await saveDraft(admin, patient.id, { items });

  expect((await admin.api.getDraft(patient.id)).items).toHaveLength(LIMITS.planItemCount);
});

const item = buildPlanItem();

test.each([
  [
    'too many items',
    Array.from({ length: LIMITS.planItemCount + 1 }, () => buildPlanItem()),
    { items: 'too_big' },
  ],
  ['a repeated id', [item, item], { items: 'duplicate_id' }],
  [
    'a video without https',
    [{ ...item, videoUrl: 'javascript:alert(1)' }],
    { 'items.0.videoUrl': 'invalid_format' },
  ],
  [
    'a date that does not exist',
    [{ ...item, date: '2027-02-30' }],
    { 'items.0.date': 'invalid_format' },
  ],
  ['NUL in a title', [{ ...item, title: 'a\0b' }], { 'items.0.title': 'invalid_character' }],
])('a draft with %s is rejected with its field', async (_description, items, fieldErrors) => {
  await expect(saveDraft(admin, patient.id, { items })).rejects.toMatchObject({ fieldErrors });
});
