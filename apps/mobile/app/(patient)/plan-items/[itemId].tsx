export { PlanItemScreen as default } from '../../../src/features/plan/plan-item-screen';
