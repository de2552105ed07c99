import { notFound } from '@clothing-rental/rules/refusal';
import { isOut } from '@clothing-rental/rules/shipmentSteps';
import { rowsByKey, sharedLookup } from '../../database/lookups.js';
import { readPage } from '../../database/paging.js';
import { isoTime } from '../../database/queries.js';

export const SHIPMENT_COLUMNS = `s.id, s.seq, s.member_id, m.display_name as member_name, s.status,
  s.address, s.tracking_code, s.period_start, s.is_swap, s.was_owed, s.created_at, s.shipped_at,
  s.delivered_at`;

export const SHIPMENTS_WITH_MEMBERS = 'shipments s join members m on m.id = s.member_id';

const SHIPMENTS = `select ${SHIPMENT_COLUMNS} from ${SHIPMENTS_WITH_MEMBERS}`;

const PIECES = `
  select json_build_object(
    'shipmentId', piece.shipment_id, 'itemId', piece.item_id, 'size', piece.size,
    'state', piece.state, 'purchaseId', bought.id
  )
  from shipment_items piece
  left join purchases bought on bought.status = 'paid'
    and (bought.shipment_id, bought.item_id) = (piece.shipment_id, piece.item_id)
  where piece.shipment_id = wanted.key order by piece.position`;

const RETURNS = `
  select json_build_object(
    'shipmentId', r.shipment_id, 'id', r.id, 'status', r.status,
    'createdAt', ${isoTime('r.created_at')},
    'itemIds', json_agg(sent.item_id order by piece.position),
    'items', json_agg(json_build_object(
      'itemId', sent.item_id, 'condition', sent.condition, 'retired', sent.retired
    ) order by piece.position)
  )
  from returns r
  join return_items sent on sent.return_id = r.id
  join shipment_items piece using (shipment_id, item_id)
  where r.shipment_id = wanted.key group by r.id order by r.seq`;

const EVENTS = `
  select json_build_object(
    'shipmentId', e.shipment_id, 'step', e.step, 'itemId', e.item_id,
    'createdAt', ${isoTime('e.created_at')}, 'actorName', actor.display_name
  )
  from shipment_events e join members actor on actor.id = e.actor_id
  where e.shipment_id = wanted.key order by e.id`;

const PARTS = `select to_json(array(${PIECES})) as items, to_json(array(${RETURNS})) as returns,
  to_json(array(${EVENTS})) as events`;

const readParts = rowsByKey('uuid', PARTS);

const lookUpShipment = sharedLookup(
  'uuid',
  `select ${SHIPMENT_COLUMNS}, parts.* from ${SHIPMENTS_WITH_MEMBERS}, lateral (${PARTS}) parts
   where s.id = wanted.key`,
);

/** Adds each shipment's `items`, `returns` and `events`. */
export async function withParts({ db }, shipments) {
  const ids = shipments.map((shipment) => shipment.id);
  const parts = await readParts(db, ids);
  return shipments.map((shipment, index) => ({ ...shipment, ...parts[index] }));
}

/** Someone else's shipment is missing, unless the viewer is ops. */
function checkMaySee(viewer, shipment) {
  if (!shipment || (viewer.role !== 'ops' && shipment.memberId !== viewer.id)) {
    throw notFound('shipment');
  }
  return shipment;
}

const lookUpOwner = sharedLookup('uuid', 'select member_id from shipments where id = wanted.key');

export async function findOwnerId({ db }, viewer, shipmentId) {
  return checkMaySee(viewer, await lookUpOwner(db, shipmentId)).memberId;
}

/** The shipment with its parts. */
export async function findShipment({ db }, viewer, shipmentId) {
  return checkMaySee(viewer, await lookUpShipment(db, shipmentId));
}

/** Adds each piece's item. Who took each step is for staff only. */
async function present(context, viewer, shipments) {
  const catalog = await context.catalog.refresh();
  const forViewer = (event) => (viewer.role === 'ops' ? event : { ...event, actorName: undefined });
  return shipments.map((shipment) => ({
    ...shipment,
    isCurrent: shipment.items.some(isOut),
    items: shipment.items.map((piece) => ({ ...piece, item: catalog.item(piece.itemId) })),
    events: shipment.events.map(forViewer),
  }));
}

export async function presentShipments(context, viewer, rows) {
  return present(context, viewer, await withParts(context, rows));
}

export async function readShipment(context, viewer, shipmentId) {
  const found = await findShipment(context, viewer, shipmentId);
  const [shipment] = await present(context, viewer, [found]);
  return shipment;
}

/** @param current true or false keeps to shipments with or without a piece out */
export async function listShipments(context, member, { current, ...page }) {
  const select = `${SHIPMENTS} where s.member_id = $1
    and ($2::boolean is null or $2 = exists (select from pieces_out where shipment_id = s.id))`;
  const { rows, nextCursor } = await readPage(context.db, select, [member.id, current], page);
  return { shipments: await presentShipments(context, member, rows), nextCursor };
}
