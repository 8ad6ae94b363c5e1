export { DisclaimerScreen as default } from '../../../src/features/disclaimer/disclaimer-screen';
