const { once } = require('node:events');

module.exports = async function stopServers() {
  const running = globalThis.standIns.filter(({ server }) => server.kill());
  await Promise.all(running.map(({ server }) => once(server, 'exit')));
};
