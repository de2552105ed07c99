import {
  newReturnSchema,
  purchaseSchema,
  shipSchema,
} from '@clothing-rental/rules/schemas/shipping';
import { membersOnly } from '../middleware/access.js';
import { described } from '../middleware/described.js';
import { replyOnce } from '../middleware/idempotency.js';
import { idOf, pageQuery, queryFlag } from '../middleware/input.js';
import { collectOrRefuse } from '../services/billing/collect.js';
import { bringUpToDate } from '../services/billing/renewals.js';
import { moveShipment } from '../services/shipping/delivery.js';
import { beginPurchase, readPurchase } from '../services/shipping/purchases.js';
import { listShipments, readShipment } from '../services/shipping/records.js';
import { startReturn, withdrawReturn } from '../services/shipping/returns.js';
import { ship } from '../services/shipping/ship.js';
import { listHeldPieces } from '../services/standing/standing.js';
import { returnIdOf, shipmentIdOf } from './ids.js';

const shipmentsQuery = pageQuery.extend({ current: queryFlag.optional() });

export function shipmentRoutes(api, context) {
  const shown = async ({ member }, shipmentId) => ({
    shipment: await readShipment(context, member, shipmentId),
  });

  const moveTo = (status) => async (request, response) => {
    await moveShipment(context, request.member, shipmentIdOf(request), { status });
    response.json(await shown(request, shipmentIdOf(request)));
  };

  api.post(
    '/shipments',
    membersOnly,
    described('Ship her closet', { body: shipSchema, status: 201 }),
    async (request, response) => {
      await bringUpToDate(context, request.member.id);
      await replyOnce(context, request, response, {
        commit: (context) => ship(context, request.member.id, request.input.items),
        present: (shipmentId) => shown(request, shipmentId),
      });
    },
  );

  api.get(
    '/shipments',
    described('List her shipments, newest first', { query: shipmentsQuery }),
    async (request, response) => {
      response.json(await listShipments(context, request.member, request.input));
    },
  );

  api.get('/shipments/:shipmentId', described('Read a shipment'), async (request, response) => {
    response.json(await shown(request, shipmentIdOf(request)));
  });

  api.get(
    '/members/me/pieces',
    membersOnly,
    described('List the pieces that she has out or owns'),
    async ({ member }, response) => {
      response.json({ pieces: await listHeldPieces(context, member.id), nextCursor: null });
    },
  );

  api.post('/shipments/:shipmentId/cancel', described('Cancel a shipment'), moveTo('canceled'));
  api.post(
    '/shipments/:shipmentId/confirm-delivery',
    described('Confirm that a shipment arrived'),
    moveTo('delivered'),
  );

  api.post(
    '/shipments/:shipmentId/returns',
    membersOnly,
    described('Start a return', { body: newReturnSchema, status: 201 }),
    (request, response) => {
      const { member, input } = request;
      return replyOnce(context, request, response, {
        commit: (context) => startReturn(context, member, shipmentIdOf(request), input.itemIds),
        present: (started) => ({ return: started }),
      });
    },
  );

  api.delete(
    '/returns/:returnId',
    membersOnly,
    described('Take a return back'),
    async (request, response) => {
      const returnId = returnIdOf(request);
      await bringUpToDate(context, request.member.id);
      response.json(await shown(request, await withdrawReturn(context, request.member, returnId)));
    },
  );

  api.post(
    '/purchases',
    membersOnly,
    described('Buy a piece that she has at home', { body: purchaseSchema, status: 201 }),
    (request, response) => {
      const { member, input } = request;
      return replyOnce(context, request, response, {
        commit: (context) => beginPurchase(context, member, input),
        async present({ chargeId, purchaseId }) {
          await collectOrRefuse(context, chargeId);
          return { purchase: await readPurchase(context, member.id, purchaseId) };
        },
      });
    },
  );

  api.get(
    '/purchases/:purchaseId',
    described('Read a purchase and its receipt'),
    async (request, response) => {
      const purchaseId = idOf(request, 'purchaseId', 'purchase');
      response.json({ purchase: await readPurchase(context, request.member.id, purchaseId) });
    },
  );
}
