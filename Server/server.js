import { once } from 'node:events';
import http from 'node:http';
import { createApp } from './app.js';
import { StartupProblem } from './config/startupProblem.js';
import { startJobs } from './jobs.js';
import { openLive } from './live/index.js';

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
export async function startServer(baseContext, extraRoutes) {
  await baseContext.catalog.refresh();
  const jobs = startJobs(baseContext);
  const context = { ...baseContext, jobs };
  const server = http.createServer(createApp(context, extraRoutes?.(context)));
  const live = await openLive(context, server);
  await listen(server, context.settings);

  async function stop() {
    live.close();
    await new Promise((resolve) => server.close(resolve));
    await jobs.stop();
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
