import { addDays, getWeekStart } from '@sorrel/domain';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { buildPlanItem, getClinicDate } from '../support/builders';
import {
  launchWithPlan,
  pressControl,
  republishPlan,
  restartApp,
  setOnline,
  setUpServer,
} from './support';

setUpServer();
beforeEach(() => jest.clearAllMocks());

const SOUP_FIELDS = {
  title: 'Lentil soup',
  recipeServingCount: 6,
  bodyMd: '## Ingredients\n\n- 1 cup red lentils\n- 2 carrots',
};

async function checkLentils() {
  const soup = buildPlanItem(SOUP_FIELDS);
  const app = await launchWithPlan([soup]);
  await pressControl('button', 'Shopping list');
  await pressControl('checkbox', /Red lentils/);
  return { ...app, soup };
}

test('a recipe for six that is planned on three days of next week is bought once', async () => {
  const weekStart = getWeekStart(getClinicDate());
  await launchWithPlan(
    [7, 8, 9].map((dayOffset) =>
      buildPlanItem({ ...SOUP_FIELDS, date: addDays(weekStart, dayOffset) }),
    ),
  );

  await pressControl('button', 'Shopping list');
  await pressControl('button', 'Next week');

  expect(await screen.findByRole('checkbox', { name: 'Red lentils, 1 cup' })).toBeOnTheScreen();
});

test('check marks survive a republish', async () => {
  const { patient, soup } = await checkLentils();

  await republishPlan(patient, {
    items: [{ ...soup, bodyMd: '## Ingredients\n\n- 1 onion\n- 2 cups red lentils' }],
  });

  expect(screen.getByRole('checkbox', { name: /^Red lentils, 2 cups/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Onion, 1' })).not.toBeChecked();
});

test('only a checked line whose quantity changed shows its earlier quantity', async () => {
  const { patient, soup } = await checkLentils();
  await pressControl('checkbox', /Carrots/);

  await republishPlan(patient, {
    items: [{ ...soup, bodyMd: soup.bodyMd.replace('1 cup', '2 cups') }],
  });

  expect(screen.getByText(/when you checked it/)).toHaveTextContent(
    'Was 1 cup when you checked it',
  );
});

test('the list and its check marks survive an offline restart', async () => {
  const { device } = await checkLentils();
  await pressControl('button', 'Back');
  await setOnline(device, false);

  await restartApp(device);
  await pressControl('button', 'Shopping list');

  expect(await screen.findByRole('checkbox', { name: /Red lentils/ })).toBeChecked();
});

test('sharing sends the unchecked lines as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await checkLentils();

  await pressControl('button', /Share/);

  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/^Shopping list, .*\n\n- Carrots: 2$/),
  });
});

test('sharing includes a checked line whose quantity changed', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { patient, soup } = await checkLentils();
  await republishPlan(patient, {
    items: [{ ...soup, bodyMd: soup.bodyMd.replace('1 cup', '3 cups') }],
  });

  await pressControl('button', /Share/);

  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining('- Red lentils: 3 cups in all (1 cup already picked up)'),
  });
});
