import { pipeline } from 'node:stream/promises';
import { oneOf } from '@clothing-rental/rules/schemas/fields';
import {
  checkInSchema,
  keptPieceSchema,
  shipmentStepSchema,
} from '@clothing-rental/rules/schemas/shipping';
import { WORK_QUEUES } from '@clothing-rental/rules/shipmentSteps';
import { z } from 'zod';
import { described } from '../../middleware/described.js';
import { searchPageQuery } from '../../middleware/input.js';
import { OPS } from '../../services/accounts/roles.js';
import { cleanReturn, receiveReturn, settleKeptPiece } from '../../services/shipping/checkIn.js';
import { moveShipment } from '../../services/shipping/delivery.js';
import { packingSlip } from '../../services/shipping/packingSlip.js';
import { readShipment } from '../../services/shipping/records.js';
import { countWork, listQueue } from '../../services/shipping/workQueues.js';
import * as records from '../records.js';

const queueQuery = searchPageQuery.extend({ queue: oneOf('queue', WORK_QUEUES).default('all') });

const COUNTS = { counts: z.record(records.text, records.count) };
const SHIPMENT = { roles: OPS, reply: { shipment: records.shipment } };
const RETURN = { roles: OPS, reply: { return: records.sentBack } };

export function staffShipmentRoutes(api, context) {
  api.get(
    '/staff/counts',
    described('Count the work in each queue', { roles: OPS, reply: COUNTS }),
    async (_request, response) => response.json({ counts: await countWork(context) }),
  );

  api.get(
    '/staff/shipments',
    described('List a work queue', { roles: OPS, query: queueQuery, reply: records.SHIPMENTS }),
    async ({ member, input }, response) => response.json(await listQueue(context, member, input)),
  );

  api.patch(
    '/staff/shipments/:shipmentId',
    described('Take a step, or correct a tracking code', { ...SHIPMENT, body: shipmentStepSchema }),
    async ({ member, params, input }, response) => {
      await moveShipment(context, member, params.shipmentId, input);
      response.json({ shipment: await readShipment(context, member, params.shipmentId) });
    },
  );

  api.patch(
    '/staff/shipments/:shipmentId/items/:itemId',
    described('Settle a piece missing from a return', { ...SHIPMENT, body: keptPieceSchema }),
    async ({ member, params, input }, response) => {
      await settleKeptPiece(context, member, { ...params, ...input });
      response.json({ shipment: await readShipment(context, member, params.shipmentId) });
    },
  );

  api.get(
    '/staff/shipments/:shipmentId/packing-slip',
    described('Print a packing slip', { roles: OPS, replyType: 'application/pdf' }),
    async ({ member, params }, response) => {
      const shipment = await readShipment(context, member, params.shipmentId);
      response.attachment(`packing-slip-${shipment.seq}.pdf`);
      await pipeline(packingSlip(shipment, context.settings.service.name), response);
    },
  );

  api.post(
    '/staff/returns/:returnId/receive',
    described('Check a return in', { ...RETURN, body: checkInSchema }),
    async ({ member, params, input }, response) => {
      response.json({ return: await receiveReturn(context, member, params.returnId, input.items) });
    },
  );

  api.post(
    '/staff/returns/:returnId/clean',
    described('Put a cleaned return back on the shelf', RETURN),
    async ({ member, params }, response) => {
      response.json({ return: await cleanReturn(context, member, params.returnId) });
    },
  );
}
