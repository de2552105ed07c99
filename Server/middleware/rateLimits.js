import { Refusal } from '@clothing-rental/rules/refusal';
import { RateLimiterMemory } from 'rate-limiter-flexible';

const MINUTE = 60;

const emailOf = (request) => String(request.body?.email).trim().toLowerCase().slice(0, 254);

const LIMITS = {
  signInsByAddress: { points: 60, duration: 10 * MINUTE, keyOf: (request) => request.ip },
  signInsByEmail: { points: 15, duration: 10 * MINUTE, keyOf: emailOf, countsOnlyFailures: true },
  writes: { points: 600, duration: MINUTE, keyOf: (request) => request.member.id },
  uploads: { points: 100, duration: 10 * MINUTE, keyOf: (request) => request.member.id },
  posts: { points: 60, duration: 10 * MINUTE, keyOf: (request) => request.member.id },
};

/** Counts the requests that change something, in this process. */
export function rateLimit(context, name) {
  const { keyOf, countsOnlyFailures, ...allowance } = LIMITS[name];
  const limiter = new RateLimiterMemory(allowance);

  return async (request, response, next) => {
    if (!context.settings.limitsRates || request.method === 'GET') return next();
    const key = keyOf(request);
    await limiter.consume(key).catch(({ msBeforeNext }) => {
      response.set('Retry-After', String(Math.ceil(msBeforeNext / 1000)));
      const message = 'That’s too many tries for now. Please wait a few minutes.';
      throw new Refusal('too_fast', message, { status: 429 });
    });
    // Counted first and given back, so that tries made all at once are still limited.
    if (countsOnlyFailures)
      response.on('finish', () => response.statusCode < 400 && limiter.reward(key));
    next();
  };
}
