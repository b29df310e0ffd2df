/** The route files. Metro resolves `require.context` when it builds the bundle. */
export const routeContext = require.context('./app');
