import { addDays, formatDate, MINUTE_MS } from '@sorrel/domain';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import {
  buildEatenEntry,
  buildLogEntry,
  buildPlanItem,
  getClinicDate,
  publishPlan,
} from '../support/builders';
import { addLogEntry, getClinicInstant, getDayTotals } from '../support/records';
import {
  createDevice,
  enterText,
  expectServerEntries,
  findCaloriesRing,
  foregroundApp,
  launchSignedIn,
  pressControl,
  server,
  setOnline,
  setUpServer,
} from './support';

// The device's clock starts at noon of a past date, so no test meets midnight by chance.
const DATE = addDays(getClinicDate(), -3);
const PREVIOUS_DATE = addDays(DATE, -1);
const SANDWICH = { type: 'food', values: { name: 'Turkey sandwich', kcal: 400 } };

setUpServer();

let patient;
let device;

beforeEach(async () => {
  patient = await server.createPatient();
  device = createDevice();
  device.clock.setNow(getClinicInstant(DATE, '12:00'));
});

function createEntry(fields, instant = getClinicInstant(DATE, '08:00')) {
  return addLogEntry(patient, fields, instant);
}

async function openLogTab(tabName) {
  await pressControl('button', 'Log entry');
  await pressControl('tab', tabName);
}

async function saveFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
  await pressControl('button', 'Save entry');
}

async function expectStaffTotals(expectedTotals, date = DATE) {
  await waitFor(async () => {
    expect(await getDayTotals(server.admin, patient.id, date)).toMatchObject(expectedTotals);
  });
}

describe('logging', () => {
  test('acceptance check 4: a weight of 20 kg shows an inline error and saves nothing', async () => {
    await launchSignedIn(patient, device);
    await openLogTab('Body');

    await saveFields({ Weight: '20' });

    expect(await screen.findByText('Enter a weight between 30 and 300 kg.')).toBeOnTheScreen();
    expect(device.network.requests).not.toContainEqual(expect.stringContaining('log-entries'));
    await expectServerEntries(patient, [], DATE);
  });

  test('acceptance check 5: logging 250 ml twice shows 500 ml to the patient and staff', async () => {
    await launchSignedIn(patient, device);

    await openLogTab('Water');
    await saveFields({ Amount: '250' });
    await openLogTab('Water');
    await pressControl('button', 'Add 250 ml');

    expect(await screen.findByLabelText('Water: 500 ml of 2,000')).toBeOnTheScreen();
    await expectStaffTotals({ waterMl: 500 });
  });

  test('pounds are stored as kilograms and read back as typed', async () => {
    await patient.api.updateProfile({ unitSystem: 'imperial' });
    await launchSignedIn(patient, device);
    await openLogTab('Body');

    await saveFields({ Weight: '151' });

    expect(await screen.findByRole('button', { name: /151 lb/ })).toBeOnTheScreen();
    await expectStaffTotals({ weightKg: 68.492 });
  });

  test('typing a waist clears the error that asked for any body value', async () => {
    await launchSignedIn(patient, device);
    await openLogTab('Body');
    await pressControl('button', 'Save entry');
    const error = await screen.findByText('Enter a weight, a waist or a blood pressure.');

    await enterText('Waist', '86');

    await waitFor(() => expect(error).not.toBeOnTheScreen());
  });

  test('an entry is logged on the date and time that she picks', async () => {
    await launchSignedIn(patient, device);
    await openLogTab('Sleep');
    await pressControl('button', 'Woke up');

    await saveFields({ 'Hours asleep': '7', 'Picker date': PREVIOUS_DATE, 'Picker time': '06:30' });

    await screen.findByText(`Entry saved for ${formatDate(PREVIOUS_DATE, 'short')}`);
    const at = getClinicInstant(PREVIOUS_DATE, '06:30').toISOString();
    await expectServerEntries(patient, [{ at, values: { minutes: 420 } }], PREVIOUS_DATE);
  });

  test('saving one tab moves to another tab that has typed text', async () => {
    await launchSignedIn(patient, device);
    await openLogTab('Activity');
    await enterText('What did you do?', 'Walk');

    await pressControl('tab', 'Water');
    await pressControl('button', 'Add 250 ml');
    await saveFields({ Duration: '30' });

    await expectStaffTotals({ waterMl: 250, activityMin: 30 });
  });

  test('closing the sheet with typed text asks first', async () => {
    await launchSignedIn(patient, device);
    await openLogTab('Food');
    await enterText('What did you eat?', 'Apple');

    await pressControl('button', 'Close');
    await pressControl('button', 'Keep editing');

    expect(await screen.findByDisplayValue('Apple')).toBeOnTheScreen();
  });

  test('a save that fails on full storage says so and keeps the typed text', async () => {
    await launchSignedIn(patient, device);
    await openLogTab('Water');
    device.cacheStorage.setFull(true);

    await saveFields({ Amount: '300' });

    expect(await screen.findByText(/This wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('300')).toBeOnTheScreen();
  });
});

describe("the day's entries", () => {
  test('acceptance check 12: deleting a 400 kcal log lowers the total for the patient and staff', async () => {
    await createEntry(SANDWICH);
    await createEntry({ type: 'food', values: { name: 'Apple', kcal: 95 } });
    await launchSignedIn(patient, device);
    await findCaloriesRing(495);

    await pressControl('button', /Turkey sandwich/);
    await pressControl('button', 'Delete entry');
    await pressControl('button', 'Delete');

    expect(await findCaloriesRing(95)).toBeOnTheScreen();
    await expectStaffTotals({ kcalEaten: 95 });
  });

  test('canceling the confirmation of the swipe action keeps the entry', async () => {
    await createEntry(SANDWICH);
    await launchSignedIn(patient, device);

    await fireEventAsync.press(await screen.findByText('Delete', { includeHiddenElements: true }));
    await pressControl('button', 'Cancel');

    expect(await findCaloriesRing(400)).toBeOnTheScreen();
  });

  test('editing an entry from the plan keeps its link to the meal', async () => {
    const meal = buildPlanItem({ date: DATE });
    await publishPlan(server.admin, patient.id, { startDate: DATE, items: [meal] });
    await patient.api.putLogEntry(meal.id, buildEatenEntry(meal, getClinicInstant(DATE, '08:00')));
    await launchSignedIn(patient, device);

    await pressControl('button', /From your plan/);
    await saveFields({ Calories: '300' });

    const expectedEntry = { planItemId: meal.id, values: { kcal: 300, slot: 'breakfast' } };
    await expectServerEntries(patient, [expectedEntry], DATE);
  });

  test('an entry keeps its date and time after travel to another time zone', async () => {
    await createEntry(SANDWICH, getClinicInstant(DATE, '22:00'));
    device.clock.setNow(getClinicInstant(DATE, '22:30'));
    await launchSignedIn(patient, device);

    device.clock.setTimeZone('Europe/Berlin');
    await foregroundApp();
    await pressControl('tab', 'Progress');
    await pressControl('button', 'Previous day');

    expect(screen.getByRole('heading', { name: formatDate(DATE, 'medium') })).toBeOnTheScreen();
    expect(screen.getByText('400 kcal · 10:00 PM')).toBeOnTheScreen();
    await expectStaffTotals({ kcalEaten: 400 });
  });

  test('after midnight a new entry belongs to the new date', async () => {
    await createEntry({ values: { ml: 1000 } });
    await launchSignedIn(patient, device);

    device.clock.setNow(getClinicInstant(addDays(DATE, 1), '00:05'));
    await foregroundApp();
    await openLogTab('Water');
    await pressControl('button', 'Add 250 ml');

    expect(await screen.findByLabelText('Water: 250 ml of 2,000')).toBeOnTheScreen();
    await expectStaffTotals({ waterMl: 250 }, addDays(DATE, 1));
  });
});

describe('an imported night', () => {
  beforeEach(async () => {
    const night = buildLogEntry(
      { externalId: `sleep:${DATE}`, values: { minutes: 390 } },
      getClinicInstant(DATE, '06:00'),
    );
    await patient.api.putHealthConsent('sleep', { granted: true });
    await patient.api.importHealthEntries({
      type: 'sleep',
      healthStoreType: 'healthkit',
      fromDate: DATE,
      toDate: DATE,
      entries: [night],
    });
    await launchSignedIn(patient, device);
  });

  test('is labeled with its source and cannot be opened', async () => {
    expect(await screen.findByText('From your health data, read-only')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /6 h 30 m/ })).toBeNull();
  });

  test('is named on the Sleep tab, which would replace it', async () => {
    await openLogTab('Sleep');

    expect(screen.getByText(/replaces the 6 h 30 m from your health data/)).toBeOnTheScreen();
  });
});

