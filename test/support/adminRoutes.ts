import { randomUUID } from 'node:crypto';
import { createAdminRouter } from '@goodspoke/server/src/routes/admin';
import { TEST_MONTH } from './testTime';

const PARAMETER_VALUES = { month: TEST_MONTH, draw: 'top20' };

function listRouterRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return Object.keys(route.methods).map((method) => ({ method, pattern: route.path }));
    return handle.stack ? listRouterRoutes(handle) : [];
  });
}

/** Lists every route of `createAdminRouter`. `path` is `pattern` with well-formed parameter values. */
export function listAdminRoutes(dependencies) {
  return listRouterRoutes(createAdminRouter(dependencies)).map(({ method, pattern }) => ({
    method,
    pattern: `/admin${pattern}`,
    path: `/admin${pattern.replace(/:(\w+)/g, (_match, name) => PARAMETER_VALUES[name] ?? randomUUID())}`,
  }));
}
