export { WelcomeScreen as default } from '../../src/features/auth/welcome-screen';
