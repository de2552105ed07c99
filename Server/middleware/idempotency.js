import { createHash } from 'node:crypto';
import { invalid, notFound, Refusal } from '@clothing-rental/rules/refusal';
import { transaction } from '../database/transaction.js';

const KEY_LIMIT = 200;

function fingerprintOf(request, input) {
  const described = JSON.stringify([request.method, request.baseUrl + request.path, input]);
  return createHash('sha256').update(described).digest('base64');
}

function replyOfRefusal(error) {
  if (!(error instanceof Refusal)) throw error;
  return { status: error.status, body: error.toJSON() };
}

class KeyTaken extends Error {}

/** Resolves to whether the key was free. If a twin request is taking it, this waits to see. */
async function takeKey({ db }, key, { committed = null, reply = null }) {
  const taken = await db.one(
    `insert into idempotency_keys (member_id, key, fingerprint, committed, reply)
     select id, $2, $3, $4, $5 from members where id = $1
     on conflict do nothing returning key`,
    [key.memberId, key.value, key.fingerprint, committed, reply],
  );
  return taken !== null;
}

async function earlierRecord({ db }, key) {
  const earlier = await db.one(
    'select fingerprint, committed, reply from idempotency_keys where member_id = $1 and key = $2',
    [key.memberId, key.value],
  );
  if (!earlier) throw notFound('request');
  if (earlier.fingerprint !== key.fingerprint) {
    throw invalid({ 'Idempotency-Key': 'That key was used for another request.' }, 'key_reused');
  }
  return earlier;
}

/**
 * Resolves to what the key's first request `committed`, or to its `reply`. The key is taken last,
 * which spares a first request two round trips; a repeat finds it taken and is rolled back.
 */
async function commitOnce(context, key, commit) {
  try {
    return await transaction(context, async (context) => {
      const committed = JSON.stringify((await commit(context)) ?? null);
      if (!(await takeKey(context, key, { committed }))) throw new KeyTaken();
      return { committed: JSON.parse(committed) };
    });
  } catch (error) {
    if (error instanceof KeyTaken) return earlierRecord(context, key);
    const reply = replyOfRefusal(error);
    return (await takeKey(context, key, { reply })) ? { reply } : earlierRecord(context, key);
  }
}

async function keepFirstReply({ db }, key, reply) {
  const kept = await db.one(
    `update idempotency_keys set reply = coalesce(reply, $3) where member_id = $1 and key = $2
     returning reply`,
    [key.memberId, key.value, JSON.stringify(reply)],
  );
  return kept?.reply ?? reply;
}

async function replyForKey(context, key, { status, commit, present }) {
  const record = await commitOnce(context, key, commit);
  if (record.reply) return record.reply;
  let reply;
  try {
    reply = { status, body: await present(record.committed) };
  } catch (error) {
    reply = replyOfRefusal(error);
  }
  return keepFirstReply(context, key, reply);
}

async function replyWithoutKey(context, { status, commit, present }) {
  return { status, body: await present(await transaction(context, commit)) };
}

/** Resolves to null after a refusal, a rival change or a used key, which the long way sorts out. */
async function replyFromDraft(key, { status, draft }) {
  try {
    const { body, store } = await draft();
    const reply = { status, body };
    return (await store(key && { ...key, reply })) ? reply : null;
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

function keyOf(request, input) {
  const value = request.get('Idempotency-Key');
  if (!value) return null;
  if (value.length > KEY_LIMIT) {
    throw invalid({ 'Idempotency-Key': `A key can be at most ${KEY_LIMIT} characters.` });
  }
  return { memberId: request.member.id, value, fingerprint: fingerprintOf(request, input) };
}

/**
 * Answers a request that must not take effect twice, honoring its Idempotency-Key.
 * @param options.input the validated body
 * @param options.commit makes the change, in the transaction that takes the key, and nowhere else;
 *   returns JSON
 * @param options.present turns that into the reply, outside the transaction; must be safe to repeat
 * @param options.draft an optional short way, tried first: resolves to the reply's `body` and to
 *   `store(receipt)`, which makes the change and takes the key in one statement, or does neither
 */
export async function replyOnce(context, request, response, options) {
  const { input = request.input } = options;
  const steps = { ...options, status: response.statusCode };
  const key = keyOf(request, input);
  let reply = steps.draft && (await replyFromDraft(key, steps));
  reply ??= await (key ? replyForKey(context, key, steps) : replyWithoutKey(context, steps));
  response.status(reply.status).json(reply.body);
}