describe('unsent entries', () => {
  async function logWater() {
    await openLogTab('Water');
    await pressControl('button', 'Add 250 ml');
  }

  async function logWaterWithClockAhead() {
    device.clock.setNow(new Date(Date.now() + 60 * MINUTE_MS));
    await launchSignedIn(patient, device);
    await logWater();
    await pressControl('button', /Not saved/);
    device.clock.setNow(new Date());
  }

  test('an entry logged offline counts at once and is sent after reconnecting', async () => {
    await launchSignedIn(patient, device);
    await setOnline(device, false);

    await logWater();
    expect(await screen.findByLabelText('Water: 250 ml of 2,000')).toBeOnTheScreen();
    await setOnline(device, true);

    await expectStaffTotals({ waterMl: 250 });
  });

  test('Retry sends an entry once after its request timed out', async () => {
    await launchSignedIn(patient, device);
    device.network.setFault('lost_response', 'PUT');
    await logWater();
    const badge = await screen.findByText('Pending');
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    device.network.setFault(null);
    await fireEventAsync.press(retryButton);

    await waitFor(() => expect(badge).not.toBeOnTheScreen());
    await expectStaffTotals({ waterMl: 250 });
  });

  test('a rejected entry shows the reason and can be corrected', async () => {
    await logWaterWithClockAhead();
    expect(await screen.findByText(/This device’s clock is ahead/)).toBeOnTheScreen();

    await pressControl('button', 'Time');
    await saveFields({ 'Picker date': DATE });

    await expectStaffTotals({ waterMl: 250 });
  });

  test('a rejected entry can be discarded', async () => {
    await logWaterWithClockAhead();

    await pressControl('button', 'Discard');
    await screen.findByText('Discard this unsaved change?');
    await pressControl('button', 'Discard');

    expect(await screen.findByLabelText('Water: 0 ml of 2,000')).toBeOnTheScreen();
    expect(screen.queryByText('Not saved')).toBeNull();
  });
});
