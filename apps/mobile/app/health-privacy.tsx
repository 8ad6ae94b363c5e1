export { HealthPrivacyScreen as default } from '../src/features/health/health-privacy-screen';
