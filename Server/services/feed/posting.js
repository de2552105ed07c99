import { invalid, notFound } from '@clothing-rental/rules/refusal';
import { transaction } from '../../database/transaction.js';
import { listItemsRented } from '../catalog/rentedItems.js';
import { claimForLook } from '../media/photos.js';
import { queueBroadcast } from '../notifications/broadcasts.js';
import { withdrawNotices } from '../notifications/updates.js';
import { checkMayPost } from './access.js';

const IS_RENTED = `shipment_status not in ('canceled', 'lost')`;

/** The items that the member may tag. */
export function listRentedItems(context, memberId, page) {
  return listItemsRented(context, memberId, IS_RENTED, page);
}

async function checkRented({ db }, memberId, itemIds) {
  if (itemIds.length === 0) return;
  const rented = await db.rows(
    `select distinct item_id from pieces where member_id = $1 and item_id = any($2) and ${IS_RENTED}`,
    [memberId, itemIds],
  );
  if (rented.length < itemIds.length) {
    throw invalid({ taggedItemIds: 'You can tag only pieces that you have rented.' });
  }
}

// It does not name the member, since it outlives her Look and her account.
function fitRequestNotice(size, lookId) {
  return {
    kind: 'fit_feedback',
    title: 'Someone in your size wants a second opinion',
    body: `A member who wears size ${size} is asking how this fits.`,
    data: { lookId },
  };
}

/** Returns the Look's id. A fit request is only queued here, so posting never waits for it. */
export function postLook(context, author, { photoUrls, caption, taggedItemIds, askFeedback }) {
  return transaction(context, async (context) => {
    await checkMayPost(context, author);
    await checkRented(context, author.id, taggedItemIds);
    const feedbackSize = askFeedback ? author.sizes?.dress : null;
    if (askFeedback && !feedbackSize) {
      throw invalid({
        askFeedback: 'Add your dress size to your fit profile to ask for feedback.',
      });
    }
    const { id } = await context.db.one(
      `insert into looks (author_id, photo_urls, caption, tagged_item_ids, feedback_size, created_at)
       values ($1, $2, $3, $4, $5, $6) returning id`,
      [author.id, photoUrls, caption, taggedItemIds, feedbackSize, context.now()],
    );
    await claimForLook(context, photoUrls, author.id, id);
    if (askFeedback) await queueBroadcast(context, fitRequestNotice(feedbackSize, id), id);
    return id;
  });
}

/** Its photos, its comments, the notices that quote them and unsent fit requests go with it. */
export function deleteLook(context, { id: authorId }, lookId) {
  return transaction(context, async (context) => {
    const deleted = await context.db.one(
      'delete from looks where id = $1 and author_id = $2 returning id',
      [lookId, authorId],
    );
    if (!deleted) throw notFound('Look');
    await withdrawNotices(context, authorId, 'look_comment', { lookId });
  });
}
