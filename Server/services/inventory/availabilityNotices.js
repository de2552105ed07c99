import { notify } from '../notifications/notify.js';

const WAITING_MEMBERS = `
  select e.item_id, e.size, i.name, s.stock, array_agg(e.member_id) as member_ids
  from closet_entries e
  join items i on i.id = e.item_id
  join item_sizes s using (item_id, size)`;

async function tellCloset(context, { itemId, size, memberIds }, notice) {
  // Only the latest news about an entry is worth reading.
  await context.db.rows(
    `delete from notifications
     where member_id = any($1) and read_at is null and data ->> 'itemId' = $2
       and kind in ('closet_sold_out', 'closet_back_in_stock')`,
    [memberIds, itemId],
  );
  await notify(context, memberIds, { ...notice, data: { itemId, size } });
}

function stockNotice({ name, size, stock }) {
  if (stock === 0) {
    return {
      kind: 'closet_sold_out',
      title: 'A piece in your closet sold out',
      body: `${name} is unavailable in size ${size}. Pick another size or a similar piece.`,
    };
  }
  return {
    kind: 'closet_back_in_stock',
    title: 'Back in stock',
    body: `${name} is available again in size ${size}.`,
  };
}

/** @param sizes those that have just sold out or come back */
export async function announceStockChanges(context, sizes) {
  if (sizes.length === 0) return;
  const groups = await context.db.rows(
    `${WAITING_MEMBERS}
     where (e.item_id, e.size) in (select * from unnest($1::uuid[], $2::text[]))
       and i.status = 'live'
     group by 1, 2, 3, 4 order by 1, 2`,
    [sizes.map((row) => row.itemId), sizes.map((row) => row.size)],
  );
  for (const group of groups) await tellCloset(context, group, stockNotice(group));
}

export async function announceRetirements(context, itemIds) {
  const groups = await context.db.rows(
    `${WAITING_MEMBERS} where e.item_id = any($1) and s.stock > 0 group by 1, 2, 3, 4 order by 1, 2`,
    [itemIds],
  );
  for (const group of groups) {
    await tellCloset(context, group, {
      kind: 'closet_sold_out',
      title: 'A piece in your closet is unavailable',
      body: `${group.name} has left the collection. Pick a similar piece.`,
    });
  }
}

export async function announceArrivals(context, itemIds) {
  const groups = await context.db.rows(
    `select i.id, i.name, i.brand, array_agg(r.member_id) as member_ids
     from preview_ratings r join items i on i.id = r.item_id
     where i.id = any($1) and r.would_rent group by i.id`,
    [itemIds],
  );
  for (const { id, name, brand, memberIds } of groups) {
    await notify(context, memberIds, {
      kind: 'preview_live',
      title: 'A style you wanted has arrived',
      body: `${name} by ${brand} has joined the collection.`,
      data: { itemId: id },
    });
  }
}
