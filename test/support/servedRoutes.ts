/** Lists the routes of an Express router as `METHOD /path/{parameter}`, without the implicit HEAD. */
export function listServedRoutes(router, mountPath = '') {
  return router.listRoutes().flatMap(({ path, methods, router: childRouter }) => {
    const fullPath = mountPath + path.replace(/\/$/, '').replace(/:(\w+)/g, '{$1}');
    return childRouter
      ? listServedRoutes(childRouter, fullPath)
      : methods
          .filter((method) => method !== 'HEAD')
          .map((method) => `${method} ${fullPath || '/'}`);
  });
}
