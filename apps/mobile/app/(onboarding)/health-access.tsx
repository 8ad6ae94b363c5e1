export { HealthOnboardingScreen as default } from '../../src/features/health/health-onboarding-screen';
