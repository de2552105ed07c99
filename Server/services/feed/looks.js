import { notFound } from '@clothing-rental/rules/refusal';
import { sizesMatching } from '@clothing-rental/rules/sizes';
import { BEFORE_ALL, pageOf } from '../../database/paging.js';
import { isoTime } from '../../database/queries.js';
import { AUTHOR, checkMayRead, visibleTo } from './access.js';

export const LOOKS_WITH_AUTHORS = 'looks l join members m on m.id = l.author_id';

// Arrays and times come as JSON and text, which cost a page far less to read and write again.
export const LOOK_COLUMNS = `l.id, l.seq, l.author_id, to_json(l.photo_urls) as photo_urls,
  l.caption, to_json(l.tagged_item_ids) as tagged_item_ids, l.feedback_size,
  l.feedback_size is not null as ask_feedback, l.like_count, l.comment_count, l.status,
  ${isoTime('l.created_at')} as created_at, ${AUTHOR} as author`;

const VISIBLE_LOOKS = `
  select ${LOOK_COLUMNS},
    exists (select from look_likes where look_id = l.id and member_id = $1) as is_liked
  from ${LOOKS_WITH_AUTHORS} where ${visibleTo('$1')}`;

export async function withTaggedItems(context, looks) {
  const catalog = await context.catalog.refresh();
  for (const look of looks) look.taggedItems = look.taggedItemIds.map((id) => catalog.item(id));
  return looks;
}

/**
 * Up to `limit` rows of the Looks that she may see.
 * @param filters.mySize keeps to fit requests in her dress size
 * @param filters.inOrder keeps to these `seq`s, in this order; without it the newest come first
 */
export function findLooks({ db }, viewer, filters, limit) {
  const { before, mySize, itemId, authorId, inOrder, except } = filters;
  const values = [viewer.id, limit];
  const bind = (value) => `$${values.push(value)}`;
  const conditions = [
    `l.seq < ${bind(before ?? BEFORE_ALL)}`,
    mySize && `l.feedback_size = any(${bind(sizesMatching(viewer.sizes?.dress))})`,
    itemId && `l.tagged_item_ids @> ${bind([itemId])}`,
    authorId && `l.author_id = ${bind(authorId)}`,
    inOrder && `l.seq = any(${bind(inOrder)})`,
    except && `l.seq <> all(${bind(except)})`,
  ];
  const order = inOrder ? `array_position(${bind(inOrder)}, l.seq)` : 'l.seq desc';
  return db.rows(
    `${VISIBLE_LOOKS} and ${conditions.filter(Boolean).join(' and ')} order by ${order} limit $2`,
    values,
  );
}

export async function listNewest(context, viewer, { cursor, limit, ...filters }) {
  await checkMayRead(context, viewer);
  const rows = await findLooks(context, viewer, { ...filters, before: cursor?.[0] }, limit + 1);
  const page = pageOf(rows, limit);
  return { looks: await withTaggedItems(context, page.rows), nextCursor: page.nextCursor };
}

export async function readLook(context, viewer, lookId) {
  await checkMayRead(context, viewer);
  const rows = await context.db.rows(`${VISIBLE_LOOKS} and l.id = $2`, [viewer.id, lookId]);
  const [look] = await withTaggedItems(context, rows);
  if (!look) throw notFound('Look');
  return look;
}
