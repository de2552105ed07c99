import { hasPaidPeriod } from '@clothing-rental/rules/billing/status';
import { holdOn } from '@clothing-rental/rules/shipGate';
import { rowsByKey, sharedLookup } from '../../database/lookups.js';
import { transaction } from '../../database/transaction.js';
import { lockMember } from '../accounts/members.js';
import { notify } from '../notifications/notify.js';

/** A `from` and `where` over every `piece` that is out, with its `box`. Continue it with `and`. */
export const PIECES_OUT = `shipment_items piece join shipments box on box.id = piece.shipment_id
  where piece.state in ('out', 'kept')`;

/** A `from` and `where` over the return `r` in which that piece is on its way back, if any. */
export const STARTED_RETURN = `returns r join return_items sent on sent.return_id = r.id
  where r.shipment_id = box.id and r.status = 'started' and sent.item_id = piece.item_id`;

const IS_SENT_BACK = `exists (select from ${STARTED_RETURN})`;

/** The pieces that are out, and not on their way back. */
export const PIECES_NOT_SENT_BACK = `${PIECES_OUT} and not ${IS_SENT_BACK}`;

const IS_HERS = 'box.member_id = s.member_id';

const lastEvent = (condition) => `coalesce(max(e.id) filter (where ${condition}), 0)`;

const STANDING = `
  select s.*, p.name as plan_name, p.slots, p.cadence, p.price, pieces.*,
    exists (
      select from returns r join shipments box on box.id = r.shipment_id
      where ${IS_HERS} and r.status = 'started'
    ) as return_pending,
    (
      select ${lastEvent(`e.step = 'return_received'`)}
        > ${lastEvent(`e.step = 'queued' and box.status not in ('canceled', 'lost')`)}
      from shipment_events e join shipments box on box.id = e.shipment_id where ${IS_HERS}
    ) as returned_since_last_shipment
  from subscriptions s join plans p on p.id = s.plan_id,
    lateral (
      select count(*)::int as items_out,
        count(*) filter (where not is_sent_back)::int as pieces_not_sent_back,
        count(*) filter (where status = 'shipped')::int as pieces_in_transit,
        count(*) filter (where not is_sent_back and is_delivered)::int as pieces_at_home,
        count(*) filter (where not is_sent_back and state = 'kept')::int as pieces_missing
      from (
        select piece.state, box.status, box.delivered_at is not null as is_delivered,
          ${IS_SENT_BACK} as is_sent_back
        from ${PIECES_OUT} and ${IS_HERS}
        offset 0 -- Keeps the planner from looking for each piece's return three times.
      ) piece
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

/** Her subscription and where her pieces are: what the Ship gate and billing decide from. */
export async function readStanding({ db }, memberId) {
  return standingOf(await lookUpStanding(db, memberId));
}

async function readStandings({ db }, memberIds) {
  return (await standingRows(db, memberIds)).map(standingOf);
}

const memberIdsOf = (standings) => standings.map(({ subscription }) => subscription.memberId);

/** Tells those whose last hold on their next box has been cleared since these standings. */
async function announceIfReady(context, standingsBefore) {
  const held = standingsBefore.filter(holdOn);
  if (held.length === 0) return;
  const standings = await readStandings(context, memberIdsOf(held));
  const ready = standings.filter((now) => !holdOn(now) && hasPaidPeriod(now.subscription));
  await notify(context, memberIdsOf(ready), {
    kind: 'box_ready',
    title: 'Your next box is ready to fill',
    body: 'Pick your pieces and tap Ship whenever you like.',
  });
}

/**
 * Runs `work(context, standing, member)` in a transaction with the member locked, and tells her
 * if it cleared the last hold on her next box.
 */
export function changeStanding(outside, memberId, work) {
  return transaction(outside, async (context) => {
    const member = await lockMember(context, memberId);
    const [before] = await readStandings(context, [memberId]);
    const result = await work(context, before, member);
    await announceIfReady(context, [before]);
    return result;
  });
}

/** Locks many members, and reads their standings in the order given. */
export async function lockStandings(context, memberIds) {
  await context.db.rows('select from members where id = any($1) order by id for no key update', [
    memberIds,
  ]);
  return readStandings(context, memberIds);
}

/** As `lockStandings`, but leaves out any member whom another change has locked. */
export async function lockFreeStandings(context, memberIds) {
  const free = await context.db.rows(
    'select id from members where id = any($1) for no key update skip locked',
    [memberIds],
  );
  return readStandings(
    context,
    free.map(({ id }) => id),
  );
}

/** As `changeStanding`, for many members: runs `work(context, standings)`. */
export function changeStandings(outside, memberIds, work) {
  return transaction(outside, async (context) => {
    const before = await lockStandings(context, memberIds);
    const result = await work(context, before);
    await announceIfReady(context, before);
    return result;
  });
}
