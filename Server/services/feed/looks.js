import { notFound } from '@clothing-rental/rules/refusal';
import { sizesMatching } from '@clothing-rental/rules/sizes';
import { BEFORE_ALL, pageOf } from '../../database/paging.js';
import { isoTime } from '../../database/queries.js';
import { AUTHOR, commentShownTo, hasBlocks, visibleTo } from '../visibility.js';
import { checkMayRead } from './access.js';

const LIMIT_STEP = 25;

const LOOK_FIELDS = `'id', l.id, 'seq', l.seq::text, 'authorId', l.author_id,
  'photoUrls', l.photo_urls, 'caption', l.caption, 'taggedItemIds', l.tagged_item_ids,
  'feedbackSize', l.feedback_size, 'askFeedback', l.feedback_size is not null,
  'likeCount', l.like_count, 'status', l.status,
  'createdAt', ${isoTime('l.created_at')}, 'author', ${AUTHOR}`;

/**
 * Looks, read as one JSON value, which costs the server far less than a row for each.
 * @param extraFields more names and values for `json_build_object`, with a `commentCount`
 * @param clauses SQL from `where` on, over the Look `l` and its author `m`
 */
export async function selectLooks({ db }, extraFields, clauses, values) {
  const { looks } = await db.one(
    `select to_json(array(
       select json_build_object(${LOOK_FIELDS}, ${extraFields})
       from looks l join members m on m.id = l.author_id ${clauses}
     )) as looks`,
    values,
  );
  return looks;
}

const IS_LIKED = `'isLiked', exists (select from look_likes where look_id = l.id and member_id = $1)`;

// The stored count is right for most Looks and viewers. The viewer is looked up once for the page.
const STORED_COUNT = `'commentCount', case
  when l.may_hide_comments or ${hasBlocks('$1')}
    or exists (select from comment_reports where member_id = $1)
  then null else l.comment_count end`;

/** A query of its own, since even an unused subquery slows the feed's. */
async function recountComments({ db }, viewerId, looks) {
  if (looks.length === 0) return;
  // The inner select keeps PostgreSQL from planning every call anew. Each table needs it to be
  // read by its index.
  const ids = 'any(array(select unnest($2::uuid[])))';
  const rows = await db.rows(
    `select l.id, count(*)::int as shown from looks l join comments c on c.look_id = l.id
     where l.id = ${ids} and c.look_id = ${ids} and ${commentShownTo('$1')} group by l.id`,
    [viewerId, looks.map(({ id }) => id)],
  );
  for (const look of looks) look.commentCount = rows.find(({ id }) => id === look.id)?.shown ?? 0;
}

/** @param values the first is the viewer's id */
async function selectVisible(context, clauses, values) {
  const fields = `${IS_LIKED}, ${STORED_COUNT}`;
  const where = `where ${visibleTo('$1')} and ${clauses}`;
  const looks = await selectLooks(context, fields, where, values);
  const uncounted = looks.filter((look) => look.commentCount === null);
  await recountComments(context, values[0], uncounted);
  return looks;
}

export async function withTaggedItems(context, looks) {
  const catalog = await context.catalog.refresh();
  for (const look of looks) look.taggedItems = look.taggedItemIds.map((id) => catalog.item(id));
  return looks;
}

/**
 * Up to `limit` rows of the Looks that the member may see.
 * @param filters.mySize keeps to fit requests in her dress size
 * @param filters.inOrder keeps to these `seq`s, in this order; without it the newest come first
 */
export async function findLooks(context, viewer, filters, limit) {
  const { before, mySize, itemId, authorId, inOrder, except } = filters;
  const values = [viewer.id];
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
  // With the limit as a parameter PostgreSQL plans every call anew, which takes longer than the
  // query. Rounding it keeps the number of statements small.
  const rounded = Math.ceil(limit / LIMIT_STEP) * LIMIT_STEP;
  const clauses = `${conditions.filter(Boolean).join(' and ')} order by ${order} limit ${rounded}`;
  return (await selectVisible(context, clauses, values)).slice(0, limit);
}

export async function listNewest(context, viewer, { cursor, limit, ...filters }) {
  await checkMayRead(context, viewer);
  const rows = await findLooks(context, viewer, { ...filters, before: cursor?.[0] }, limit + 1);
  const page = pageOf(rows, limit);
  return { looks: await withTaggedItems(context, page.rows), nextCursor: page.nextCursor };
}

export async function readLook(context, viewer, lookId) {
  await checkMayRead(context, viewer);
  const rows = await selectVisible(context, 'l.id = $2', [viewer.id, lookId]);
  const [look] = await withTaggedItems(context, rows);
  if (!look) throw notFound('Look');
  return look;
}
