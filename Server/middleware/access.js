import { Refusal } from '@clothing-rental/rules/refusal';
import { checkRole, OPS } from '../services/accounts/roles.js';
import { findSession } from '../services/accounts/sessions.js';

/** Sets `request.member` and `request.sessionId` from the bearer token, or refuses. */
export async function identify(context, request) {
  const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  const session = token && (await findSession(context, token));
  if (!session) throw new Refusal('signed_out', 'Please sign in again.', { status: 401 });
  request.member = session.member;
  request.sessionId = session.id;
}

export function signedIn(context) {
  return async (request, _response, next) => {
    await identify(context, request);
    next();
  };
}

/** Guards a whole path, whatever its routes declare. */
export function opsOnly(request, _response, next) {
  checkRole(request.member, OPS);
  next();
}
