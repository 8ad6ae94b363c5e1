export * from './clean-recipe-markdown';
export * from './meal-status';
export * from './plan-entries';
export * from './shopping-list';
