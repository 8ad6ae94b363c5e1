import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { openBrowserAsync } from 'expo-web-browser';
import { Image } from 'react-native';

import { buildPlanItem } from '../support/builders';
import {
  expectServerEntries,
  findCaloriesRing,
  foregroundApp,
  launchWithPlan,
  pressControl,
  republishPlan,
  setUpServer,
} from './support';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn().mockResolvedValue(),
}));
jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn().mockResolvedValue({ type: 'opened' }),
}));

setUpServer();
beforeEach(() => jest.clearAllMocks());

/** Opens the details of a 350 kcal breakfast. */
async function openMeal(fields = {}) {
  const meal = buildPlanItem({ title: 'Oatmeal', kcal: 350, ...fields });
  const app = await launchWithPlan([meal]);
  await pressControl('button', 'Breakfast');
  return { ...app, meal };
}

describe('marking a meal', () => {
  test('acceptance check 3: Mark eaten adds a published 350 kcal breakfast to calories eaten', async () => {
    const { patient } = await openMeal();

    await pressControl('button', 'Mark eaten');
    await pressControl('button', 'Back');

    expect(await findCaloriesRing(350)).toBeOnTheScreen();
    await expectServerEntries(patient, [
      { source: 'plan', values: { name: 'Oatmeal', kcal: 350 } },
    ]);
  });

  test('one tap on the card marks the meal, with haptic feedback', async () => {
    await launchWithPlan([buildPlanItem()]);

    await pressControl('checkbox', /Mark eaten/);

    expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('Undo removes the entry for her and for the care team', async () => {
    const { patient } = await launchWithPlan([buildPlanItem()]);
    await pressControl('checkbox', /Mark eaten/);
    await expectServerEntries(patient, [{ source: 'plan' }]);

    await pressControl('button', 'Undo');

    expect(await findCaloriesRing(0)).toBeOnTheScreen();
    await expectServerEntries(patient, []);
  });

  test('a double tap and a retry after a lost response count once', async () => {
    const { patient, device } = await launchWithPlan([buildPlanItem({ kcal: 350 })]);
    jest.spyOn(device.clock, 'getNow').mockReturnValue(new Date());
    device.network.setFault('lost_response', 'PUT /me/log-entries');

    await pressControl('checkbox', /Mark eaten/);
    await pressControl('checkbox', /Mark eaten/);
    await expectServerEntries(patient, [{ values: { kcal: 350 } }]);
    device.network.setFault(null);
    await foregroundApp();

    // A failing toHaveLength would serialize React's fiber tree on every poll.
    await waitFor(() => expect(screen.queryAllByText('Pending').length).toBe(0));
    await expectServerEntries(patient, [{ values: { kcal: 350 } }]);
    expect(await findCaloriesRing(350)).toBeOnTheScreen();
  });

  test('half a portion logs half of the calories', async () => {
    const { patient } = await openMeal();

    await pressControl('radio', '½ portion');
    await pressControl('button', 'Mark eaten');

    expect(await screen.findByText('½ portion · 175 kcal')).toBeOnTheScreen();
    await expectServerEntries(patient, [{ values: { kcal: 175, portionFactor: 0.5 } }]);
  });

  test('changing the portion updates the same entry', async () => {
    const { patient } = await openMeal();
    await pressControl('button', 'Mark eaten');

    await pressControl('radio', '1½ portions');
    await pressControl('button', 'Update');

    await expectServerEntries(patient, [{ values: { kcal: 525 } }]);
  });

  test('selecting an alternative of an eaten meal replaces the dish', async () => {
    const { patient } = await openMeal({
      alternatives: [{ id: randomUUID(), title: 'Frittata', kcal: 410 }],
    });
    await pressControl('button', 'Mark eaten');

    await pressControl('button', 'Frittata');
    await pressControl('button', 'Update');

    await expectServerEntries(patient, [{ values: { name: 'Frittata', kcal: 410 } }]);
  });

  test('when staff remove the displayed alternative, the details return to the eaten dish', async () => {
    const { patient, meal } = await openMeal({
      alternatives: [{ id: randomUUID(), title: 'Frittata', kcal: 410 }],
    });
    await pressControl('button', 'Mark eaten');
    await pressControl('button', 'Frittata');

    await republishPlan(patient, { items: [{ ...meal, alternatives: [] }] });

    expect(screen.getByRole('button', { name: 'Eaten' })).toBeDisabled();
  });

  test('undoing an accidental unmark restores her portion', async () => {
    await openMeal();
    await pressControl('radio', '½ portion');
    await pressControl('button', 'Mark eaten');
    await pressControl('button', 'Back');
    await pressControl('checkbox', /Mark eaten/);
    await findCaloriesRing(0);

    await pressControl('button', 'Restore');

    expect(await findCaloriesRing(175)).toBeOnTheScreen();
  });

  test('Skip logs the meal without calories', async () => {
    const { patient } = await openMeal();

    await pressControl('button', 'Skip');

    expect(await screen.findByText('Skipped')).toBeOnTheScreen();
    await expectServerEntries(patient, [{ values: { kcal: 0, portionFactor: 0 } }]);
  });

  test('a double tap on Skip does not undo it', async () => {
    const { device } = await openMeal();
    jest.spyOn(device.clock, 'getNow').mockReturnValue(new Date());

    await pressControl('button', 'Skip');
    await pressControl('button', 'Undo');
    await pressControl('button', 'Back');

    expect(await screen.findByRole('checkbox')).toBePartiallyChecked();
  });

  test('an alternative is logged with its own name and calories', async () => {
    const alternative = { id: randomUUID(), title: 'Frittata', kcal: 410 };
    const { patient } = await openMeal({ alternatives: [alternative] });

    await pressControl('button', 'Frittata');
    await pressControl('button', 'Mark eaten');

    expect(await screen.findByText('Swapped')).toBeOnTheScreen();
    await expectServerEntries(patient, [
      { values: { name: 'Frittata', kcal: 410, alternativeId: alternative.id } },
    ]);
  });

  test('with full storage the meal stays unmarked and she is told why', async () => {
    const { device } = await launchWithPlan([buildPlanItem()]);
    device.cacheStorage.setFull(true);

    await pressControl('checkbox', /Mark eaten/);

    expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  test.each([
    ['changed', (meal) => [{ ...meal, title: 'Frittata', kcal: 500 }]],
    ['removed', () => []],
  ])('a meal %s after she ate it still shows what she ate', async (_change, getItems) => {
    const { patient, meal } = await openMeal();
    await pressControl('button', 'Mark eaten');

    await republishPlan(patient, { items: getItems(meal) });

    expect(screen.getByText('1 portion · 350 kcal')).toBeOnTheScreen();
    await pressControl('button', 'Back');
    expect(await screen.findByRole('button', { name: 'Breakfast' })).toHaveTextContent(
      /Oatmeal350 kcal/,
    );
  });
});

describe('after staff replace a dish that she ate', () => {
  async function replaceEatenDish() {
    const app = await openMeal();
    await pressControl('button', 'Mark eaten');
    await republishPlan(app.patient, { items: [{ ...app.meal, title: 'Frittata', kcal: 500 }] });
    return app;
  }

  test('the heading names her dish', async () => {
    await replaceEatenDish();

    expect(screen.getByRole('heading', { name: 'Oatmeal' })).toBeOnTheScreen();
  });

  test('changing the portion keeps her dish', async () => {
    const { patient } = await replaceEatenDish();

    await pressControl('radio', '½ portion');
    await pressControl('button', 'Update');

    await expectServerEntries(patient, [{ values: { name: 'Oatmeal', kcal: 175 } }]);
  });

  test('she can log the new dish instead', async () => {
    const { patient } = await replaceEatenDish();

    await pressControl('button', 'Frittata');
    await pressControl('button', 'Update');

    await expectServerEntries(patient, [{ values: { name: 'Frittata', kcal: 500 } }]);
  });

  test('her dish can be restored after Undo', async () => {
    const { patient } = await replaceEatenDish();
    await pressControl('button', 'Undo');
    await expectServerEntries(patient, []);

    await pressControl('button', 'Restore');

    await expectServerEntries(patient, [{ values: { name: 'Oatmeal', kcal: 350 } }]);
  });
});

describe('exercises', () => {
  const EXERCISE_FIELDS = {
    kind: 'exercise',
    slot: 'any',
    title: 'Band basics',
    kcal: null,
    durationMin: 25,
  };

  test('Mark done logs the planned minutes', async () => {
    const { patient } = await launchWithPlan([buildPlanItem(EXERCISE_FIELDS)]);

    await pressControl('button', 'Band basics');
    await pressControl('button', 'Mark done');

    await expectServerEntries(patient, [
      { type: 'activity', values: { name: 'Band basics', minutes: 25 } },
    ]);
  });

  test('the video opens in the in-app browser', async () => {
    const videoUrl = 'https://example.com/band-basics';
    await launchWithPlan([buildPlanItem({ ...EXERCISE_FIELDS, videoUrl })]);

    await pressControl('button', 'Band basics');
    await pressControl('button', 'Watch the video');

    expect(openBrowserAsync).toHaveBeenCalledWith(videoUrl);
  });
});

test('a pasted recipe file loses its front matter and images', async () => {
  await openMeal({
    bodyMd:
      '---\ntitle: Porridge\n---\n\n![A bowl](https://example.com/a.webp)\n\n## Ingredients\n\n- 1 1/2 cups oats',
  });

  expect(await screen.findByRole('heading', { name: 'Ingredients' })).toBeOnTheScreen();
  expect(screen.getByText('1½ cups oats')).toBeOnTheScreen();
  expect(screen.queryByText(/Porridge|A bowl/)).toBeNull();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});
