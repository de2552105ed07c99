import { fold } from '@clothing-rental/rules/text';
import { BEFORE_ALL, pageOf } from '../../database/paging.js';
import { presentShipments, SHIPMENT_COLUMNS, SHIPMENTS_WITH_MEMBERS } from './records.js';
import { OVERDUE } from './standing.js';

const hasReturn = (status) =>
  `s.id = any(array(select shipment_id from returns where status = '${status}'))`;

// Returns are found by their own status: an older one can await cleaning while a newer one travels.
const IN_QUEUE = {
  queued: `s.status = 'queued'`,
  packing: `s.status = 'packing'`,
  shipped: `s.status = 'shipped'`,
  returning: hasReturn('started'),
  cleaning: hasReturn('received'),
  kept: `s.id in (select shipment_id from shipment_items where state = 'kept')`,
};

export function countWork({ db }) {
  const counts = Object.entries(IN_QUEUE).map(
    ([queue, condition]) =>
      `(select count(*)::int from shipments s where ${condition}) as ${queue}`,
  );
  return db.one(
    `select ${counts.join(', ')},
       (select count(*)::int from subscriptions s where ${OVERDUE}) as overdue`,
  );
}

const oldestReturn = (status) =>
  `(select min(seq) from returns where shipment_id = s.id and status = '${status}')`;

// A return has waited since it was started, however old its box is.
const PLACE_IN_QUEUE = { returning: oldestReturn('started'), cleaning: oldestReturn('received') };

const MATCHES_SEARCH = `(
  s.member_id in (select id from members where strpos(search_text, $3) > 0)
  or s.seq::text = ltrim($3, '#')
  or strpos(replace(lower(s.tracking_code), ' ', ''), replace($3, ' ', '')) > 0
)`;

/** A queue runs oldest first; 'all' is for looking things up, and runs newest first. */
export async function listQueue(context, viewer, { queue, q = '', cursor, limit }) {
  const words = fold(q);
  const place = PLACE_IN_QUEUE[queue] ?? 's.seq';
  const [range, firstCursor] =
    queue in IN_QUEUE
      ? [`${IN_QUEUE[queue]} and ${place} > $1 order by place`, 0]
      : ['s.seq < $1 order by place desc', BEFORE_ALL];
  const rows = await context.db.rows(
    `select ${SHIPMENT_COLUMNS}, ${place} as place from ${SHIPMENTS_WITH_MEMBERS}
     where ${words ? `${MATCHES_SEARCH} and` : ''} ${range} limit $2`,
    [cursor ?? firstCursor, limit + 1, ...(words ? [words] : [])],
  );
  const page = pageOf(rows, limit, 'place');
  const shipments = await presentShipments(context, viewer, page.rows);
  return { shipments, nextCursor: page.nextCursor };
}
