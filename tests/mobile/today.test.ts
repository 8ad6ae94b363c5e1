import {
  addDays,
  countDaysBetween,
  formatDate,
  getHistoryStart,
  getWeekStart,
} from '@sorrel/domain';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { ProgressRing } from '../../apps/mobile/src/features/today/progress-ring';
import { buildPlanItem, getClinicDate, publishPlan } from '../support/builders';
import {
  expectServerEntries,
  findCaloriesRing,
  foregroundApp,
  launchApp,
  launchWithPlan,
  pressControl,
  republishPlan,
  restartApp,
  server,
  setOnline,
  setUpServer,
  setWindowSize,
  WINDOW_SIZES,
} from './support';

// The real component, wrapped so that a test can make it throw.
jest.mock('../../apps/mobile/src/features/today/progress-ring', () => ({
  ProgressRing: jest.fn(
    jest.requireActual('../../apps/mobile/src/features/today/progress-ring').ProgressRing,
  ),
}));

setUpServer();

/** Sends the events of a swipe that ends on the week of `date`. */
async function pageDateStrip(date) {
  const { width } = WINDOW_SIZES.phone;
  const firstWeekStart = getWeekStart(getHistoryStart(getClinicDate()));
  const x = (countDaysBetween(firstWeekStart, getWeekStart(date)) / 7) * width;
  const contentSize = { width: x + width, height: 56 };
  const nativeEvent = {
    contentOffset: { x, y: 0 },
    contentSize,
    layoutMeasurement: { ...contentSize, width },
  };
  const strip = screen.getByLabelText('Dates');
  await fireEventAsync(strip, 'contentSizeChange', contentSize.width, contentSize.height);
  await fireEventAsync.scroll(strip, { nativeEvent });
  await fireEventAsync(strip, 'momentumScrollEnd', { nativeEvent });
}

async function selectDate(date) {
  await pageDateStrip(date);
  await pressControl('button', formatDate(date, 'long'));
}

async function advanceDeviceDate(device, dayCount) {
  device.clock.setNow(new Date(`${addDays(getClinicDate(), dayCount)}T17:00:00Z`));
  await foregroundApp();
}

