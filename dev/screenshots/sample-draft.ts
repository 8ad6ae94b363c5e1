import { randomUUID } from 'node:crypto';

import type { StaffApi } from '@sorrel/client';
import type { CalendarDate, Draft } from '@sorrel/contracts';
import { addDays, getWeekRange } from '@sorrel/domain';

import { PATIENT_ACCOUNTS, STAFF_ACCOUNTS } from '../seed/content/accounts';
import { SNACKS } from '../seed/content/snacks';
import { signInToStaffApi } from './sign-in';

const patientId = PATIENT_ACCOUNTS.history.id;

/** Makes one change of each type on `date`: a changed lunch, an added snack, a removed exercise. */
function saveEdits(api: StaffApi, draft: Draft, date: CalendarDate): Promise<Draft> {
  const items = draft.items
    .filter((item) => !(item.date === date && item.kind === 'exercise'))
    .map((item) => (item.date === date && item.slot === 'lunch' ? { ...item, kcal: 600 } : item));
  return api.saveDraft(patientId, {
    revision: draft.revision,
    startDate: draft.startDate,
    targets: { ...draft.targets, steps: 8_000 },
    items: [...items, { ...SNACKS.walnuts, id: randomUUID(), date }],
  });
}

/** Edits the last day of this week, which the plan editor shows and can change on any weekday. */
export async function saveSampleDraft(): Promise<void> {
  const api = await signInToStaffApi(STAFF_ACCOUNTS.provider.email);
  const draft = await api.getDraft(patientId);
  await saveEdits(api, draft, getWeekRange(draft.currentDate).toDate);
}

/** Edits tomorrow, so that Today keeps its exercise. */
export async function publishSampleDraft(): Promise<void> {
  const api = await signInToStaffApi(STAFF_ACCOUNTS.provider.email);
  const draft = await api.getDraft(patientId);
  const { revision } = await saveEdits(api, draft, addDays(draft.currentDate, 1));
  await api.publishPlan(patientId, {
    revision,
    note: 'Tomorrow is a rest day, with a bigger lunch and a second snack.',
    isAllergenConflictAcknowledged: true,
  });
}
