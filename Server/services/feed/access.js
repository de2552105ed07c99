import { mayPostToFeed, mayReadFeed } from '@clothing-rental/rules/feed';
import { forbidden, notFound } from '@clothing-rental/rules/refusal';
import { sharedLookup } from '../../database/lookups.js';

/** SQL for all that other members see of the member `m`. */
export const AUTHOR = `json_build_object(
  'id', m.id, 'displayName', m.display_name, 'avatarUrl', m.avatar_url, 'isSample', m.is_sample
)`;

/** SQL that is true unless either of two members has blocked the other. */
export function notBlocked(first, second) {
  return `not exists (select from blocks where blocker_id = ${first} and blocked_id = ${second})
    and not exists (select from blocks where blocker_id = ${second} and blocked_id = ${first})`;
}

/** SQL that is true if the Look `l` may be shown to this viewer. */
export function visibleTo(viewerId) {
  return `l.status = 'visible' and ${notBlocked('l.author_id', viewerId)}`;
}

/** SQL that is true if this member has blocked anyone, or been blocked. */
export function hasBlocks(memberId) {
  return `(exists (select from blocks where blocker_id = ${memberId})
    or exists (select from blocks where blocked_id = ${memberId}))`;
}

/** SQL that is true if the comment `c` may be shown to a viewer of its Look. */
export function commentShownTo(viewerId) {
  return `c.status = 'visible' and ${notBlocked('c.author_id', viewerId)}
    and not exists (select from comment_reports where comment_id = c.id and member_id = ${viewerId})`;
}

/** SQL that is true if the review `r` may be shown to this viewer. */
export function reviewShownTo(viewerId) {
  return `r.status = 'visible' and ${notBlocked('r.member_id', viewerId)}
    and not exists (select from review_reports where review_id = r.id and member_id = ${viewerId})`;
}

const lookUpSubscription = sharedLookup(
  'uuid',
  'select status from subscriptions where member_id = wanted.key',
);

function subscriptionOf({ db }, member) {
  return lookUpSubscription(db, member.id);
}

function notAMember() {
  return forbidden('no_plan', 'The feed is for members. Choose a plan to join in.');
}

export async function checkMayRead(context, member) {
  if (!mayReadFeed(member, await subscriptionOf(context, member))) throw notAMember();
}

export async function checkMayPost(context, member) {
  if (member.role !== 'member') throw forbidden('wrong_role', 'Only members can post.');
  const subscription = await subscriptionOf(context, member);
  if (!subscription) throw notAMember();
  if (!mayPostToFeed(subscription)) {
    throw forbidden('canceled', 'Your membership has ended. Restart it to post, like and comment.');
  }
}

export async function checkMaySee(context, viewer, lookId) {
  await checkMayRead(context, viewer);
  const look = await context.db.one(`select id from looks l where id = $1 and ${visibleTo('$2')}`, [
    lookId,
    viewer.id,
  ]);
  if (!look) throw notFound('Look');
}

/** Likes and comments lock their Look first, so they take turns with each other and with hiding. */
export async function lockVisibleLook({ db }, viewer, lookId) {
  const look = await db.one(
    `select author_id from looks l where id = $1 and ${visibleTo('$2')} for no key update`,
    [lookId, viewer.id],
  );
  if (!look) throw notFound('Look');
  return look;
}
