import { createHash } from 'node:crypto';
import { invalid, Refusal } from '@clothing-rental/rules/refusal';
import { transaction } from '../database/transaction.js';

const KEY_LIMIT = 200;

function fingerprintOf(request, input) {
  const described = JSON.stringify([request.method, request.baseUrl + request.path, input]);
  return createHash('sha256').update(described).digest('base64');
}

// A twin request waits on this insert until the first one commits.
async function commitOnce(context, key, commit) {
  const claimed = await context.db.one(
    `insert into idempotency_keys (member_id, key, fingerprint) values ($1, $2, $3)
     on conflict do nothing returning key`,
    [key.memberId, key.value, key.fingerprint],
  );
  if (claimed) {
    return context.db.one(
      `update idempotency_keys set committed = $3 where member_id = $1 and key = $2
       returning committed, reply`,
      [key.memberId, key.value, JSON.stringify((await commit(context)) ?? null)],
    );
  }
  const earlier = await context.db.one(
    'select fingerprint, committed, reply from idempotency_keys where member_id = $1 and key = $2',
    [key.memberId, key.value],
  );
  if (earlier.fingerprint !== key.fingerprint) {
    throw invalid({ 'Idempotency-Key': 'That key was used for another request.' }, 'key_reused');
  }
  return earlier;
}

async function keepFirstReply({ db }, key, reply) {
  // A refusal rolls the claim back, so a twin may have claimed the key and committed since.
  const isAfterCommit = reply.status < 400 || key.isCommitted;
  const kept = await db.one(
    `insert into idempotency_keys as kept (member_id, key, fingerprint, reply)
     values ($1, $2, $3, $4)
     on conflict (member_id, key) do update set reply = coalesce(kept.reply, excluded.reply)
       where kept.fingerprint = excluded.fingerprint and $5
     returning reply`,
    [key.memberId, key.value, key.fingerprint, JSON.stringify(reply), isAfterCommit],
  );
  return kept?.reply ?? reply;
}

async function replyForKey(context, key, { status, commit, present }) {
  let isCommitted = false;
  let reply;
  try {
    const record = await transaction(context, (inside) => commitOnce(inside, key, commit));
    if (record.reply) return record.reply;
    isCommitted = true;
    reply = { status, body: await present(record.committed) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    reply = { status: error.status, body: error.toJSON() };
  }
  return keepFirstReply(context, { ...key, isCommitted }, reply);
}

/**
 * Answers a request that must not take effect twice, honoring its Idempotency-Key.
 * @param steps.input the validated body
 * @param steps.commit makes the change, in the transaction that claims the key; returns JSON
 * @param steps.present turns that into the reply, outside the transaction; must be safe to repeat
 */
export async function replyOnce(context, request, response, { input, status = 200, ...steps }) {
  const value = request.get('Idempotency-Key');
  if (!value) {
    response.status(status).json(await steps.present(await transaction(context, steps.commit)));
    return;
  }
  if (value.length > KEY_LIMIT) {
    throw invalid({ 'Idempotency-Key': `A key can be at most ${KEY_LIMIT} characters.` });
  }
  const key = { memberId: request.member.id, value, fingerprint: fingerprintOf(request, input) };
  const reply = await replyForKey(context, key, { status, ...steps });
  response.status(reply.status).json(reply.body);
}
