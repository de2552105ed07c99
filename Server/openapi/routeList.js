import { apiRoutes } from '../routes/index.js';

const UNLESS_DESCRIBED = { roles: ['member', 'stylist', 'ops'], isPublic: false, status: 200 };

/**
 * Every route of the API, read from the router itself. Each has its `name`, such as
 * `GET /items/:itemId`, its `method` and `path` below /api, and whatever `described` was told.
 */
export function listRoutes() {
  // No route runs, so none needs a real context.
  return apiRoutes({}).stack.flatMap(({ route, handle }) => {
    if (handle.stack) throw new Error('Add routes to the API’s router, not to a nested one.');
    if (!route) return [];
    const { path } = route;
    const method = Object.keys(route.methods)[0].toUpperCase();
    const { description } = route.stack.find((layer) => layer.handle.description).handle;
    return { name: `${method} ${path}`, method, path, ...UNLESS_DESCRIBED, ...description };
  });
}
