import { moderationSchema } from '@clothing-rental/rules/schemas/feed';
import { described } from '../../middleware/described.js';
import { pageQuery } from '../../middleware/input.js';
import { listReported, moderateLook } from '../../services/feed/moderation.js';
import { lookIdOf } from '../ids.js';

export function moderationRoutes(api, context) {
  api.get(
    '/staff/looks',
    described('List the Looks that reports have hidden', { query: pageQuery }),
    async ({ input }, response) => {
      response.json(await listReported(context, input));
    },
  );

  api.patch(
    '/staff/looks/:lookId',
    described('Restore or remove a Look', { body: moderationSchema }),
    async (request, response) => {
      await moderateLook(context, lookIdOf(request), request.input.status);
      response.json({});
    },
  );
}
