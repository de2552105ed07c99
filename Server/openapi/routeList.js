import { membersOnly, opsOnly, stylistsOnly } from '../middleware/access.js';
import { apiRoutes } from '../routes/index.js';

const ROLE_OF_GUARD = new Map([
  [membersOnly, 'member'],
  [stylistsOnly, 'stylist'],
  [opsOnly, 'ops'],
]);

function rolesLetThrough(handlers) {
  const guard = handlers.find((handler) => ROLE_OF_GUARD.has(handler));
  return guard ? [ROLE_OF_GUARD.get(guard)] : [...ROLE_OF_GUARD.values()];
}

function describe(route, earlierMiddleware) {
  const inFront = earlierMiddleware.filter((layer) => layer.match(route.path));
  const handlers = [...inFront, ...route.stack].map((layer) => layer.handle);
  const { description } = handlers.find((handler) => handler.description) ?? {};
  const roles = rolesLetThrough(handlers);

  return Object.keys(route.methods).map((verb) => {
    const method = verb.toUpperCase();
    const name = `${method} ${route.path}`;
    return { name, method, path: route.path, status: 200, isPublic: false, roles, ...description };
  });
}

/**
 * Every route of the API, read from the router itself. Each has its `name`, such as
 * `GET /items/:itemId`, its `method` and `path` below /api, the `roles` that its guards let
 * through, and whatever `described` was told.
 */
export function listRoutes() {
  // No route runs, so none needs a real context.
  const { stack } = apiRoutes({});
  const routes = [];
  const middleware = [];
  for (const layer of stack) {
    if (layer.handle.stack) throw new Error('Add routes to the API’s router, not to a nested one.');
    if (layer.route) routes.push(...describe(layer.route, middleware));
    else middleware.push(layer);
  }
  return routes;
}
