import { invalid, notFound } from '@clothing-rental/rules/refusal';

/*
 * The only code that reads or writes `idempotency_keys`. A `key` is a `memberId`, the header's
 * `value` and the request's `fingerprint`. It is taken with what its request `committed`, or with
 * its `reply`: a `status` and a `body`.
 */

/** SQL that takes the key in `parameter`, as JSON, and is true if the key was free. */
export const takingKey = (parameter) => `take_idempotency_key(${parameter})`;

export async function takeKey({ db }, key) {
  return (await db.one(`select ${takingKey('$1')} as was_free`, [key])).wasFree;
}

/** What the first request with this key `committed`, and its `reply` if it has one yet. */
export async function readKey({ db }, key) {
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

/** Returns the reply that stands, which is a twin request's if that came first. */
export async function keepFirstReply({ db }, key, reply) {
  const kept = await db.one(
    `update idempotency_keys set reply = coalesce(reply, $3) where member_id = $1 and key = $2
     returning reply`,
    [key.memberId, key.value, reply],
  );
  return kept?.reply ?? reply;
}

/**
 * A kept reply quotes its comment or review, so it is a 404 while the post is out of sight. The key
 * stays taken, or a late retry would post again. Without a reply, a retry is answered anew.
 * @param status the post's: 'visible', 'reported' or 'removed'
 */
export async function followPostStatus({ db }, { noun, parentField }, post, status) {
  const gone = notFound(noun);
  await db.rows(
    `update idempotency_keys set reply = $4, committed = case when not $5 then committed end
     where member_id = $1 and committed ->> 'id' = $2 and committed ->> $3::text is not null`,
    [
      post.writerId,
      post.id,
      parentField,
      status === 'visible' ? null : { status: gone.status, body: gone },
      status === 'removed',
    ],
  );
}

/** They are found by the message's id, since the reply itself may be written a moment from now. */
export async function forgetKeysOfChat({ db }, threadId) {
  await db.rows(
    `delete from idempotency_keys k using chat_messages c
     where c.thread_id = $1 and k.member_id = c.sender_id and k.committed #>> '{}' = c.id::text`,
    [threadId],
  );
}

export async function forgetOldKeys({ db }) {
  await db.rows(`delete from idempotency_keys where created_at < now() - interval '30 days'`);
}
