import { screen, waitFor } from '@testing-library/react-native';

import { getClinicDate, publishPlan } from '../../support/builders';
import { foregroundApp } from './app-state';
import { launchSignedIn } from './launch-app';
import { server } from './server';

export async function launchWithPlan(items, planFields = {}) {
  const patient = await server.createPatient();
  await publishPlan(server.admin, patient.id, { items, ...planFields });
  return { patient, device: await launchSignedIn(patient) };
}

/** Publishes a new version and waits until Today announces it. */
export async function republishPlan(patient, planFields) {
  await publishPlan(server.admin, patient.id, planFields);
  await foregroundApp();
  await screen.findByText(/Your plan was updated/, { includeHiddenElements: true });
}

export function findCaloriesRing(kcal, target = '1,800') {
  return screen.findByLabelText(`Calories: ${kcal} of ${target}`);
}

/** Waits until the care team sees exactly `expectedEntries` on `date`. */
export function expectServerEntries(patient, expectedEntries, date = getClinicDate()) {
  return waitFor(async () => {
    const page = await server.admin.api.listLogEntries(patient.id, {
      fromDate: date,
      toDate: date,
    });
    expect(page.items).toMatchObject(expectedEntries);
  });
}
