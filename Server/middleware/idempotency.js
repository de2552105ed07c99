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

// A refusal undoes the change but keeps the claim, so that a waiting twin is refused alike.
async function commitOrRefuse(context, commit) {
  await context.db.rows('savepoint claimed');
  try {
    return { committed: JSON.stringify((await commit(context)) ?? null), reply: null };
  } catch (error) {
    const reply = JSON.stringify(replyOfRefusal(error));
    await context.db.rows('rollback to savepoint claimed');
    return { committed: null, reply };
  }
}

// A twin request waits on this insert until the first one commits. Her row is locked before her
// key, as when a draft is stored, so that the two cannot deadlock.
async function commitOnce(context, key, commit) {
  const claimed = await context.db.one(
    `insert into idempotency_keys (member_id, key, fingerprint)
     select id, $2, $3 from members where id = $1 for no key update
     on conflict do nothing returning key`,
    [key.memberId, key.value, key.fingerprint],
  );
  if (claimed) {
    const { committed, reply } = await commitOrRefuse(context, commit);
    return context.db.one(
      `update idempotency_keys set committed = $3, reply = $4 where member_id = $1 and key = $2
       returning committed, reply`,
      [key.memberId, key.value, committed, reply],
    );
  }
  const earlier = await context.db.one(
    'select fingerprint, committed, reply from idempotency_keys where member_id = $1 and key = $2',
    [key.memberId, key.value],
  );
  if (!earlier) throw notFound('member');
  if (earlier.fingerprint !== key.fingerprint) {
    throw invalid({ 'Idempotency-Key': 'That key was used for another request.' }, 'key_reused');
  }
  return earlier;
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
  const record = await transaction(context, (inside) => commitOnce(inside, key, commit));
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
 * @param options.commit makes the change, in the transaction that claims the key; returns JSON
 * @param options.present turns that into the reply, outside the transaction; must be safe to repeat
 * @param options.draft an optional short way, tried first: resolves to the reply's `body` and to
 *   `store(receipt)`, which makes the change and claims the key in one statement, or does neither
 */
export async function replyOnce(context, request, response, options) {
  const { input = request.input, status = response.statusCode } = options;
  const steps = { ...options, status };
  const key = keyOf(request, input);
  let reply = steps.draft && (await replyFromDraft(key, steps));
  reply ??= await (key ? replyForKey(context, key, steps) : replyWithoutKey(context, steps));
  response.status(reply.status).json(reply.body);
}
