import { notFound } from '@clothing-rental/rules/refusal';
import { sizesMatching } from '@clothing-rental/rules/sizes';
import { BEFORE_ALL, pageOf } from '../../database/paging.js';
import { checkMayRead, visibleTo } from './access.js';

/** All that other members see of the member `m`. */
export const AUTHOR = `json_build_object(
  'id', m.id, 'displayName', m.display_name, 'avatarUrl', m.avatar_url, 'isSample', m.is_sample
) as author`;

const VISIBLE_LOOKS = `
  select l.*, l.feedback_size is not null as ask_feedback, ${AUTHOR}
  from looks l join members m on m.id = l.author_id where ${visibleTo('$1')}`;

async function withTaggedItems(context, looks) {
  const catalog = await context.catalog.refresh();
  return looks.map((look) => ({
    ...look,
    taggedItems: look.taggedItemIds.map((itemId) => catalog.item(itemId)),
  }));
}

/** Newest first. `mySize` keeps to fit requests in her dress size; `itemId` to one tagged piece. */
export async function listLooks(context, viewer, { mySize, itemId, cursor, limit }) {
  await checkMayRead(context, viewer);
  const values = [viewer.id, cursor ?? BEFORE_ALL, limit + 1];
  const conditions = ['l.seq < $2'];
  if (mySize) {
    values.push(sizesMatching(viewer.sizes?.dress));
    conditions.push(`l.feedback_size = any($${values.length})`);
  }
  if (itemId) {
    values.push([itemId]);
    conditions.push(`l.tagged_item_ids @> $${values.length}`);
  }
  const rows = await context.db.rows(
    `${VISIBLE_LOOKS} and ${conditions.join(' and ')} order by l.seq desc limit $3`,
    values,
  );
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
