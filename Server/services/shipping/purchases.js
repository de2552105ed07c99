import { notFound, Refusal } from '@clothing-rental/rules/refusal';
import { canBuy } from '@clothing-rental/rules/shipmentSteps';
import { openCharge } from '../billing/ledger.js';
import { withItems } from '../catalog/memory/snapshot.js';
import { changeShipment, recordStep, setPieceStates } from './changes.js';

/** Opens the purchase and its charge. Returns their ids; the charge is still to be collected. */
export function beginPurchase(context, member, { shipmentId, itemId, price }) {
  return changeShipment(context, member, shipmentId, async (context, shipment) => {
    const piece = shipment.items.find((candidate) => candidate.itemId === itemId);
    if (!piece) throw notFound('piece');
    if (!canBuy(shipment, piece)) {
      const message = 'You can buy a piece that is with you and not in a return.';
      throw new Refusal('not_buyable', message);
    }
    const { name, brand, purchasePrice } = await context.db.one(
      'select name, brand, purchase_price from items where id = $1',
      [itemId],
    );
    if (price !== undefined && price !== purchasePrice) {
      const message = 'The price has changed since you saw it. Nothing was charged.';
      throw new Refusal('price_changed', message, { price: purchasePrice });
    }

    const lines = [{ label: `${name} by ${brand}, size ${piece.size}`, amount: purchasePrice }];
    const charge = { kind: 'purchase', amount: purchasePrice, lines };
    const chargeId = await openCharge(context, member.id, charge, {});
    const purchase = await context.db.one(
      `insert into purchases (member_id, shipment_id, item_id, charge_id, price, created_at)
       values ($1, $2, $3, $4, $5, $6) returning id`,
      [member.id, shipmentId, itemId, chargeId, purchasePrice, context.now()],
    );
    return { chargeId, purchaseId: purchase.id };
  });
}

export async function settlePurchase(context, charge, isPaid) {
  const { shipmentId, itemId } = await context.db.one(
    'update purchases set status = $2 where charge_id = $1 returning shipment_id, item_id',
    [charge.id, isPaid ? 'paid' : 'failed'],
  );
  if (!isPaid) return;
  await setPieceStates(context, shipmentId, [{ itemId }], 'purchased');
  await recordStep(context, { id: shipmentId }, { id: charge.memberId }, 'purchased', itemId);
}

export async function readPurchase(context, memberId, purchaseId) {
  const rows = await context.db.rows(
    `select p.id, p.member_id, p.item_id, p.shipment_id, p.price, p.status, p.created_at,
       p.charge_id as external_ref, c.lines
     from purchases p join charges c on c.id = p.charge_id where p.id = $1 and p.member_id = $2`,
    [purchaseId, memberId],
  );
  const [purchase] = await withItems(context, rows);
  if (!purchase) throw notFound('purchase');
  return purchase;
}
