import { createHash } from 'node:crypto';
import { Refusal } from '@clothing-rental/rules/refusal';
import { signInSchema } from '@clothing-rental/rules/schemas/account';
import { counted } from '@clothing-rental/rules/text';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

const memberOf = (request) => request.member.id;

// Read as the routes read it, so that every spelling that opens an account counts against it.
const emailOf = (request) => signInSchema.shape.email.safeParse(request.body?.email).data ?? '';

/** An IPv4 address, or an IPv6 address's /64, since one customer can use all of that. */
function networkOf({ ip = '' }) {
  // Some proxies add the client's port, which changes with every connection.
  const [, beforePort] = /^([\d.]+):\d+$/.exec(ip) ?? /^\[(.+)\](:\d+)?$/.exec(ip) ?? [];
  const text = beforePort ?? ip;
  if (!ipaddr.isValid(text)) return '';
  const address = ipaddr.process(text);
  return address.kind() === 'ipv4' ? address.toString() : address.parts.slice(0, 4).join(':');
}

const LIMITS = {
  signInsByAddress: { points: 60, duration: 10 * MINUTE, keyOf: networkOf },
  signInsByEmail: { points: 15, duration: 10 * MINUTE, keyOf: emailOf, countsOnlyFailures: true },
  resetCodesByEmail: { points: 5, duration: HOUR, keyOf: emailOf },
  resetTriesByEmail: { points: 10, duration: HOUR, keyOf: emailOf, countsOnlyFailures: true },
  confirmCodes: { points: 5, duration: HOUR, keyOf: memberOf },
  passwordChecks: { points: 10, duration: 10 * MINUTE, keyOf: memberOf },
  uploads: { points: 100, duration: 10 * MINUTE, keyOf: memberOf },
  posts: { points: 60, duration: 10 * MINUTE, keyOf: memberOf },
  messages: { points: 300, duration: 10 * MINUTE, keyOf: memberOf },
  // Every change passes this one, so it must not cost a round trip to the database.
  writes: { points: 600, duration: MINUTE, keyOf: memberOf, isPerProcess: true },
};

function sharedLimiter(context, name, allowance) {
  return new RateLimiterPostgres({
    ...allowance,
    keyPrefix: name,
    storeClient: { query: (query) => context.db.withClient((client) => client.query(query)) },
    storeType: 'pool',
    // A migration makes the table, and housekeeping clears it.
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

const hashOf = (text) => createHash('sha256').update(text).digest('base64url');

// A fault or a busy moment of ours is not the caller's failure.
const isRefusal = ({ statusCode }) => statusCode >= 400 && statusCode < 500;

function refuse(response, rejection) {
  if (!(rejection instanceof RateLimiterRes)) throw rejection;
  response.set('Retry-After', String(Math.ceil(rejection.msBeforeNext / 1000)));
  const minutes = Math.max(1, Math.ceil(rejection.msBeforeNext / (MINUTE * 1000)));
  const message = `That’s too many tries for now. Please wait ${counted(minutes, 'minute')}.`;
  throw new Refusal('too_fast', message, { status: 429 });
}

/** Counts the requests that change something, and refuses those past the limit called `name`. */
export function rateLimit(context, name) {
  const { keyOf, countsOnlyFailures, isPerProcess, ...allowance } = LIMITS[name];
  const limiter = isPerProcess
    ? new RateLimiterMemory(allowance)
    : sharedLimiter(context, name, allowance);
  const giveBack = (key) =>
    limiter.reward(key).catch((error) => context.log.warn({ error }, 'a try stayed counted'));

  return async (request, response, next) => {
    if (!context.settings.limitsRates || request.method === 'GET') return next();
    const key = isPerProcess ? keyOf(request) : hashOf(keyOf(request));
    await limiter.consume(key).catch((rejection) => refuse(response, rejection));
    // Counted first and given back, so that tries made all at once are still limited.
    if (countsOnlyFailures) response.on('finish', () => isRefusal(response) || giveBack(key));
    next();
  };
}

/** Lets an email in at once whose owner has proved herself, whatever was tried on it before. */
export async function liftSignInLimits(context, email) {
  for (const name of ['signInsByEmail', 'resetTriesByEmail']) {
    const { points, duration } = LIMITS[name];
    await sharedLimiter(context, name, { points, duration }).delete(hashOf(email));
  }
}
