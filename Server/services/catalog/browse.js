import { pageOf } from '../../database/paging.js';
import { sendableTo } from './recommendations.js';

/** Live items that match a search, newest first. Never-send items stay, marked. */
export async function browse(context, member, search, { cursor, limit }) {
  const { search: index } = await context.catalog.refresh();
  const among = index.matching(search, member.sizes);
  const found = index.newest({ among, before: cursor && Number(cursor), limit: limit + 1 });
  const { rows, nextCursor } = pageOf(found, limit, 'liveOrder');
  const isSendable = sendableTo(member);
  return {
    items: rows.map((item) => ({ ...item, neverSend: !isSendable(item) })),
    total: among.size(),
    nextCursor,
  };
}
