import { invalid, notFound } from '@clothing-rental/rules/refusal';
import { isOnItsWayBack } from '@clothing-rental/rules/shipmentSteps';
import { counted } from '@clothing-rental/rules/text';
import { updateItem } from '../inventory/items.js';
import { moveStock } from '../inventory/stock.js';
import { changeShipment, outOfOrder, recordStep, setPieceStates, tellMember } from './changes.js';
import { afterReturnStep, changeReturn } from './returns.js';

const isMissing = (piece) => piece.condition === 'missing';

function checkComplete(theReturn, checked) {
  const namesEachPiece =
    checked.length === theReturn.itemIds.length &&
    checked.every((piece) => theReturn.itemIds.includes(piece.itemId));
  if (!namesEachPiece) throw invalid({ items: 'Give a condition for each piece in this return.' });
  if (checked.some((piece) => isMissing(piece) && piece.retire)) {
    throw invalid({ items: 'A missing piece can’t be retired. Write it off instead.' });
  }
}

function receivedNotice(missingCount) {
  const body =
    missingCount > 0
      ? `We couldn’t find ${counted(missingCount, 'piece')} in the bag. Your box shows which.`
      : 'Thank you. Cleaning and minor wear are on us.';
  return { title: 'We received your return', body };
}

export function receiveReturn(context, actor, returnId, checked) {
  return changeReturn(context, actor, returnId, async (context, shipment, theReturn) => {
    if (theReturn.status === 'received') return theReturn;
    if (theReturn.status === 'cleaned') throw outOfOrder('This return has already been cleaned.');
    checkComplete(theReturn, checked);

    await context.db.rows(
      `update return_items set condition = given.condition, retired = given.retire
       from json_to_recordset($2) as given ("itemId" uuid, condition text, retire boolean)
       where return_id = $1 and item_id = given."itemId"`,
      [returnId, JSON.stringify(checked)],
    );
    await context.db.rows(
      `update returns set status = 'received', received_at = $2 where id = $1`,
      [returnId, context.now()],
    );
    const missing = checked.filter(isMissing);
    const arrived = checked.filter((piece) => !isMissing(piece));
    await setPieceStates(context, shipment.id, missing, 'kept');
    await setPieceStates(context, shipment.id, arrived, 'returned');

    const stylesToRetire = checked.filter((piece) => piece.retireStyle).map(({ itemId }) => itemId);
    for (const itemId of stylesToRetire.sort()) {
      await updateItem(context, actor.id, itemId, { status: 'retired' });
    }
    await tellMember(context, shipment, actor, receivedNotice(missing.length));
    return afterReturnStep(context, shipment, actor, 'return_received', returnId);
  });
}

export function cleanReturn(context, actor, returnId) {
  return changeReturn(context, actor, returnId, async (context, shipment, theReturn) => {
    if (theReturn.status === 'cleaned') return theReturn;
    if (theReturn.status === 'started')
      throw outOfOrder('Check this return in before cleaning it.');

    const wearable = theReturn.items.filter((piece) => !isMissing(piece) && !piece.retired);
    const pieces = shipment.items.filter(({ itemId }) =>
      wearable.some((piece) => piece.itemId === itemId),
    );
    const cause = { reason: 'cleaned', actorId: actor.id, shipmentId: shipment.id };
    await moveStock(context, pieces, +1, cause);
    await context.db.rows(`update returns set status = 'cleaned' where id = $1`, [returnId]);
    return afterReturnStep(context, shipment, actor, 'cleaned', returnId);
  });
}

/** @param state 'out' if the member still has the piece, or 'written_off' */
export function settleKeptPiece(context, actor, { shipmentId, itemId, state }) {
  return changeShipment(context, actor, shipmentId, async (context, shipment) => {
    const piece = shipment.items.find((candidate) => candidate.itemId === itemId);
    if (!piece) throw notFound('piece');
    if (piece.state === state) return;
    if (piece.state !== 'kept' || isOnItsWayBack(shipment, piece)) {
      throw outOfOrder('Only a missing piece that is not in a return can be settled.');
    }
    await setPieceStates(context, shipmentId, [piece], state);
    await recordStep(context, shipment, actor, `piece_${state}`, itemId);
  });
}
