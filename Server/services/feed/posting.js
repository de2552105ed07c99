import { invalid, notFound } from '@clothing-rental/rules/refusal';
import { BEFORE_ALL } from '../../database/paging.js';
import { transaction } from '../../database/transaction.js';
import { itemPage } from '../catalog/itemPages.js';
import { claimForLook } from '../media/photos.js';
import { queueBroadcast } from '../notifications/broadcasts.js';
import { withdrawNotices } from '../notifications/updates.js';
import { checkMayPost } from './access.js';

const RENTED_PIECES = `shipment_items piece join shipments box on box.id = piece.shipment_id
  where box.member_id = $1 and box.status not in ('canceled', 'lost')`;

/** The items that she may tag, the latest rented first. */
export async function listRentedItems(context, memberId, { cursor, limit }) {
  // A box holds far fewer than 100 pieces, so this orders pieces within and across boxes.
  const rows = await context.db.rows(
    `select piece.item_id, max(box.seq * 100 - piece.position) as seq from ${RENTED_PIECES}
     group by piece.item_id having max(box.seq * 100 - piece.position) < $2
     order by 2 desc limit $3`,
    [memberId, cursor ?? BEFORE_ALL, limit + 1],
  );
  return itemPage(context, rows, limit);
}

async function checkRented({ db }, memberId, itemIds) {
  if (itemIds.length === 0) return;
  const rented = await db.rows(
    `select distinct piece.item_id from ${RENTED_PIECES} and piece.item_id = any($2)`,
    [memberId, itemIds],
  );
  if (rented.length < itemIds.length) {
    throw invalid({ taggedItemIds: 'You can tag only pieces that you have rented.' });
  }
}

function fitRequestNotice(author, lookId) {
  return {
    kind: 'fit_feedback',
    title: 'Someone in your size wants a second opinion',
    body: `${author.displayName} (size ${author.sizes.dress}) is asking how this fits.`,
    data: { lookId },
  };
}

/** Returns the Look's id. A fit request is only queued here, so posting never waits for it. */
export function postLook(outside, author, { photoUrls, caption, taggedItemIds, askFeedback }) {
  return transaction(outside, async (context) => {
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
    if (askFeedback) await queueBroadcast(context, fitRequestNotice(author, id), id);
    return id;
  });
}

/** Its photos, its comments, the notices that quote them and unsent fit requests go with it. */
export function deleteLook(outside, authorId, lookId) {
  return transaction(outside, async (context) => {
    const deleted = await context.db.one(
      'delete from looks where id = $1 and author_id = $2 returning id',
      [lookId, authorId],
    );
    if (!deleted) throw notFound('Look');
    await withdrawNotices(context, authorId, 'look_comment', { lookId });
  });
}
