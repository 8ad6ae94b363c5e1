export * from './clean-recipe-markdown';
export * from './day-meals';
export { formatFraction } from './ingredient-amounts';
export * from './leading-amount';
export { changeMealPortion } from './meal-portions';
export * from './meal-status';
export * from './plan-entries';
export * from './shopping-list';
