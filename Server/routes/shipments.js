import {
  newReturnSchema,
  purchaseSchema,
  shipSchema,
} from '@clothing-rental/rules/schemas/shipping';
import { described } from '../middleware/described.js';
import { replyOnce } from '../middleware/idempotency.js';
import { pageQuery, queryFlag } from '../middleware/input.js';
import { MEMBERS } from '../services/accounts/roles.js';
import { collectOrRefuse } from '../services/billing/collect.js';
import { bringUpToDate } from '../services/billing/renewals.js';
import { moveShipment } from '../services/shipping/delivery.js';
import { beginPurchase, readPurchase } from '../services/shipping/purchases.js';
import { listShipments, readShipment } from '../services/shipping/records.js';
import { startReturn, withdrawReturn } from '../services/shipping/returns.js';
import { ship } from '../services/shipping/ship.js';
import { listHeldPieces } from '../services/standing/standing.js';
import * as records from './records.js';

const shipmentsQuery = pageQuery.extend({ current: queryFlag.optional() });

const { heldPiece, pageOf, purchase, sentBack, SHIPMENTS } = records;
const SHIPMENT = { reply: { shipment: records.shipment } };
const ORDER = { roles: MEMBERS, idempotent: true, status: 201 };

export function shipmentRoutes(api, context) {
  const shown = async (viewer, id) => ({ shipment: await readShipment(context, viewer, id) });

  const moveTo = (status) => async (request, response) => {
    const { member, params } = request;
    await moveShipment(context, member, params.shipmentId, { status });
    response.json(await shown(member, params.shipmentId));
  };

  api.post(
    '/shipments',
    described('Ship the closet', { ...ORDER, body: shipSchema, ...SHIPMENT }),
    async (request, response) => {
      const { member, input } = request;
      await bringUpToDate(context, member.id);
      await replyOnce(context, request, response, {
        commit: (context) => ship(context, member.id, input.items),
        present: (shipmentId) => shown(member, shipmentId),
      });
    },
  );

  api.get(
    '/shipments',
    described('List the shipments, newest first', { query: shipmentsQuery, reply: SHIPMENTS }),
    async ({ member, input }, response) => {
      response.json(await listShipments(context, member, input));
    },
  );

  api.get(
    '/shipments/:shipmentId',
    described('Read a shipment', SHIPMENT),
    async ({ member, params }, response) => response.json(await shown(member, params.shipmentId)),
  );

  api.get(
    '/members/me/pieces',
    described('List the pieces out or owned', {
      roles: MEMBERS,
      reply: pageOf('pieces', heldPiece),
    }),
    async ({ member }, response) => {
      response.json({ pieces: await listHeldPieces(context, member.id), nextCursor: null });
    },
  );

  api.post(
    '/shipments/:shipmentId/cancel',
    described('Cancel a shipment', SHIPMENT),
    moveTo('canceled'),
  );

  api.post(
    '/shipments/:shipmentId/confirm-delivery',
    described('Confirm that a shipment arrived', SHIPMENT),
    moveTo('delivered'),
  );

  api.post(
    '/shipments/:shipmentId/returns',
    described('Start a return', { ...ORDER, body: newReturnSchema, reply: { return: sentBack } }),
    (request, response) => {
      const { member, params, input } = request;
      return replyOnce(context, request, response, {
        commit: (context) => startReturn(context, member, params.shipmentId, input.itemIds),
        present: (started) => ({ return: started }),
      });
    },
  );

  api.delete(
    '/returns/:returnId',
    described('Cancel a return', { roles: MEMBERS, ...SHIPMENT }),
    async ({ member, params }, response) => {
      await bringUpToDate(context, member.id);
      response.json(await shown(member, await withdrawReturn(context, member, params.returnId)));
    },
  );

  api.post(
    '/purchases',
    described('Buy a piece that is at home', {
      ...ORDER,
      body: purchaseSchema,
      reply: { purchase },
    }),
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
    described('Read a purchase and its receipt', { reply: { purchase } }),
    async ({ member, params }, response) => {
      response.json({ purchase: await readPurchase(context, member.id, params.purchaseId) });
    },
  );
}
