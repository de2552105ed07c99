import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApp } from './app.js';
import { StartupProblem } from './config/startupProblem.js';
import { prepareToDrain } from './drain.js';
import { startJobs } from './jobs.js';
import { openLive } from './live/index.js';
import { createHttpServer } from './tuning.js';

// Longer than a proxy usually keeps an idle connection, so that it never reuses one being closed.
const KEEP_ALIVE_MS = 65_000;
// A job that is cut off loses nothing: its work is in the database, for any process to finish.
const JOBS_END_WITHIN_MS = 5000;

async function listen(server, { host, port }) {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const cause = error.code === 'EADDRINUSE' ? 'the port is in use' : error.message;
    throw new StartupProblem(`Could not listen on ${host}:${port}: ${cause}. Check HOST and PORT.`);
  }
}

/**
 * Serves the API, /live and the web build, and runs the background jobs.
 * @param extraRoutes given the running context, returns a router to mount under /api
 */
export async function startServer(opened, extraRoutes) {
  const baseContext = { ...opened, db: opened.db.withBriefTransactions() };
  await baseContext.catalog.refresh();
  const jobs = startJobs(baseContext);
  const context = { ...baseContext, jobs };
  const app = createApp(context, extraRoutes?.(context));
  const server = createHttpServer(app, { keepAliveTimeout: KEEP_ALIVE_MS });
  const drain = prepareToDrain(server, context.log);
  const live = await openLive(context, server);
  await listen(server, context.settings);

  async function stop() {
    live.close();
    const jobsEnded = Promise.race([jobs.stop(), sleep(JOBS_END_WITHIN_MS, null, { ref: false })]);
    await Promise.all([drain(), jobsEnded]);
    await context.db.close();
  }

  const { host } = context.settings;
  const hostname = host.includes(':') ? `[${host}]` : host;
  return { url: `http://${hostname}:${server.address().port}`, context, stop };
}

export function stopOnSignal(server) {
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= server.stop().then(() => process.exit(0));
    });
  }
}
