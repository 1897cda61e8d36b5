/** Metro resolves require.context at build time. Jest has no equivalent, so tests replace this module. */
export const routeContext = require.context('./app');
