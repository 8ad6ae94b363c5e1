export { AcceptDisclaimerScreen as default } from '../../src/features/disclaimer/accept-disclaimer-screen';
