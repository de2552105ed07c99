import { createHash, randomBytes } from 'node:crypto';
import { publish } from '../../database/events.js';
import { sharedLookup } from '../../database/lookups.js';
import { transaction } from '../../database/transaction.js';
import { MEMBER } from './members.js';

const NEW_EXPIRY = `now() + interval '90 days'`;

const hashOf = (token) => createHash('sha256').update(token).digest();

export async function startSession({ db }, member) {
  const token = randomBytes(32).toString('base64url');
  await db.rows(
    `insert into sessions (token_hash, member_id, expires_at) values ($1, $2, ${NEW_EXPIRY})`,
    [hashOf(token), member.id],
  );
  return { token, member: { ...member, pushToken: null } };
}

const lookUpSession = sharedLookup(
  'bytea',
  `select s.id as session_id, s.expires_at < ${NEW_EXPIRY} - interval '1 day' as is_aging,
     s.push_token, ${MEMBER} as member
   from sessions s join members m on m.id = s.member_id
   where s.token_hash = wanted.key and s.expires_at > now() and m.is_active`,
);

export async function findSession({ db }, token) {
  const found = await lookUpSession(db, hashOf(token));
  if (!found) return null;
  const { sessionId, isAging, pushToken, member } = found;
  if (isAging) {
    await db.rows(`update sessions set expires_at = ${NEW_EXPIRY} where id = $1`, [sessionId]);
  }
  return { id: sessionId, member: { pushToken, ...member } };
}

export function endSession(context, sessionId) {
  return transaction(context, async (context) => {
    await context.db.rows('delete from sessions where id = $1', [sessionId]);
    await publish(context, { type: 'signedOut', sessionId });
  });
}

/** Signs the member out of every device, or of all but the one with `keptSessionId`. */
export async function endSessionsOf(context, memberId, keptSessionId = null) {
  const sessions = await context.db.rows(
    'select id from sessions where member_id = $1 and id is distinct from $2',
    [memberId, keptSessionId],
  );
  for (const { id } of sessions) await endSession(context, id);
}

/** A token names a device, so claiming it takes it from whoever was signed in there before. */
export function setPushToken(context, sessionId, pushToken) {
  return transaction(context, async ({ db }) => {
    await db.rows('select pg_advisory_xact_lock(hashtext($1))', [pushToken]);
    await db.rows('update sessions set push_token = null where push_token = $1', [pushToken]);
    await db.rows('update sessions set push_token = $2 where id = $1', [sessionId, pushToken]);
  });
}
