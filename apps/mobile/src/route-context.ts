/** The route files. `require.context` exists only in Metro, so this call has its own module. */
export const routeContext = require.context('../app');