describe('loading', () => {
  test('renders the plan from the device when no request can succeed', async () => {
    const { device } = await launchWithPlan([buildPlanItem({ title: 'Oatmeal' })]);
    device.network.setFault('timeout');

    await restartApp(device);

    expect(await screen.findByText('Oatmeal')).toBeOnTheScreen();
  });

  test('refreshes a cached plan with one request', async () => {
    const meal = buildPlanItem({ title: 'Oatmeal' });
    const { patient, device } = await launchWithPlan([meal]);
    await screen.unmountAsync();
    await publishPlan(server.admin, patient.id, { items: [{ ...meal, title: 'Frittata' }] });
    device.network.requests.length = 0;

    await launchApp(device);

    await screen.findByText('Frittata');
    expect(device.network.requests).toEqual(['GET /me/changes']);
  });

  test('pulling down requests changes', async () => {
    const { device } = await launchWithPlan([buildPlanItem()]);
    device.network.requests.length = 0;

    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    await waitFor(() => expect(device.network.requests).toContain('GET /me/changes'));
  });

  test('a failed first load offers Retry instead of saying that the plan is being prepared', async () => {
    const { device } = await launchWithPlan([buildPlanItem()]);
    await screen.unmountAsync();
    device.cacheStorage.corruptItems('/cache/');
    device.network.setFault('server_error');

    await launchApp(device);

    expect(await screen.findByText('Your plan didn’t load')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('a render error loses no unsent record', async () => {
    const { patient, device } = await launchWithPlan([buildPlanItem({ kcal: 350 })]);
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await setOnline(device, false);
    const throwRenderError = () => {
      throw new Error('Simulated render error');
    };

    await ProgressRing.withImplementation(throwRenderError, async () => {
      await pressControl('checkbox', /Mark eaten/);
      await screen.findByText('Something went wrong');
    });
    consoleError.mockRestore();
    await pressControl('button', 'Retry');

    expect(await findCaloriesRing(350)).toBeOnTheScreen();
    await setOnline(device, true);
    await expectServerEntries(patient, [{ values: { kcal: 350 } }]);
  });
});

describe('dates', () => {
  test('shows a meal on its plan date only', async () => {
    const date = addDays(getClinicDate(), 1);
    const { device } = await launchWithPlan([
      buildPlanItem({ title: 'Oatmeal' }),
      buildPlanItem({ title: 'Frittata', date }),
    ]);
    expect(screen.queryByText('Frittata')).toBeNull();

    await advanceDeviceDate(device, 1);

    expect(await screen.findByText('Frittata')).toBeOnTheScreen();
    expect(screen.queryByText('Oatmeal')).toBeNull();
  });

  test('paging the date strip selects the same weekday of the next week', async () => {
    const date = addDays(getClinicDate(), 7);
    await launchWithPlan([buildPlanItem({ title: 'Frittata', date })]);

    await pageDateStrip(date);

    expect(await screen.findByText('Frittata')).toBeOnTheScreen();
  });

  test('a plan that has not started names its first day and opens it', async () => {
    const startDate = addDays(getClinicDate(), 10);
    await launchWithPlan([buildPlanItem({ title: 'Frittata', date: startDate })]);
    await screen.findByText(`Your plan starts ${formatDate(startDate, 'medium')}`);

    await pressControl('button', 'See the first day');

    expect(await screen.findByText('Frittata')).toBeOnTheScreen();
  });

  test('a plan that has ended names its last day', async () => {
    const { device } = await launchWithPlan([buildPlanItem()]);

    await advanceDeviceDate(device, 3);

    expect(
      await screen.findByText(`Your plan ended ${formatDate(getClinicDate(), 'medium')}`),
    ).toBeOnTheScreen();
  });

  test('a past day keeps its target after a new one is published', async () => {
    const startDate = addDays(getClinicDate(), -1);
    const { patient } = await launchWithPlan([buildPlanItem()], {
      startDate,
      targets: { kcal: 1_900 },
    });
    await republishPlan(patient, { targets: { kcal: 1_600 } });
    await findCaloriesRing(0, '1,600');

    await selectDate(startDate);

    expect(await findCaloriesRing(0, '1,900')).toBeOnTheScreen();
  });

  test('a past meal is logged on its plan date', async () => {
    const startDate = addDays(getClinicDate(), -8);
    const { patient } = await launchWithPlan([buildPlanItem({ date: startDate })], { startDate });

    await selectDate(startDate);
    await pressControl('checkbox', /Mark eaten/);

    await expectServerEntries(patient, [{ localDate: startDate }], startDate);
  });

  test('a future meal cannot be marked', async () => {
    const date = addDays(getClinicDate(), 8);
    await launchWithPlan([buildPlanItem({ title: 'Frittata', date })]);

    await selectDate(date);
    await pressControl('button', /Frittata/);

    await screen.findByText(`You can mark this on ${formatDate(date, 'long')}.`);
    expect(screen.queryByLabelText(/Mark eaten/, { includeHiddenElements: true })).toBeNull();
  });
});

describe('plan updates', () => {
  test('a republish of four weeks with one changed lunch shows exactly that change', async () => {
    const items = Array.from({ length: 28 }, (_, dayIndex) =>
      addDays(getClinicDate(), dayIndex),
    ).flatMap((date) =>
      ['lunch', 'dinner'].map((slot) => buildPlanItem({ date, slot, title: 'Lentil soup' })),
    );
    const { patient } = await launchWithPlan(items);

    await republishPlan(patient, {
      items: items.with(0, { ...items[0], title: 'Salmon bowl' }),
      note: 'More protein at lunch.',
    });

    expect(screen.getByRole('button', { name: 'Updated' })).toHaveTextContent(/Salmon bowl/);
    await pressControl('button', 'Your plan was updated · 1 change');
    expect(await screen.findByText('More protein at lunch.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Lentil soup/ })).toHaveTextContent(
      /Lunch.*Salmon bowl.*Instead of Lentil soup/,
    );
  });

  test('names the details that changed in a meal', async () => {
    const meal = buildPlanItem();
    const { patient } = await launchWithPlan([meal]);
    await republishPlan(patient, {
      items: [{ ...meal, bodyMd: 'Stir.', portion: '1 cup', allergens: ['milk'] }],
    });

    await pressControl('button', /Your plan was updated/);

    expect(await screen.findByText('Changed: recipe, portion size, allergens')).toBeOnTheScreen();
  });

  test('lists a changed target with both values', async () => {
    const { patient } = await launchWithPlan([buildPlanItem()]);
    await republishPlan(patient, { targets: { kcal: 1_600 } });

    await pressControl('button', /Your plan was updated/);

    expect(await screen.findByText('Now 1,600 kcal Was 1,800 kcal')).toBeOnTheScreen();
  });

  test('the banner disappears once she has read the changes', async () => {
    const { patient } = await launchWithPlan([buildPlanItem()]);
    await republishPlan(patient, { targets: { kcal: 1_600 } });

    await pressControl('button', /Your plan was updated/);
    await pressControl('button', 'Back');

    await screen.findByRole('heading', { name: 'Today' });
    expect(screen.queryByText(/Your plan was updated/)).toBeNull();
  });
});

test('shows the day’s tip and motivation', async () => {
  await launchWithPlan([
    buildPlanItem({ kind: 'tip', slot: 'any', title: 'Tonight', bodyMd: 'Keep the room cool.' }),
    buildPlanItem({ kind: 'motivation', slot: 'any', title: 'Small things count.' }),
  ]);

  expect(await screen.findByText('Keep the room cool.')).toBeOnTheScreen();
  expect(screen.getByText('Small things count.')).toBeOnTheScreen();
});

test('a tablet keeps a meal open beside the list after she marks it', async () => {
  setWindowSize(WINDOW_SIZES.tablet);
  await launchWithPlan([
    buildPlanItem({ title: 'Oatmeal', kcal: 350 }),
    buildPlanItem({ slot: 'lunch' }),
  ]);

  await pressControl('button', 'Mark eaten');

  expect(await findCaloriesRing(350)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Oatmeal' })).toBeOnTheScreen();
});
