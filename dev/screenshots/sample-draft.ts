import { randomUUID } from 'node:crypto';

import type { Draft, PlanItem } from '@sorrel/contracts';
import { addDays } from '@sorrel/domain';

import { PATIENT_ACCOUNTS, STAFF_ACCOUNTS } from '../seed/content/accounts';
import { SNACKS } from '../seed/content/snacks';
import { signInToStaffApi } from './sign-in';

const patientId = PATIENT_ACCOUNTS.history.id;

/** Makes one change of each type to tomorrow: a changed lunch, an added snack, no exercise. */
function editItems({ items, currentDate }: Draft): PlanItem[] {
  const date = addDays(currentDate, 1);
  const editedItems = items
    .filter((item) => !(item.date === date && item.kind === 'exercise'))
    .map((item) => (item.date === date && item.slot === 'lunch' ? { ...item, kcal: 600 } : item));
  return [...editedItems, { ...SNACKS.walnuts, id: randomUUID(), date }];
}

/** Edits the history patient's plan as her provider. */
export async function editSamplePlan(status: 'draft' | 'published'): Promise<void> {
  const api = await signInToStaffApi(STAFF_ACCOUNTS.provider.email);
  const draft = await api.getDraft(patientId);
  const { revision } = await api.saveDraft(patientId, {
    revision: draft.revision,
    startDate: draft.startDate,
    targets: { ...draft.targets, steps: 8_000 },
    items: editItems(draft),
  });
  if (status === 'draft') return;

  await api.publishPlan(patientId, {
    revision,
    note: 'Tomorrow is a rest day, with a bigger lunch and a second snack.',
    isAllergenConflictAcknowledged: true,
  });
}
