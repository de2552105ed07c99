import { rowsByKey, sharedLookup } from '../../database/lookups.js';

const STANDING = `
  select s.*, p.name as plan_name, p.slots, p.cadence, p.price, pieces.*,
    exists (
      select from returns r join shipments box on box.id = r.shipment_id
      where box.member_id = s.member_id and r.status = 'started'
    ) as return_pending,
    (
      select coalesce(max(e.id) filter (where e.step = 'return_received'), 0) > coalesce(
        max(e.id) filter (where e.step = 'queued' and box.status not in ('canceled', 'lost')), 0
      )
      from shipment_events e join shipments box on box.id = e.shipment_id
      where box.member_id = s.member_id
    ) as returned_since_last_shipment
  from subscriptions s join plans p on p.id = s.plan_id,
    lateral (
      select count(*)::int as items_out,
        count(*) filter (where location <> 'returning')::int as pieces_not_sent_back,
        count(*) filter (where location = 'in_transit')::int as pieces_in_transit,
        count(*) filter (where location = 'at_home')::int as pieces_at_home,
        count(*) filter (where location = 'at_home' and state = 'kept')::int as pieces_missing
      from pieces_out where member_id = s.member_id
    ) pieces
  where s.member_id = wanted.key`;

const lookUpStanding = sharedLookup('uuid', STANDING);
const standingRows = rowsByKey('uuid', STANDING);

const NOTHING_OUT = {
  itemsOut: 0,
  piecesNotSentBack: 0,
  piecesInTransit: 0,
  piecesAtHome: 0,
  piecesMissing: 0,
  returnPending: false,
  returnedSinceLastShipment: false,
};

function standingOf(row) {
  if (!row) return { subscription: null, ...NOTHING_OUT };
  const standing = { subscription: {} };
  for (const [field, value] of Object.entries(row)) {
    const part = field in NOTHING_OUT ? standing : standing.subscription;
    part[field] = value;
  }
  return standing;
}

/** A member's subscription and where her pieces are: what the Ship gate and billing decide from. */
export async function readStanding({ db }, memberId) {
  return standingOf(await lookUpStanding(db, memberId));
}

export async function readStandings({ db }, memberIds) {
  return (await standingRows(db, memberIds)).map(standingOf);
}

/** The pieces that a member has out or has bought, the latest first. */
export function listHeldPieces({ db }, memberId) {
  return db.rows(
    `select item_id, size, state, shipment_id from pieces
     where member_id = $1 and state in ('out', 'kept', 'purchased')
     order by shipment_seq desc, position`,
    [memberId],
  );
}
