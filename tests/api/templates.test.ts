import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { buildPlanItem } from '../support/builders';
import { startTestApp } from './support/test-app';

const app = await startTestApp();
const { admin } = app;
const coach = await app.createStaff({ role: 'coach' });

function createTemplate(name, dayOffsets = [0]) {
  const items = dayOffsets.map((dayOffset) => ({ ...buildPlanItem(), dayOffset }));
  return admin.api.saveTemplate(randomUUID(), { name, items, revision: 0 });
}

test('a coach reads the template that an admin created', async () => {
  const template = await createTemplate('Starter week', [0, 6]);

  expect(await coach.api.getTemplate(template.id)).toMatchObject({
    category: 'program',
    dayCount: 7,
    items: [{ dayOffset: 0 }, { dayOffset: 6 }],
  });
});

test('templates are filtered by name and category', async () => {
  await createTemplate('Lentil soup');
  await createTemplate('Lentil week', [0, 1]);
  await createTemplate('Omelet');

  const { items } = await coach.api.listTemplates({ search: 'LENTIL', category: 'meal' });

  expect(items).toMatchObject([{ name: 'Lentil soup' }]);
});

test('saving a stale template revision is a conflict', async () => {
  const template = await createTemplate('Porridge');
  await admin.api.saveTemplate(template.id, { ...template, name: 'Oatmeal' });

  await expect(admin.api.saveTemplate(template.id, template)).rejects.toMatchObject({
    reason: 'revision_conflict',
  });
});

test('repeating a creation returns the same template', async () => {
  const template = await createTemplate('Granola');

  expect(await admin.api.saveTemplate(template.id, { ...template, revision: 0 })).toEqual(template);
});

test('repeating an edit is not a conflict', async () => {
  const edit = { ...(await createTemplate('Muesli')), name: 'Bircher muesli' };
  const template = await admin.api.saveTemplate(edit.id, edit);

  expect(await admin.api.saveTemplate(edit.id, edit)).toEqual(template);
});

test('a deleted template is not found', async () => {
  const template = await createTemplate('Toast');

  await admin.api.deleteTemplate(template.id);

  await expect(coach.api.getTemplate(template.id)).rejects.toMatchObject({ reason: 'not_found' });
});
