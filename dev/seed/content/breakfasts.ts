import { createMeal } from './create-meal';

export const BREAKFASTS = {
  yogurtBowl: createMeal('breakfast', {
    title: 'Berry yogurt bowl',
    portion: '1 bowl, about 400 g',
    nutrition: { kcal: 380, proteinG: 28, carbsG: 46, fatG: 9, fiberG: 9, calciumMg: 320 },
    allergens: ['milk'],
    ingredients: [
      '1 cup plain Greek yogurt',
      '3/4 cup mixed berries',
      '1/4 cup rolled oats',
      '1 tbsp ground flaxseed',
      '1 tsp honey',
    ],
    instructions: [
      'Toast the oats in a dry pan for 3 minutes, until lightly golden.',
      'Spoon the yogurt into a bowl and top with the berries, oats, flaxseed and honey.',
    ],
  }),
  omelet: createMeal('breakfast', {
    title: 'Spinach omelet with toast',
    portion: '1 omelet and 1 slice of toast',
    nutrition: { kcal: 400, proteinG: 27, carbsG: 21, fatG: 23, fiberG: 4, calciumMg: 270 },
    allergens: ['eggs', 'milk', 'wheat'],
    ingredients: [
      '3 eggs',
      '2 cups baby spinach',
      '2 tbsp crumbled feta',
      '1/2 tsp butter',
      '1 slice whole-grain bread',
    ],
    instructions: [
      'Wilt the spinach in the butter over medium heat.',
      'Pour in the beaten eggs and cook for 3 minutes, until set.',
      'Add the feta, fold, and serve with the toasted bread.',
    ],
  }),
  overnightOats: createMeal('breakfast', {
    title: 'Overnight oats with flax',
    portion: '1 jar, about 380 g',
    nutrition: { kcal: 410, proteinG: 24, carbsG: 53, fatG: 11, fiberG: 9, calciumMg: 400 },
    allergens: ['milk', 'soy'],
    ingredients: [
      '1/2 cup rolled oats',
      '3/4 cup fortified soy milk',
      '1/2 cup plain Greek yogurt',
      '1 tbsp ground flaxseed',
      '1/2 banana',
    ],
    instructions: [
      '**The night before,** stir the oats, soy milk, yogurt and flaxseed in a jar and refrigerate.',
      'In the morning, top with the sliced banana.',
    ],
  }),
  tofuScramble: createMeal('breakfast', {
    title: 'Tofu scramble tacos',
    portion: '2 tacos',
    nutrition: { kcal: 390, proteinG: 25, carbsG: 32, fatG: 18, fiberG: 9, calciumMg: 380 },
    allergens: ['soy'],
    ingredients: [
      '6 oz firm tofu',
      '1/2 red bell pepper',
      '1/2 tsp ground cumin',
      '2 corn tortillas',
      '1/4 avocado',
    ],
    instructions: [
      'Soften the diced pepper in a nonstick pan for 3 minutes.',
      'Crumble in the tofu, add the cumin and a pinch of salt, and cook for 5 minutes.',
      'Fill the warmed tortillas and top with the sliced avocado.',
    ],
  }),
  smoothie: createMeal('breakfast', {
    title: 'Cherry kefir smoothie',
    portion: '1 large glass',
    nutrition: { kcal: 390, proteinG: 26, carbsG: 55, fatG: 7, fiberG: 6, calciumMg: 470 },
    allergens: ['milk'],
    ingredients: [
      '1 cup plain kefir',
      '1/2 cup plain Greek yogurt',
      '1 cup frozen cherries',
      '1/4 cup rolled oats',
    ],
    instructions: [
      'Blend the oats on their own until fine.',
      'Add everything else and blend for 1 minute. Thin with water if you like.',
    ],
  }),
};
