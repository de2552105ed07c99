import { createHash } from 'node:crypto';
import { invalid, Refusal } from '@clothing-rental/rules/refusal';
import { transaction } from '../database/transaction.js';
import { keepFirstReply, readKey, takeKey } from '../services/idempotencyKeys.js';

const KEY_LIMIT = 200;

class KeyTaken extends Error {}

export function keyHeaderOf(request) {
  const value = request.get('Idempotency-Key') || null;
  if (value?.length > KEY_LIMIT) {
    throw invalid({ 'Idempotency-Key': `A key can be at most ${KEY_LIMIT} characters.` });
  }
  return value;
}

function keyOf(request, input) {
  const { idempotencyKey: value, method, baseUrl, path, member } = request;
  if (value === undefined) throw new Error('Describe this route as `idempotent`.');
  if (value === null) return null;
  const hash = createHash('sha256').update(JSON.stringify([method, baseUrl + path, input]));
  return { memberId: member.id, value, fingerprint: hash.digest('base64') };
}

function replyOfRefusal(error) {
  if (!(error instanceof Refusal)) throw error;
  return { status: error.status, body: error.toJSON() };
}

/** A refusal is its key's answer too, unless the key has an earlier one. */
async function keepRefusal(context, key, error) {
  const reply = replyOfRefusal(error);
  return !key || (await takeKey(context, { ...key, reply })) ? { reply } : readKey(context, key);
}

/**
 * Resolves to what the key's first request `committed`, or to its `reply`. The key is taken last,
 * which spares a first request two round trips; a repeat finds it taken and is rolled back.
 */
function commitOnce(context, key, commit) {
  return transaction(context, async (context) => {
    const committed = (await commit(context)) ?? null;
    if (key && !(await takeKey(context, { ...key, committed }))) throw new KeyTaken();
    return { committed };
  }).catch((error) =>
    error instanceof KeyTaken ? readKey(context, key) : keepRefusal(context, key, error),
  );
}

/**
 * Answers a request that must not take effect twice, honoring its Idempotency-Key.
 * @param commit makes the change, in the transaction that takes the key, and nowhere else;
 *   returns JSON
 * @param present turns that into the reply, outside the transaction; must be safe to repeat
 */
export async function replyOnce(context, request, response, { commit, present }) {
  const key = keyOf(request, request.input);

  async function replyTo(committed) {
    let reply;
    try {
      reply = { status: response.statusCode, body: await present(committed) };
    } catch (error) {
      reply = replyOfRefusal(error);
    }
    return key ? keepFirstReply(context, key, reply) : reply;
  }

  const { committed, reply } = await commitOnce(context, key, commit);
  const { status, body } = reply ?? (await replyTo(committed));
  response.status(status).json(body);
}

/**
 * As `replyOnce`, for a change that takes the key in its own statement, and so needs no transaction.
 * @param change is given `keyFor(body)`, which returns the key to take with that reply, or null.
 *   It resolves to false if that key was taken already
 */
export async function replyOnceInStatement(context, request, response, { input, change }) {
  const key = keyOf(request, input);
  let reply;

  function keyFor(body) {
    reply = { status: response.statusCode, body };
    return key && { ...key, reply };
  }

  const earlier = await change(keyFor).then(
    (isFirst) => (isFirst ? {} : readKey(context, key)),
    (error) => {
      reply = replyOfRefusal(error);
      return keepRefusal(context, key, error);
    },
  );
  // Keys from 0.1.0 may have been stored without a reply.
  const { status, body } = earlier.reply ?? reply;
  response.status(status).json(body);
}
