import { notFound } from '@clothing-rental/rules/refusal';
import { readPage } from '../../database/paging.js';
import { transaction } from '../../database/transaction.js';
import { withItems } from '../catalog/memory/snapshot.js';
import { followPostStatus } from '../idempotencyKeys.js';
import { lockItemOrGiveUp } from '../inventory/items.js';
import { claimForReview } from '../media/photos.js';
import { NOT_DELETED, REVIEW_COLUMNS } from '../reviews/reviews.js';
import { awaitingOps, deletePost, moderatePost, openReportCount, reportPost } from './posts.js';

const REVIEW = {
  noun: 'review',
  parentField: 'itemId',
  nameOf: (review) => `your review of ${review.itemName}`,
};

/** Every change to a review locks its item first, and so reads the review again once it has. */
async function lockReview(context, condition, values) {
  async function read() {
    const review = await context.db.one(
      `select id, item_id, member_id as writer_id, status from reviews r
       where ${condition} and ${NOT_DELETED}`,
      values,
    );
    if (!review) throw notFound('review');
    return review;
  }
  const item = await lockItemOrGiveUp(context, (await read()).itemId);
  return { ...(await read()), itemName: item.name };
}

/** One that has been reported is only emptied, so that writing it again sheds no report. */
export function deleteReview(context, memberId, itemId) {
  return transaction(context, async (context) => {
    const review = await lockReview(context, 'member_id = $1 and item_id = $2', [memberId, itemId]);
    const emptied = await context.db.one(
      `update reviews set text = '', stars = null, photo_urls = '{}',
         status = case status when 'reported' then 'deleted_while_reported' else 'deleted' end
       where id = $1
         and (status = 'reported' or exists (select from review_reports where review_id = $1))
       returning id`,
      [review.id],
    );
    if (!emptied) return deletePost(context, REVIEW, review);
    await claimForReview(context, [], memberId, review.id);
    return followPostStatus(context, REVIEW, review, 'removed');
  });
}

export function reportReview(context, member, reviewId) {
  return transaction(context, async (context) => {
    await reportPost(context, REVIEW, await lockReview(context, 'id = $1', [reviewId]), member);
    await context.db.rows(
      `update review_reports set reported_text = (select text from reviews where id = $1)
       where review_id = $1 and reported_text is null`,
      [reviewId],
    );
  });
}

export function moderateReview(context, reviewId, status) {
  return transaction(context, async (context) => {
    await moderatePost(context, REVIEW, await lockReview(context, 'id = $1', [reviewId]), status);
  });
}

const WAITING = `select * from reviews r where id in (${awaitingOps(REVIEW)}) and ${NOT_DELETED}`;

const REPORTED_TEXTS = `array(
  select reported_text from review_reports
  where review_id = r.id and is_open and reported_text <> r.text
  group by reported_text order by min(created_at)
)`;

/** Oldest first, each with its item, and with what it said when reported, if that has changed. */
export async function listReportedReviews(context, page) {
  const select = `select ${REVIEW_COLUMNS}, ${openReportCount(REVIEW, 'r.id')} as report_count,
      ${REPORTED_TEXTS} as reported_texts
    from (${WAITING}) r join members m on m.id = r.member_id`;
  const { rows, nextCursor } = await readPage(context.db, select, [], page, { oldestFirst: true });
  const { total } = await context.db.one(`select count(*)::int as total from (${WAITING}) r`);
  return { reviews: await withItems(context, rows), nextCursor, total };
}
