const BROKEN_REQUEST =
  /^Failed to load resource: net::ERR_(INTERNET_DISCONNECTED|CONNECTION_RESET)$/;
const REFUSED_REQUEST = /^Failed to load resource: the server responded with a status of (\d{3}) /;

/**
 * Collects a page's uncaught errors and console errors. Chromium logs a line of its own for every
 * request that fails, however well the app handles it. Only two kinds of those are let through:
 * for a request that the test broke, and for a refusal that the test has said it expects.
 */
export function watchForFaults(page, network) {
  const faults = [];
  const expectedRefusals = [];

  function isIntended(text, url) {
    if (BROKEN_REQUEST.test(text)) return network.hasBroken(url);
    const status = Number(REFUSED_REQUEST.exec(text)?.[1]);
    return expectedRefusals.some(
      (refusal) => refusal.status === status && new URL(url).pathname.startsWith(refusal.path),
    );
  }

  page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const { url } = message.location();
    if (message.type() !== 'error' || isIntended(message.text(), url)) return;
    faults.push(`${message.text()} (${url})`);
  });

  /** @param path the start of the API's path, such as `/purchases` */
  const expectRefusal = (status, path) => expectedRefusals.push({ status, path: `/api${path}` });

  return { faults, expectRefusal };
}
