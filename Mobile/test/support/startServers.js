const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

const STAND_IN = path.resolve(__dirname, '../../../Server/standIn/index.js');

async function startServer() {
  const server = spawn(process.execPath, [STAND_IN], {
    env: { PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [greeting] = await once(server.stdout, 'data');
  return { server, url: /http:\S+/.exec(greeting)[0] };
}

// One stand-in for each worker, so that a test can move the clock.
module.exports = async function startServers({ maxWorkers }) {
  globalThis.standIns = await Promise.all(Array.from({ length: maxWorkers }, startServer));
  process.env.STAND_IN_URLS = globalThis.standIns.map(({ url }) => url).join();
};
