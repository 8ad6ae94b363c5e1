import { randomUUID } from 'node:crypto';

import {
  mealAlternativeSchema,
  type ItemContent,
  type MealAlternative,
  type Targets,
  type TemplateItem,
} from '@sorrel/contracts';

import { BREAKFASTS } from './breakfasts';
import { DINNERS } from './dinners';
import { EXERCISES } from './exercises';
import { MOTIVATIONS, TIPS } from './guidance';
import { LUNCHES } from './lunches';
import { SNACKS } from './snacks';

const { yogurtBowl, omelet, overnightOats, tofuScramble, smoothie } = BREAKFASTS;
const { lentilSoup, turkeyWrap, salmonBowl, farroSalad, tunaSalad } = LUNCHES;
const { roastChicken, beanPasta, stirFry, bakedCod, chili, shrimpRice } = DINNERS;
const { hummus, cottageCheese, edamame, ricottaToast } = SNACKS;
const { bands, walk, legs, bike, hills, yoga } = EXERCISES;

// One row per day, Monday first. A recipe with several servings recurs within 3 days, as leftovers.
const SCHEDULE = [
  [yogurtBowl, lentilSoup, roastChicken, ricottaToast, bands],
  [omelet, turkeyWrap, beanPasta, cottageCheese, walk],
  [overnightOats, salmonBowl, roastChicken, ricottaToast, legs],
  [smoothie, lentilSoup, beanPasta, cottageCheese, walk],
  [yogurtBowl, salmonBowl, stirFry, edamame, bands],
  [tofuScramble, turkeyWrap, bakedCod, hummus, bike],
  [omelet, tunaSalad, stirFry, cottageCheese, yoga],

  [overnightOats, farroSalad, chili, hummus, bands],
  [yogurtBowl, farroSalad, bakedCod, ricottaToast, walk],
  [smoothie, salmonBowl, chili, hummus, legs],
  [tofuScramble, turkeyWrap, shrimpRice, cottageCheese, walk],
  [omelet, lentilSoup, roastChicken, ricottaToast, bands],
  [yogurtBowl, tunaSalad, roastChicken, edamame, bike],
  [overnightOats, lentilSoup, bakedCod, cottageCheese, yoga],

  [smoothie, turkeyWrap, stirFry, edamame, bands],
  [omelet, tunaSalad, stirFry, ricottaToast, hills],
  [yogurtBowl, farroSalad, beanPasta, cottageCheese, legs],
  [overnightOats, farroSalad, shrimpRice, ricottaToast, walk],
  [tofuScramble, salmonBowl, beanPasta, cottageCheese, bands],
  [omelet, turkeyWrap, chili, hummus, bike],
  [yogurtBowl, salmonBowl, chili, edamame, yoga],

  [overnightOats, lentilSoup, bakedCod, ricottaToast, bands],
  [yogurtBowl, turkeyWrap, roastChicken, edamame, hills],
  [tofuScramble, lentilSoup, roastChicken, cottageCheese, legs],
  [smoothie, tunaSalad, shrimpRice, ricottaToast, hills],
  [omelet, farroSalad, stirFry, edamame, bands],
  [overnightOats, farroSalad, stirFry, hummus, bike],
  [yogurtBowl, salmonBowl, beanPasta, cottageCheese, yoga],
];

const ALTERNATIVES_BY_MEAL = new Map([
  [omelet, [tofuScramble, smoothie]],
  [salmonBowl, [farroSalad]],
  [tunaSalad, [turkeyWrap]],
  [bakedCod, [shrimpRice, beanPasta]],
  [stirFry, [roastChicken]],
]);

function createAlternatives(meal: ItemContent): MealAlternative[] {
  const recipes = ALTERNATIVES_BY_MEAL.get(meal) ?? [];
  return recipes.map((recipe) => mealAlternativeSchema.parse({ ...recipe, id: randomUUID() }));
}

export const PROGRAM_DAY_COUNT = SCHEDULE.length;

export const PROGRAM_TARGETS: Targets = {
  kcal: 1_800,
  steps: 7_000,
  waterMl: 2_000,
  sleepMin: 420,
  weightGoalKg: null,
  proteinG: 110,
  fiberG: 35,
  calciumMg: 1_100,
};

/** Four weeks without tree nuts, the sample patient's allergen. Not clinical advice. */
export const PROGRAM_ITEMS: TemplateItem[] = SCHEDULE.flatMap((dayItems, dayOffset) =>
  [...dayItems, TIPS[dayOffset % TIPS.length], MOTIVATIONS[dayOffset % MOTIVATIONS.length]]
    .filter((item) => item !== undefined)
    .map((item, order) => ({ ...item, dayOffset, order, alternatives: createAlternatives(item) })),
);
