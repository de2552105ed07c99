import { Refusal } from '@clothing-rental/rules/refusal';
import { checkRole } from '../services/accounts/roles.js';
import { findSession } from '../services/accounts/sessions.js';

/** Sets `request.member` and `request.sessionId` from the bearer token, or refuses. */
export async function identify(context, request, columns) {
  const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  const session = token && (await findSession(context, token, columns));
  if (!session) throw new Refusal('signed_out', 'Please sign in again.', { status: 401 });
  request.member = session.member;
  request.sessionId = session.id;
}

/** @param columns as `findSession` takes them */
export function signedIn(context, columns) {
  return async (request, _response, next) => {
    await identify(context, request, columns);
    next();
  };
}

function onlyFor(role) {
  return (request, _response, next) => {
    checkRole(request.member, role);
    next();
  };
}

export const membersOnly = onlyFor('member');
export const stylistsOnly = onlyFor('stylist');
export const opsOnly = onlyFor('ops');
