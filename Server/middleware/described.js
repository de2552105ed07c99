import { bodyOf, queryOf } from './input.js';

/**
 * Says once what a route is for and what it takes: this middleware checks the input and leaves it
 * in `request.input`, and the API's description is generated from the same declaration.
 * @param details.body or `details.query`, a zod schema
 * @param details.status of a success, if not 200
 * @param details.file the name of a multipart field, which the route reads itself
 * @param details.isPublic true if it needs no token; `isPublicInPart` if only some records need one
 * @param details.roles who may call it, where its service checks that in place of a guard
 */
export function described(summary, details = {}) {
  const { body, query, status } = details;

  function readInput(request, response, next) {
    if (body) request.input = bodyOf(request, body);
    if (query) request.input = queryOf(request, query);
    if (status) response.status(status);
    next();
  }
  return Object.assign(readInput, { description: { summary, ...details } });
}
