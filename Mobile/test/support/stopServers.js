module.exports = function stopServers() {
  for (const { server } of globalThis.standIns) server.kill();
};
