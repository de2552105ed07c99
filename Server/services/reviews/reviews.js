import { Refusal } from '@clothing-rental/rules/refusal';
import { REVIEWABLE_STATES } from '@clothing-rental/rules/reviews';
import { readPage } from '../../database/paging.js';
import { transaction } from '../../database/transaction.js';
import { listItemsRented } from '../catalog/rentedItems.js';
import { lockItemOrGiveUp } from '../inventory/items.js';
import { claimForReview } from '../media/photos.js';
import { AUTHOR, reviewShownTo } from '../visibility.js';

/** SQL for the review `r` by the member `m`. */
export const REVIEW_COLUMNS = `r.*, ${AUTHOR} as author`;

/** SQL that is false if the review `r` was deleted by its writer, and is kept for its reports. */
export const NOT_DELETED = `r.status in ('visible', 'reported')`;

const REVIEWS = `select ${REVIEW_COLUMNS} from reviews r join members m on m.id = r.member_id`;

const IS_REVIEWABLE = `state in (${REVIEWABLE_STATES.map((state) => `'${state}'`)})`;

/** Newest first, with how many of all that the member can see chose each fit. */
export async function listReviews({ db }, viewer, itemId, page) {
  const select = `${REVIEWS} where r.item_id = $1 and ${reviewShownTo('$2')}`;
  const listed = await readPage(db, select, [itemId, viewer.id], page, { as: 'reviews' });
  const fitCounts = await db.one(
    `select count(*) filter (where fit = 'small')::int as small,
       count(*) filter (where fit = 'true')::int as "true",
       count(*) filter (where fit = 'large')::int as large
     from reviews r where item_id = $1 and ${reviewShownTo('$2')}`,
    [itemId, viewer.id],
  );
  return { ...listed, fitCounts };
}

async function sizeLastRented({ db }, memberId, itemId) {
  const piece = await db.one(
    `select size from pieces where member_id = $1 and item_id = $2 and ${IS_REVIEWABLE}
     order by shipment_seq desc limit 1`,
    [memberId, itemId],
  );
  return piece?.size ?? null;
}

function findReview({ db }, memberId, itemId) {
  return db.one(`${REVIEWS} where r.member_id = $1 and r.item_id = $2 and ${NOT_DELETED}`, [
    memberId,
    itemId,
  ]);
}

/** `sizeRented` is null until the member has returned or bought the item, and so may review it. */
export async function readOwnReview(context, memberId, itemId) {
  return {
    review: await findReview(context, memberId, itemId),
    sizeRented: await sizeLastRented(context, memberId, itemId),
  };
}

export function listUnreviewed(context, memberId, page) {
  const condition = `${IS_REVIEWABLE} and not exists (
    select from reviews r where member_id = $1 and item_id = pieces.item_id and ${NOT_DELETED}
  )`;
  return listItemsRented(context, memberId, condition, page);
}

/** The member has one review of an item, so writing again replaces it. Its reports stay with it. */
export function saveReview(context, memberId, itemId, { fit, sizeWorn, text, stars, photoUrls }) {
  return transaction(context, async (context) => {
    await lockItemOrGiveUp(context, itemId);
    if (!(await sizeLastRented(context, memberId, itemId))) {
      throw new Refusal('not_reviewable', 'You can review a piece once it is returned or yours.');
    }
    const { id } = await context.db.one(
      `insert into reviews (member_id, item_id, fit, size_worn, text, stars, photo_urls, created_at)
       values ($1, $2, $3, $4, $5, $6, $7, $8)
       on conflict (member_id, item_id) do update
         set (fit, size_worn, text, stars, photo_urls) = ($3, $4, $5, $6, $7),
           status = case when reviews.status in ('visible', 'deleted') then 'visible'
             else 'reported' end
       returning id`,
      [memberId, itemId, fit, sizeWorn, text, stars, photoUrls, context.now()],
    );
    await claimForReview(context, photoUrls, memberId, id);
    return findReview(context, memberId, itemId);
  });
}
