import { pipeline } from 'node:stream/promises';
import { oneOf } from '@clothing-rental/rules/schemas/fields';
import {
  checkInSchema,
  keptPieceSchema,
  shipmentStepSchema,
} from '@clothing-rental/rules/schemas/shipping';
import { WORK_QUEUES } from '@clothing-rental/rules/shipmentSteps';
import { bodyOf, idOf, queryOf, searchPageQuery } from '../../middleware/input.js';
import { cleanReturn, receiveReturn, settleKeptPiece } from '../../services/shipping/checkIn.js';
import { moveShipment } from '../../services/shipping/delivery.js';
import { packingSlip } from '../../services/shipping/packingSlip.js';
import { readShipment } from '../../services/shipping/records.js';
import { countWork, listQueue } from '../../services/shipping/workQueues.js';
import { shipmentIdOf } from '../shipments.js';

const queueQuery = searchPageQuery.extend({ queue: oneOf('queue', WORK_QUEUES).default('all') });

const returnIdOf = (request) => idOf(request, 'returnId', 'return');

export function staffShipmentRoutes(staff, context) {
  const shipmentOf = (request) => readShipment(context, request.member, shipmentIdOf(request));

  staff.get('/counts', async (_request, response) => {
    response.json({ counts: await countWork(context) });
  });

  staff.get('/shipments', async (request, response) => {
    response.json(await listQueue(context, request.member, queryOf(request, queueQuery)));
  });

  staff.patch('/shipments/:shipmentId', async (request, response) => {
    const step = bodyOf(request, shipmentStepSchema);
    await moveShipment(context, request.member, shipmentIdOf(request), step);
    response.json({ shipment: await shipmentOf(request) });
  });

  staff.patch('/shipments/:shipmentId/items/:itemId', async (request, response) => {
    await settleKeptPiece(context, request.member, {
      shipmentId: shipmentIdOf(request),
      itemId: idOf(request, 'itemId', 'piece'),
      ...bodyOf(request, keptPieceSchema),
    });
    response.json({ shipment: await shipmentOf(request) });
  });

  staff.get('/shipments/:shipmentId/packing-slip', async (request, response) => {
    const shipment = await shipmentOf(request);
    await pipeline(packingSlip(shipment), response.attachment(`packing-slip-${shipment.seq}.pdf`));
  });

  staff.post('/returns/:returnId/receive', async (request, response) => {
    const { items } = bodyOf(request, checkInSchema);
    const received = await receiveReturn(context, request.member, returnIdOf(request), items);
    response.json({ return: received });
  });

  staff.post('/returns/:returnId/clean', async (request, response) => {
    response.json({ return: await cleanReturn(context, request.member, returnIdOf(request)) });
  });
}
