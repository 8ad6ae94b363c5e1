import { addDays, DAY_MS, getTargetsForDate, listDates, sortPlanItems } from '@sorrel/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { startTestApp } from '../api/support/test-app';
import { buildPlanItem, getClinicDate, publishPlan } from '../support/builders';
import { startSignedInDevice } from './test-device';

const START_TIME = '2027-01-11T17:00:00Z';
const RANGE = { fromDate: '2027-01-11', toDate: '2027-03-31' };

const app = await startTestApp({ now: START_TIME });

const versionsArbitrary = fc.array(
  fc.record({
    elapsedDayCount: fc.nat(4),
    addedDayOffsets: fc.array(fc.nat(14), { minLength: 1, maxLength: 5 }),
    editedIndex: fc.nat(5),
    removedIndex: fc.nat(5),
    kcal: fc.integer({ min: 1_200, max: 2_400 }),
    isPulled: fc.boolean(),
  }),
  { minLength: 2, maxLength: 8 },
);

async function publishVersion(patient, { addedDayOffsets, editedIndex, removedIndex, kcal }) {
  const currentDate = getClinicDate(app.clock.getNow());
  const draft = await app.admin.api.getDraft(patient.id);
  const keptItems = draft.items
    .map((item, index) => (index === editedIndex ? { ...item, kcal } : item))
    .filter((_, index) => index !== removedIndex);
  const addedItems = addedDayOffsets.map((offset) =>
    buildPlanItem({ date: addDays(currentDate, offset) }),
  );
  await publishPlan(app.admin, patient.id, {
    items: [...keptItems, ...addedItems],
    targets: { kcal },
  });
}

function listDailyTargets({ targetPeriods }) {
  return listDates(RANGE).map((date) => getTargetsForDate(targetPeriods, date));
}

test("a phone that missed versions ends with the server's plan", async () => {
  const property = fc.asyncProperty(versionsArbitrary, async (versions) => {
    await app.setTime(START_TIME);
    const patient = await app.createPatient();
    const device = await startSignedInDevice(app, patient);

    for (const version of versions) {
      await app.setTime(app.clock.getNow().getTime() + version.elapsedDayCount * DAY_MS);
      device.clock.setNow(app.clock.getNow());
      await publishVersion(patient, version);
      if (version.isPulled) await device.refresh();
    }
    await device.refresh();
    await device.restart();

    const serverPlan = await app.admin.api.getResolvedPlan(patient.id, RANGE);
    const { plan, planItems } = device.getState().cache;
    expect(planItems).toEqual(sortPlanItems(serverPlan.items));
    expect(listDailyTargets(plan)).toEqual(listDailyTargets(serverPlan));
  });

  await fc.assert(property, { seed: 20270111, numRuns: 15 });
});
