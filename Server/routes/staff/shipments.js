import { pipeline } from 'node:stream/promises';
import { oneOf } from '@clothing-rental/rules/schemas/fields';
import {
  checkInSchema,
  keptPieceSchema,
  shipmentStepSchema,
} from '@clothing-rental/rules/schemas/shipping';
import { WORK_QUEUES } from '@clothing-rental/rules/shipmentSteps';
import { described } from '../../middleware/described.js';
import { searchPageQuery } from '../../middleware/input.js';
import { cleanReturn, receiveReturn, settleKeptPiece } from '../../services/shipping/checkIn.js';
import { moveShipment } from '../../services/shipping/delivery.js';
import { packingSlip } from '../../services/shipping/packingSlip.js';
import { readShipment } from '../../services/shipping/records.js';
import { countWork, listQueue } from '../../services/shipping/workQueues.js';
import { itemIdOf, returnIdOf, shipmentIdOf } from '../ids.js';

const queueQuery = searchPageQuery.extend({ queue: oneOf('queue', WORK_QUEUES).default('all') });

export function staffShipmentRoutes(api, context) {
  const shipmentOf = (request) => readShipment(context, request.member, shipmentIdOf(request));

  api.get(
    '/staff/counts',
    described('Count the work in each queue'),
    async (_request, response) => {
      response.json({ counts: await countWork(context) });
    },
  );

  api.get(
    '/staff/shipments',
    described('List a work queue', { query: queueQuery }),
    async (request, response) => {
      response.json(await listQueue(context, request.member, request.input));
    },
  );

  api.patch(
    '/staff/shipments/:shipmentId',
    described('Move a shipment one step, or correct its tracking code', {
      body: shipmentStepSchema,
    }),
    async (request, response) => {
      await moveShipment(context, request.member, shipmentIdOf(request), request.input);
      response.json({ shipment: await shipmentOf(request) });
    },
  );

  api.patch(
    '/staff/shipments/:shipmentId/items/:itemId',
    described('Settle a piece that was missing from a return', { body: keptPieceSchema }),
    async (request, response) => {
      await settleKeptPiece(context, request.member, {
        shipmentId: shipmentIdOf(request),
        itemId: itemIdOf(request),
        ...request.input,
      });
      response.json({ shipment: await shipmentOf(request) });
    },
  );

  api.get(
    '/staff/shipments/:shipmentId/packing-slip',
    described('Print a packing slip'),
    async (request, response) => {
      const shipment = await shipmentOf(request);
      await pipeline(
        packingSlip(shipment, context.settings.service.name),
        response.attachment(`packing-slip-${shipment.seq}.pdf`),
      );
    },
  );

  api.post(
    '/staff/returns/:returnId/receive',
    described('Check a return in', { body: checkInSchema }),
    async (request, response) => {
      const { items } = request.input;
      const received = await receiveReturn(context, request.member, returnIdOf(request), items);
      response.json({ return: received });
    },
  );

  api.post(
    '/staff/returns/:returnId/clean',
    described('Put a cleaned return back on the shelf'),
    async (request, response) => {
      response.json({ return: await cleanReturn(context, request.member, returnIdOf(request)) });
    },
  );
}
