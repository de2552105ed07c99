import { pageOf } from '../../database/paging.js';

/** Live items that match a search, newest first. Never-send items stay, marked. */
export async function browse(context, member, search, { cursor, limit }) {
  const { live, search: index } = await context.catalog.refresh();
  const matches = index.matching(search, member.sizes);
  const found = live.newest(matches, { before: cursor && Number(cursor), limit: limit + 1 });
  const { rows, nextCursor } = pageOf(found, limit, 'liveOrder');
  const ruledOut = live.ruledOutBy(member.neverSend);
  return {
    items: rows.map((item) => ({ neverSend: ruledOut.has(item.liveOrder), ...item })),
    total: matches.size(),
    nextCursor,
  };
}
