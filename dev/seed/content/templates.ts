import type { TemplateInput } from '@sorrel/contracts';
import { DAYS_PER_WEEK } from '@sorrel/domain';

import { BREAKFASTS } from './breakfasts';
import { DINNERS } from './dinners';
import { EXERCISES } from './exercises';
import { MOTIVATIONS, TIPS } from './guidance';
import { LUNCHES } from './lunches';
import { PROGRAM_ITEMS } from './program';
import { SNACKS } from './snacks';

const SINGLE_ITEMS = [
  ...Object.values({ ...BREAKFASTS, ...LUNCHES, ...DINNERS, ...SNACKS, ...EXERCISES }),
  ...TIPS.slice(0, 7),
  ...MOTIVATIONS.slice(0, 3),
];

const FIRST_WEEK_ITEMS = PROGRAM_ITEMS.filter((item) => item.dayOffset < DAYS_PER_WEEK);

export const TEMPLATES: TemplateInput[] = [
  ...SINGLE_ITEMS.map((item) => ({ name: item.title, items: [{ ...item, dayOffset: 0 }] })),
  {
    name: 'One day of meals, 1,800 kcal',
    items: PROGRAM_ITEMS.filter((item) => item.dayOffset === 0 && item.kind === 'meal'),
  },
  {
    name: 'Strength and walking week',
    items: FIRST_WEEK_ITEMS.filter((item) => item.kind === 'exercise'),
  },
  { name: 'Starter week', items: FIRST_WEEK_ITEMS },
  { name: 'Four-week foundations', items: PROGRAM_ITEMS },
];
