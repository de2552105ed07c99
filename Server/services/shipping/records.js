import { notFound } from '@clothing-rental/rules/refusal';
import { isOut } from '@clothing-rental/rules/shipmentSteps';
import { BEFORE_ALL, pageOf } from '../../database/paging.js';
import { PIECES_OUT } from './standing.js';

export const SHIPMENT_COLUMNS = `s.id, s.seq, s.member_id, m.display_name as member_name, s.status,
  s.address, s.tracking_code, s.period_start, s.created_at, s.shipped_at, s.delivered_at`;

export const SHIPMENTS_WITH_MEMBERS = 'shipments s join members m on m.id = s.member_id';

const SHIPMENTS = `select ${SHIPMENT_COLUMNS} from ${SHIPMENTS_WITH_MEMBERS}`;

const PIECES = `
  select piece.shipment_id, piece.item_id, piece.size, piece.state, bought.id as purchase_id
  from shipment_items piece
  left join purchases bought on bought.status = 'paid'
    and (bought.shipment_id, bought.item_id) = (piece.shipment_id, piece.item_id)
  where piece.shipment_id = any($1) order by piece.position`;

const RETURNS = `
  select r.shipment_id, r.id, r.status, r.created_at,
    json_agg(sent.item_id order by piece.position) as item_ids,
    json_agg(json_build_object(
      'itemId', sent.item_id, 'condition', sent.condition, 'retired', sent.retired
    ) order by piece.position) as items
  from returns r
  join return_items sent on sent.return_id = r.id
  join shipment_items piece using (shipment_id, item_id)
  where r.shipment_id = any($1) group by r.id order by r.seq`;

const EVENTS = `
  select e.shipment_id, e.step, e.item_id, e.created_at, actor.display_name as actor_name
  from shipment_events e join members actor on actor.id = e.actor_id
  where e.shipment_id = any($1) order by e.id`;

export async function withParts({ db }, shipments) {
  const ids = [shipments.map((shipment) => shipment.id)];
  const pieces = await db.rows(PIECES, ids);
  const returns = await db.rows(RETURNS, ids);
  const events = await db.rows(EVENTS, ids);
  return shipments.map((shipment) => {
    const own = (rows) => rows.filter((row) => row.shipmentId === shipment.id);
    return { ...shipment, items: own(pieces), returns: own(returns), events: own(events) };
  });
}

/** Someone else's shipment is missing, unless the viewer is ops. */
export async function findShipment(context, viewer, shipmentId) {
  const shipment = await context.db.one(`${SHIPMENTS} where s.id = $1`, [shipmentId]);
  if (!shipment || (viewer.role !== 'ops' && shipment.memberId !== viewer.id)) {
    throw notFound('shipment');
  }
  return shipment;
}

/** Adds each piece's item. Who took each step is for staff only. */
export async function presentShipments(context, viewer, rows) {
  const shipments = await withParts(context, rows);
  const catalog = await context.catalog.refresh();
  const forViewer = (event) => (viewer.role === 'ops' ? event : { ...event, actorName: undefined });
  return shipments.map((shipment) => ({
    ...shipment,
    isCurrent: shipment.items.some(isOut),
    items: shipment.items.map((piece) => ({ ...piece, item: catalog.item(piece.itemId) })),
    events: shipment.events.map(forViewer),
  }));
}

export async function readShipment(context, viewer, shipmentId) {
  const row = await findShipment(context, viewer, shipmentId);
  const [shipment] = await presentShipments(context, viewer, [row]);
  return shipment;
}

/** @param current true or false keeps to shipments with or without a piece out */
export async function listShipments(context, member, { current, cursor, limit }) {
  const rows = await context.db.rows(
    `${SHIPMENTS} where s.member_id = $1 and s.seq < $2
       and ($4::boolean is null or $4 = exists (select from ${PIECES_OUT} and box.id = s.id))
     order by s.seq desc limit $3`,
    [member.id, cursor ?? BEFORE_ALL, limit + 1, current],
  );
  const page = pageOf(rows, limit);
  const shipments = await presentShipments(context, member, page.rows);
  return { shipments, nextCursor: page.nextCursor };
}
