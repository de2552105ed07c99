import { z } from 'zod';
import { bodyOf, idOf, pageQuery, queryOf, serialNumber } from '../middleware/input.js';
import { listUpdates, markAllRead, markRead } from '../services/notifications/updates.js';

const readAllSchema = z.object({ upToId: serialNumber.optional() });

export function notificationRoutes(api, context) {
  api.get('/notifications', async (request, response) => {
    response.json(await listUpdates(context, request.member.id, queryOf(request, pageQuery)));
  });

  api.post('/notifications/read', async (request, response) => {
    const { upToId } = bodyOf(request, readAllSchema);
    response.json(await markAllRead(context, request.member.id, upToId));
  });

  api.post('/notifications/:notificationId/read', async (request, response) => {
    const notificationId = idOf(request, 'notificationId', 'update', serialNumber);
    response.json(await markRead(context, request.member.id, notificationId));
  });
}
