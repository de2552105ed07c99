import { z } from 'zod';
import { described } from '../middleware/described.js';
import { idOf, pageQuery, serialNumber } from '../middleware/input.js';
import { listUpdates, markAllRead, markRead } from '../services/notifications/updates.js';

const readAllSchema = z.object({ upToId: serialNumber.optional() });

export function notificationRoutes(api, context) {
  api.get(
    '/notifications',
    described('List her updates, newest first', { query: pageQuery }),
    async (request, response) => {
      response.json(await listUpdates(context, request.member.id, request.input));
    },
  );

  api.post(
    '/notifications/read',
    described('Mark her updates as read', { body: readAllSchema }),
    async (request, response) => {
      response.json(await markAllRead(context, request.member.id, request.input.upToId));
    },
  );

  api.post(
    '/notifications/:notificationId/read',
    described('Mark one update as read'),
    async (request, response) => {
      const notificationId = idOf(request, 'notificationId', 'update', serialNumber);
      response.json(await markRead(context, request.member.id, notificationId));
    },
  );
}
