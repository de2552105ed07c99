import { notFound } from '@clothing-rental/rules/refusal';
import { pageOf } from '../../database/paging.js';
import { transaction } from '../../database/transaction.js';
import { lockItemOrGiveUp } from '../inventory/items.js';
import { REVIEW_COLUMNS } from '../reviews/reviews.js';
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
      `select id, item_id, member_id as writer_id, status from reviews where ${condition}`,
      values,
    );
    if (!review) throw notFound('review');
    return review;
  }
  const item = await lockItemOrGiveUp(context, (await read()).itemId);
  return { ...(await read()), itemName: item.name };
}

export function deleteReview(context, memberId, itemId) {
  return transaction(context, async (context) => {
    const review = await lockReview(context, 'member_id = $1 and item_id = $2', [memberId, itemId]);
    await deletePost(context, REVIEW, review);
  });
}

export function reportReview(context, member, reviewId) {
  return transaction(context, async (context) => {
    await reportPost(context, REVIEW, await lockReview(context, 'id = $1', [reviewId]), member);
  });
}

export function moderateReview(context, reviewId, status) {
  return transaction(context, async (context) => {
    await moderatePost(context, REVIEW, await lockReview(context, 'id = $1', [reviewId]), status);
  });
}

const WAITING = `select * from reviews where id in (${awaitingOps(REVIEW)})`;

/** Oldest first, each with its item. */
export async function listReportedReviews(context, { cursor = 0, limit }) {
  const rows = await context.db.rows(
    `select ${REVIEW_COLUMNS}, ${openReportCount(REVIEW, 'r.id')} as report_count
     from (${WAITING}) r join members m on m.id = r.member_id
     where r.seq > $1 order by r.seq limit $2`,
    [cursor, limit + 1],
  );
  const page = pageOf(rows, limit);
  const { total } = await context.db.one(`select count(*)::int as total from (${WAITING}) r`);
  const catalog = await context.catalog.refresh();
  const reviews = page.rows.map((review) => ({ ...review, item: catalog.item(review.itemId) }));
  return { reviews, nextCursor: page.nextCursor, total };
}
