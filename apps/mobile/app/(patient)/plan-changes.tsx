export { PlanChangesScreen as default } from '../../src/features/plan-changes/plan-changes-screen';
