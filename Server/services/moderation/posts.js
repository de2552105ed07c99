import { REPORTS_TO_HIDE } from '@clothing-rental/rules/feed';
import { Refusal } from '@clothing-rental/rules/refusal';
import { refreshFeedOf } from '../feed/blocks.js';
import { followPostStatus } from '../idempotencyKeys.js';
import { notify } from '../notifications/notify.js';

/*
 * What comments and reviews share. A `post` has an `id`, `writerId` and `status`, and is locked by
 * the caller. Its `kind` has:
 * - `noun`, which also names its table and that of its reports
 * - `parentField`, by which it names its Look or item
 * - `nameOf(post)`, what a notice to its writer calls it
 * - `afterChange(context, post, status)`, optional, for whatever else must follow it
 */

const NOTICE_OF_STATUS = {
  reported: (noun, name) => ({
    title: `One of your ${noun}s is hidden for now`,
    body: `Members reported ${name}. We’ll look at it and let you know.`,
  }),
  visible: (noun, name) => ({
    title: `Your ${noun} is back`,
    body: `We looked at ${name} and found nothing wrong.`,
  }),
  removed: (noun, name) => ({
    title: `We removed one of your ${noun}s`,
    body: `We looked at ${name} and found that it isn’t right for other members.`,
  }),
};

function tellWriter(context, kind, post, status) {
  const notice = NOTICE_OF_STATUS[status](kind.noun, kind.nameOf(post));
  return notify(context, [post.writerId], { kind: 'service', ...notice });
}

async function setStatus(context, kind, post, status) {
  if (post.status === status) return;
  await context.db.rows(`update ${kind.noun}s set status = $2 where id = $1`, [post.id, status]);
  await followPostStatus(context, kind, post, status);
  await kind.afterChange?.(context, post, status);
  await tellWriter(context, kind, post, status);
}

export async function deletePost(context, kind, post) {
  await context.db.rows(`delete from ${kind.noun}s where id = $1`, [post.id]);
  await followPostStatus(context, kind, post, 'removed');
  await kind.afterChange?.(context, post, 'removed');
}

/** Each member's report counts once. A Look's are kept this way too. */
export async function recordReport(context, shownNoun, post, reporter) {
  const noun = shownNoun.toLowerCase();
  if (post.writerId === reporter.id) {
    throw new Refusal(`own_${noun}`, `This ${shownNoun} is yours. You can delete it instead.`);
  }
  await context.db.rows(
    `insert into ${noun}_reports (${noun}_id, member_id, created_at) values ($1, $2, $3)
     on conflict do nothing`,
    [post.id, reporter.id, context.now()],
  );
}

/** The member who reports a post no longer sees it. */
export async function reportPost(context, kind, post, reporter) {
  const { noun } = kind;
  await recordReport(context, noun, post, reporter);
  await refreshFeedOf(context, reporter.id);

  // An account costs nothing to make, so only members who have had a plan can hide a post.
  const { reports } = await context.db.one(
    `select count(*)::int as reports from ${noun}_reports join subscriptions using (member_id)
     where ${noun}_id = $1 and is_open`,
    [post.id],
  );
  if (reports >= REPORTS_TO_HIDE) await setStatus(context, kind, post, 'reported');
}

/** @param status 'visible' keeps the post and restarts its count; 'removed' deletes it */
export async function moderatePost(context, kind, post, status) {
  if (status === 'removed') {
    await deletePost(context, kind, post);
    await tellWriter(context, kind, post, status);
    return;
  }
  await context.db.rows(
    `update ${kind.noun}_reports set is_open = false where ${kind.noun}_id = $1`,
    [post.id],
  );
  await setStatus(context, kind, post, status);
}

/** SQL for the ids of the posts that await ops. A hidden one's reporters may all have left. */
export function awaitingOps({ noun }) {
  return `select ${noun}_id from ${noun}_reports where is_open
    union select id from ${noun}s where status = 'reported'`;
}

export function openReportCount({ noun }, postId) {
  return `(select count(*)::int from ${noun}_reports where ${noun}_id = ${postId} and is_open)`;
}
