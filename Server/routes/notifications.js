import { z } from 'zod';
import { described } from '../middleware/described.js';
import { pageQuery, serialNumber } from '../middleware/input.js';
import { listUpdates, markAllRead, markRead } from '../services/notifications/updates.js';
import * as records from './records.js';

const readAllSchema = z.object({ upToId: serialNumber.optional() });

const UNREAD = { unread: records.count };
const UPDATES = { ...records.pageOf('notifications', records.notification), ...UNREAD };

export function notificationRoutes(api, context) {
  api.get(
    '/notifications',
    described('List the updates, newest first', { query: pageQuery, reply: UPDATES }),
    async ({ member, input }, response) => {
      response.json(await listUpdates(context, member.id, input));
    },
  );

  api.post(
    '/notifications/read',
    described('Mark the updates as read', { body: readAllSchema, reply: UNREAD }),
    async ({ member, input }, response) => {
      response.json(await markAllRead(context, member.id, input.upToId));
    },
  );

  api.post(
    '/notifications/:notificationId/read',
    described('Mark one update as read', { reply: UNREAD }),
    async ({ member, params }, response) => {
      response.json(await markRead(context, member.id, params.notificationId));
    },
  );
}
