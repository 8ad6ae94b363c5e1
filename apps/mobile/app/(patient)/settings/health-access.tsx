export { HealthAccessScreen as default } from '../../../src/features/health/health-access-screen';
