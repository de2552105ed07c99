import { startStandIn } from '../Server/standIn/standIn.js';
import { createDatabase } from './postgres.js';
import { migratedTemplate } from './template.js';
import { openWorld } from './world.js';

const CLUSTER_URL = process.env.TEST_DATABASE_URL;

/** Options for a test of what only shows with several connections or processes. */
export const onPostgres = { skip: !CLUSTER_URL && 'needs PostgreSQL' };

/**
 * Starts the stand-in in this process, on PostgreSQL if the run provides one, with the helpers of
 * `openWorld`. Pass another world's `databaseUrl` for a second server on the same data.
 */
export async function startWorld({ databaseUrl: sharedUrl, ...overrides } = {}) {
  const databaseUrl = sharedUrl ?? (CLUSTER_URL && (await createDatabase(CLUSTER_URL)));
  const embeddedTemplate = databaseUrl ? undefined : await migratedTemplate();
  const server = await startStandIn(
    { PORT: '0', STAND_IN_DATABASE_URL: databaseUrl },
    { embeddedTemplate, ...overrides },
  );
  return { ...server, ...(await openWorld(server.url)), databaseUrl };
}
