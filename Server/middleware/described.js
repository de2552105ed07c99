import { checkRole } from '../services/accounts/roles.js';
import { keyHeaderOf } from './idempotency.js';
import { bodyOf, idsOf, queryOf } from './input.js';

/**
 * Declares a route, once. This middleware holds each request to the declaration and leaves its
 * checked `input` and `params`; the OpenAPI file and the tests of every route read the same one.
 * @param details.roles who may call it, if not everyone who is signed in
 * @param details.isPublic true if it needs no token; `isPublicInPart` if only some records need one
 * @param details.body or `details.query`, a zod schema
 * @param details.file the name of a multipart field, which the route reads itself
 * @param details.idempotent true if it honors Idempotency-Key, by answering through `replyOnce`
 * @param details.status of a success, if not 200
 * @param details.reply a zod schema for each field of its JSON, or else `replyType`, a media type
 */
export function described(summary, details = {}) {
  const { roles, body, query, idempotent, status } = details;

  function checkRequest(request, response, next) {
    if (roles) checkRole(request.member, roles);
    if (body) request.input = bodyOf(request, body);
    if (query) request.input = queryOf(request, query);
    request.params = idsOf(request);
    if (idempotent) request.idempotencyKey = keyHeaderOf(request);
    if (status) response.status(status);
    next();
  }
  return Object.assign(checkRequest, { description: { summary, ...details } });
}
