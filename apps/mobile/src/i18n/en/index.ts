export { auth } from './auth';
export { common } from './common';
export { disclaimer } from './disclaimer';
export { errors } from './errors';
export { navigation } from './navigation';
