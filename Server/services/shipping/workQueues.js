import { fold } from '@clothing-rental/rules/text';
import { BEFORE_ALL, pageOf } from '../../database/paging.js';
import { containing } from '../../database/queries.js';
import { OVERDUE_PIECES, returnCutoff } from '../standing/overdue.js';
import { presentShipments, SHIPMENT_COLUMNS, SHIPMENTS_WITH_MEMBERS } from './records.js';

const withStatus = (status) => `select id, seq as place from shipments where status = '${status}'`;

// Returns are found by their own status: an older one can await cleaning while a newer one travels.
// A return has waited since it was started, however old its box is.
const withReturn = (status) => `
  select shipment_id as id, seq as place from returns r
  where status = '${status}' and not exists (
    select from returns where shipment_id = r.shipment_id and status = '${status}' and seq < r.seq
  )`;

/** SQL for the `id` and `place` of each shipment in a queue. */
const QUEUES = {
  queued: withStatus('queued'),
  packing: withStatus('packing'),
  shipped: withStatus('shipped'),
  returning: withReturn('started'),
  cleaning: withReturn('received'),
  kept: `select id, seq as place from shipments
    where id = any(array(select shipment_id from shipment_items where state = 'kept'))`,
};

const EVERY_SHIPMENT = 'select id, seq as place from shipments';

export function countWork(context) {
  const counts = Object.entries(QUEUES).map(
    ([name, queue]) => `(select count(*)::int from (${queue}) queue) as ${name}`,
  );
  return context.db.one(
    `select ${counts.join(', ')},
       (select count(distinct member_id)::int from (${OVERDUE_PIECES}) overdue) as overdue`,
    [returnCutoff(context)],
  );
}

// Each is searched by itself, since each has an index of its own.
const WAYS_TO_MATCH = [
  'm.search_text like $3',
  `replace(lower(s.tracking_code), ' ', '') like replace($3, ' ', '')`,
  's.seq = $4',
];

const shipmentNumberIn = (words) => /^#*([1-9]\d{0,14})$/.exec(words)?.[1];

/** A queue runs oldest first; 'all' is for looking things up, and runs newest first. */
export async function listQueue(context, viewer, { queue, q = '', cursor, limit }) {
  const { db } = context;
  const [range, order, firstCursor] =
    queue in QUEUES ? ['place > $1', 'place', 0] : ['place < $1', 'place desc', BEFORE_ALL];
  const pageWhere = (condition) => `(
    select ${SHIPMENT_COLUMNS}, place
    from ${SHIPMENTS_WITH_MEMBERS} join (${QUEUES[queue] ?? EVERY_SHIPMENT}) queue on queue.id = s.id
    where ${range} and ${condition} order by ${order} limit $2
  )`;

  const values = [cursor ?? firstCursor, limit + 1];
  const words = fold(q);
  const rows = words
    ? await db.search(
        `${WAYS_TO_MATCH.map(pageWhere).join(' union ')} order by ${order} limit $2`,
        [...values, containing(words), shipmentNumberIn(words)],
      )
    : await db.rows(pageWhere('true'), values);
  const page = pageOf(rows, limit, 'place');
  const shipments = await presentShipments(context, viewer, page.rows);
  return { shipments, nextCursor: page.nextCursor };
}
