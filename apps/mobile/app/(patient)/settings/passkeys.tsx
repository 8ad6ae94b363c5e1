export { PasskeysScreen as default } from '../../../src/features/passkeys/passkeys-screen';
