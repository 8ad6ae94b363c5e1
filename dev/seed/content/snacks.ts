import { createMeal } from './create-meal';

export const SNACKS = {
  hummus: createMeal('snack', {
    title: 'Hummus and carrots',
    portion: '1 small plate',
    nutrition: { kcal: 240, proteinG: 9, carbsG: 28, fatG: 10, fiberG: 9, calciumMg: 90 },
    allergens: ['sesame'],
    ingredients: ['1/2 cup hummus', '2 carrots'],
    instructions: ['Cut the carrots into sticks and dip.'],
  }),
  cottageCheese: createMeal('snack', {
    title: 'Cottage cheese and pear',
    portion: '1 small bowl',
    nutrition: { kcal: 240, proteinG: 18, carbsG: 33, fatG: 4, fiberG: 5, calciumMg: 200 },
    allergens: ['milk'],
    ingredients: ['3/4 cup cottage cheese', '1 pear'],
    instructions: ['Slice the pear over the cottage cheese.'],
  }),
  edamame: createMeal('snack', {
    title: 'Edamame and orange',
    portion: '1 cup and 1 orange',
    nutrition: { kcal: 260, proteinG: 18, carbsG: 29, fatG: 8, fiberG: 11, calciumMg: 150 },
    allergens: ['soy'],
    ingredients: ['1 cup shelled edamame', '1 orange'],
    instructions: ['Steam the edamame for 4 minutes, salt lightly, and have the orange alongside.'],
  }),
  ricottaToast: createMeal('snack', {
    title: 'Ricotta and fig toast',
    portion: '1 slice',
    nutrition: { kcal: 250, proteinG: 13, carbsG: 32, fatG: 8, fiberG: 4, calciumMg: 280 },
    allergens: ['milk', 'wheat'],
    ingredients: ['1 slice whole-grain bread', '1/3 cup part-skim ricotta', '2 dried figs'],
    instructions: ['Toast the bread, spread it with the ricotta and top with the sliced figs.'],
  }),
  walnuts: createMeal('snack', {
    title: 'Apple and walnuts',
    portion: '1 apple and a small handful',
    nutrition: { kcal: 250, proteinG: 4, carbsG: 27, fatG: 14, fiberG: 6, calciumMg: 30 },
    allergens: ['tree nuts'],
    ingredients: ['1 apple', '3 tbsp chopped walnuts'],
    instructions: ['Slice the apple and scatter the walnuts over it.'],
  }),
};
