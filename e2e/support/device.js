const PATIENCE_MS = 20_000;

/** What stands between the app and its server, and can be broken. */
async function interposeNetwork(context) {
  const network = { isDown: false, isSocketDown: false, losesReplyTo: null, sockets: new Set() };

  await context.route('**/api/**', async (route) => {
    if (network.isDown) return route.abort('internetdisconnected');
    if (!network.losesReplyTo?.(route.request())) return route.fallback();
    await route.fetch();
    return route.abort('connectionreset');
  });
  await context.routeWebSocket('**/live', (socket) => {
    if (network.isDown || network.isSocketDown) return socket.close();
    network.sockets.add(socket).add(socket.connectToServer());
  });

  async function set(conditions) {
    Object.assign(network, conditions);
    if (!network.isDown && !network.isSocketDown) return;
    await Promise.all([...network.sockets].map((socket) => socket.close()));
    network.sockets.clear();
  }
  return set;
}

/** A phone-sized browser on the app at `url`, with the words that a test needs to use it. */
export async function openDevice(browser, url, options) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  const setNetwork = await interposeNetwork(context);
  const page = await context.newPage();
  const crashes = [];
  page.on('pageerror', (error) => crashes.push(error));
  await page.goto(url);

  // Screens beneath the present one are hidden from assistive technology, and so from these.
  const control = (role, name) => page.getByRole(role, { name, exact: true });
  const shown = page.locator(':not([aria-hidden="true"] *):visible');
  const text = (wanted) => page.getByText(wanted).and(shown);
  const field = (label) => control('textbox', label);
  const tap = (name, role = 'button') => control(role, name).last().click();

  async function signIn({ email }, password) {
    await tap('I’m a member', 'radio');
    await field('Email').fill(email);
    await field('Password').fill(password);
    await tap('Sign in');
    await control('tab', 'Account').waitFor();
  }

  async function choosePhotos(jpegs) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('Library')]);
    await chooser.setFiles(
      jpegs.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
    );
    await control('button', 'Remove photo 1').waitFor();
  }

  return {
    page,
    choosePhotos,
    crashes,
    setNetwork,
    control,
    text,
    field,
    tap,
    signIn,
    tab: (name) => tap(name, 'tab'),
    open: (name) => page.getByRole('link', { name }).first().click(),
    see: (wanted) => text(wanted).first().waitFor(),
    seeGone: (wanted) => text(wanted).first().waitFor({ state: 'detached' }),
    restart: () => page.goto(url),
    close: () => context.close(),
  };
}
