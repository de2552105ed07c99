import { DatabaseUnavailable } from '../database/unavailable.js';
import { described } from '../middleware/described.js';

/** For a load balancer: 200 if this process can serve requests, and 503 if it can't. */
export function healthRoutes(api, context) {
  const description = described('Say whether this process can serve requests', { isPublic: true });

  api.get('/health', description, async (_request, response) => {
    try {
      await context.db.rows('select 1');
    } catch (error) {
      if (!(error instanceof DatabaseUnavailable)) throw error;
      response
        .status(503)
        .json({ status: 'database_down', code: 'unavailable', message: error.message });
      return;
    }
    response.json({ status: 'ready' });
  });
}
