import { notFound, Refusal } from '@clothing-rental/rules/refusal';
import { isLostRace } from '../database/lostRace.js';
import { DatabaseUnavailable } from '../database/unavailable.js';

const RETRY_AFTER_SECONDS = 2;

export function unknownRoute() {
  throw notFound('address');
}

export function unreadable(message = 'We couldn’t read that request.') {
  return new Refusal('unreadable', message, { status: 400 });
}

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailable) {
    const message = 'We’re having trouble on our side. Please try again in a moment.';
    return new Refusal('unavailable', message, { status: 503 });
  }
  if (isLostRace(error)) {
    const message =
      'Something changed at that very moment, so that didn’t go through. Please try again.';
    return new Refusal('conflict', message);
  }
  if (error.status === 413) {
    return new Refusal('too_large', 'That request is too large.', { status: 413 });
  }
  // Express and its body parser mark the client's own mistakes with a status.
  if (error.status >= 400 && error.status < 500) return unreadable();
  return null;
}

export function replyWithError(log) {
  return (error, request, response, next) => {
    const refusal = asRefusal(error);
    if (!refusal) log.error({ error, route: request.route?.path }, 'a request failed');
    // Rare by right, so a run of these points to a fault.
    if (isLostRace(error)) log.warn({ error, route: request.route?.path }, 'a request lost a race');
    if (response.headersSent) return next(error);
    if (refusal?.status === 503) response.set('Retry-After', String(RETRY_AFTER_SECONDS));
    const fault = { code: 'server_error', message: 'Something went wrong. Please try again.' };
    response.status(refusal?.status ?? 500).json(refusal ?? fault);
  };
}
