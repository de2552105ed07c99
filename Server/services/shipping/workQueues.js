import { fold } from '@clothing-rental/rules/text';
import { BEFORE_ALL, pageOf } from '../../database/paging.js';
import { presentShipments, SHIPMENTS } from './records.js';
import { OVERDUE } from './standing.js';

const hasReturn = (status) =>
  `s.id in (select shipment_id from returns where status = '${status}')`;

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

/** A queue runs oldest first; 'all' is for looking things up, and runs newest first. */
export async function listQueue(context, viewer, { queue, q = '', cursor, limit }) {
  const isWork = queue in IN_QUEUE;
  const [place, firstCursor] = isWork
    ? [`${IN_QUEUE[queue]} and s.seq > $1 order by s.seq`, 0]
    : ['s.seq < $1 order by s.seq desc', BEFORE_ALL];
  const rows = await context.db.rows(
    `${SHIPMENTS}
     where (
       strpos(m.search_text, $2) > 0 or s.seq::text = ltrim($2, '#')
       or strpos(replace(lower(s.tracking_code), ' ', ''), replace($2, ' ', '')) > 0
     ) and ${place} limit $3`,
    [cursor ?? firstCursor, fold(q), limit + 1],
  );
  const page = pageOf(rows, limit);
  const shipments = await presentShipments(context, viewer, page.rows);
  return { shipments, nextCursor: page.nextCursor };
}
