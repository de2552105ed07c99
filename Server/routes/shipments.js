import {
  newReturnSchema,
  purchaseSchema,
  shipSchema,
} from '@clothing-rental/rules/schemas/shipping';
import { membersOnly } from '../middleware/access.js';
import { replyOnce } from '../middleware/idempotency.js';
import { bodyOf, idOf, pageQuery, queryFlag, queryOf } from '../middleware/input.js';
import { collectOrRefuse } from '../services/billing/collect.js';
import { bringUpToDate } from '../services/billing/renewals.js';
import { moveShipment } from '../services/shipping/delivery.js';
import { beginPurchase, readPurchase } from '../services/shipping/purchases.js';
import { listShipments, readShipment } from '../services/shipping/records.js';
import { startReturn, withdrawReturn } from '../services/shipping/returns.js';
import { ship } from '../services/shipping/ship.js';

const shipmentsQuery = pageQuery.extend({ current: queryFlag.optional() });

export const shipmentIdOf = (request) => idOf(request, 'shipmentId', 'shipment');

export function shipmentRoutes(api, context) {
  const shown = async ({ member }, shipmentId) => ({
    shipment: await readShipment(context, member, shipmentId),
  });

  const moveTo = (status) => async (request, response) => {
    await moveShipment(context, request.member, shipmentIdOf(request), { status });
    response.json(await shown(request, shipmentIdOf(request)));
  };

  api.post('/shipments', membersOnly, async (request, response) => {
    const input = bodyOf(request, shipSchema);
    await bringUpToDate(context, request.member.id);
    await replyOnce(context, request, response, {
      input,
      status: 201,
      commit: (inside) => ship(inside, request.member.id, input.items),
      present: (shipmentId) => shown(request, shipmentId),
    });
  });

  api.get('/shipments', async (request, response) => {
    response.json(await listShipments(context, request.member, queryOf(request, shipmentsQuery)));
  });

  api.get('/shipments/:shipmentId', async (request, response) => {
    response.json(await shown(request, shipmentIdOf(request)));
  });

  api.post('/shipments/:shipmentId/cancel', moveTo('canceled'));
  api.post('/shipments/:shipmentId/confirm-delivery', moveTo('delivered'));

  api.post('/shipments/:shipmentId/returns', membersOnly, (request, response) => {
    const input = bodyOf(request, newReturnSchema);
    return replyOnce(context, request, response, {
      input,
      status: 201,
      commit: (inside) => startReturn(inside, request.member, shipmentIdOf(request), input.itemIds),
      present: (started) => ({ return: started }),
    });
  });

  api.delete('/returns/:returnId', membersOnly, async (request, response) => {
    const returnId = idOf(request, 'returnId', 'return');
    response.json(await shown(request, await withdrawReturn(context, request.member, returnId)));
  });

  api.post('/purchases', membersOnly, (request, response) => {
    const input = bodyOf(request, purchaseSchema);
    return replyOnce(context, request, response, {
      input,
      status: 201,
      commit: (inside) => beginPurchase(inside, request.member, input),
      async present({ chargeId, purchaseId }) {
        await collectOrRefuse(context, chargeId);
        return { purchase: await readPurchase(context, request.member.id, purchaseId) };
      },
    });
  });

  api.get('/purchases/:purchaseId', async (request, response) => {
    const purchaseId = idOf(request, 'purchaseId', 'purchase');
    response.json({ purchase: await readPurchase(context, request.member.id, purchaseId) });
  });
}
