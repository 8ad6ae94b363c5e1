import { addDays, formatDate } from '@sorrel/domain';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { getClinicDate } from '../support/builders';
import { addLogEntry, getClinicInstant } from '../support/records';
import {
  createDevice,
  launchSignedIn,
  pressControl,
  server,
  setUpServer,
  setWindowSize,
  WINDOW_SIZES,
} from './support';

// The device's clock starts at noon of a past date, so no test meets midnight by chance.
const DATE = addDays(getClinicDate(), -3);
const PREVIOUS_DATE = addDays(DATE, -1);

setUpServer();

let patient;
let device;

beforeEach(async () => {
  patient = await server.createPatient();
  device = createDevice();
  device.clock.setNow(getClinicInstant(DATE, '12:00'));
});

async function openWaterChart() {
  await launchSignedIn(patient, device);
  await pressControl('tab', 'Progress');
  await pressControl('radio', 'Water');
}

test('the average skips days without entries', async () => {
  await addLogEntry(patient, { values: { ml: 1000 } }, getClinicInstant(DATE, '08:00'));
  await addLogEntry(
    patient,
    { values: { ml: 2000 } },
    getClinicInstant(addDays(DATE, -6), '08:00'),
  );

  await openWaterChart();

  expect(screen.getByText('1,500 ml')).toBeOnTheScreen();
  expect(screen.getByText('Daily average of 2 days with entries')).toBeOnTheScreen();
});

test.each(['phone', 'tablet'])(
  'tapping a day at 90 days lists its entries on a %s',
  async (size) => {
    const date = addDays(DATE, -80);
    await addLogEntry(patient, { note: 'Herbal tea' }, getClinicInstant(date, '08:00'));
    setWindowSize(WINDOW_SIZES[size]);
    await openWaterChart();

    await pressControl('radio', '90 days');
    await fireEventAsync.press(
      screen.getByTestId(`chart-day-${date}`, { includeHiddenElements: true }),
    );

    expect(screen.getByRole('button', { name: /Herbal tea/ })).toBeOnTheScreen();
  },
);

test('a screen reader steps through the days and hears each total', async () => {
  await addLogEntry(patient, { values: { ml: 900 } }, getClinicInstant(PREVIOUS_DATE, '08:00'));
  await openWaterChart();
  const chart = screen.getByRole('adjustable', { name: 'Water chart' });

  await fireEventAsync(chart, 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(chart).toHaveAccessibilityValue({
    text: `${formatDate(PREVIOUS_DATE, 'long')}: 900 of 2,000 ml`,
  });
});
