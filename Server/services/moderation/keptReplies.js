import { notFound } from '@clothing-rental/rules/refusal';

/*
 * The reply kept for a retry of a post quotes the post. Its key must stay taken, or a late retry
 * would post it again, so the key answers with a 404 while the post is out of sight.
 */

const KEYS_OF_POST = `member_id = $1 and committed ->> 'id' = $2 and committed ->> $3::text is not null`;

function changeKeys({ db }, kind, post, changes, ...values) {
  return db.rows(`update idempotency_keys set ${changes} where ${KEYS_OF_POST}`, [
    post.writerId,
    post.id,
    kind.parentField,
    ...values,
  ]);
}

function goneReply(kind) {
  const refusal = notFound(kind.noun);
  return JSON.stringify({ status: refusal.status, body: refusal });
}

export function withholdKeptReplies(context, kind, post) {
  return changeKeys(context, kind, post, 'reply = $4', goneReply(kind));
}

/** Without a reply, a retry is answered anew from what was committed. */
export function restoreKeptReplies(context, kind, post) {
  return changeKeys(context, kind, post, 'reply = null');
}

export function eraseKeptReplies(context, kind, post) {
  return changeKeys(context, kind, post, 'committed = null, reply = $4', goneReply(kind));
}
