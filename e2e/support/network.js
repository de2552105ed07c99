/** What stands between the app and its server, and can be broken. */
export async function interposeNetwork(context) {
  const conditions = { isDown: false, isSocketDown: false, losesReplyTo: null };
  const sockets = new Set();
  const brokenUrls = new Set();

  function breakRequest(route, reason) {
    brokenUrls.add(route.request().url());
    return route.abort(reason);
  }

  await context.route('**/api/**', async (route) => {
    if (conditions.isDown) return breakRequest(route, 'internetdisconnected');
    if (!conditions.losesReplyTo?.(route.request())) return route.fallback();
    await route.fetch();
    return breakRequest(route, 'connectionreset');
  });
  await context.routeWebSocket('**/live', (socket) => {
    if (conditions.isDown || conditions.isSocketDown) return socket.close();
    socket.connectToServer();
    sockets.add(socket);
  });

  async function set(changes) {
    Object.assign(conditions, changes);
    if (!conditions.isDown && !conditions.isSocketDown) return;
    // Only the page's end: Playwright passes on what the page has sent, and then closes the other.
    // Closing that one first would have Chromium log an error for a message still on its way.
    await Promise.all([...sockets].map((socket) => socket.close()));
    sockets.clear();
  }

  return { set, hasBroken: (url) => brokenUrls.has(url) };
}
