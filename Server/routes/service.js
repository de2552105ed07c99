import { z } from 'zod';
import { DatabaseUnavailable } from '../database/unavailable.js';
import { described } from '../middleware/described.js';
import { isMailSetUp } from '../services/mail.js';
import * as records from './records.js';

const link = records.text.nullable();
const SERVICE = {
  service: z.object({
    name: records.text,
    supportEmail: link,
    privacyUrl: link,
    termsUrl: link,
    sendsMail: records.flag,
  }),
};

export function serviceRoutes(api, context) {
  api.get(
    '/health',
    described('Say whether this process can serve requests, for a load balancer', {
      isPublic: true,
      reply: { status: z.literal('ready') },
    }),
    async (_request, response) => {
      try {
        await context.db.rows('select 1');
        response.json({ status: 'ready' });
      } catch (error) {
        if (!(error instanceof DatabaseUnavailable)) throw error;
        const { message } = error;
        response.status(503).json({ status: 'database_down', code: 'unavailable', message });
      }
    },
  );

  api.get(
    '/service',
    described('Read the service’s name and policies', { isPublic: true, reply: SERVICE }),
    (_request, response) => {
      response.json({ service: { ...context.settings.service, sendsMail: isMailSetUp(context) } });
    },
  );
}
