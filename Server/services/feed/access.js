import { mayPostToFeed, mayReadFeed } from '@clothing-rental/rules/feed';
import { forbidden, notFound } from '@clothing-rental/rules/refusal';
import { sharedLookup } from '../../database/lookups.js';
import { visibleTo } from '../visibility.js';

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
