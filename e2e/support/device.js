import { PASSWORD } from '../../testing/world.js';
import { watchForFaults } from './faults.js';
import { interposeNetwork } from './network.js';

const PATIENCE_MS = 30_000;

// Runs in the page before every load, and must not undo a later sign-out.
function storeSessionOnce({ token, member }) {
  if (location.protocol !== 'http:' || sessionStorage.getItem('wasSignedIn')) return;
  sessionStorage.setItem('wasSignedIn', 'yes');
  localStorage.setItem('sessionToken', token);
  localStorage.setItem('member', JSON.stringify(member));
}

/**
 * A phone-sized browser on the app at `url`, with the words that a test needs to use it.
 * @param options Playwright's, and the `path` to open and a `session` to start signed in with
 */
export async function openDevice(browser, url, { path = '/', session, ...options } = {}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    // The worker stores the whole app, which only a test that restarts offline needs.
    serviceWorkers: 'block',
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  if (session) await context.addInitScript(storeSessionOnce, session);
  const network = await interposeNetwork(context);
  const page = await context.newPage();
  const { faults, expectRefusal } = watchForFaults(page, network);
  const visit = (address) => page.goto(url + address);

  // Screens beneath the present one are hidden from assistive technology, and so from these.
  const control = (role, name) => page.getByRole(role, { name, exact: true });
  const shown = page.locator(':not([aria-hidden="true"] *):visible');
  const text = (wanted) => page.getByText(wanted).and(shown);
  const field = (label) => control('textbox', label);
  const tap = (name, role = 'button') => control(role, name).last().click();

  async function signIn({ email }, password = PASSWORD) {
    await tap('I’m a member', 'radio');
    await field('Email').fill(email);
    await field('Password').fill(password);
    await tap('Sign in');
    await control('button', 'Sign in').waitFor({ state: 'detached' });
  }

  async function choosePhotos(jpegs) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('Library')]);
    await chooser.setFiles(
      jpegs.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
    );
    await control('button', /^Remove photo( 1)?$/).waitFor();
  }

  /** The app writes to the device a moment after a change. */
  function waitUntilStored(words) {
    return page.waitForFunction((wanted) => JSON.stringify(localStorage).includes(wanted), words);
  }

  return {
    page,
    faults,
    expectRefusal,
    setNetwork: network.set,
    control,
    text,
    field,
    tap,
    signIn,
    choosePhotos,
    waitUntilStored,
    visit,
    restart: () => visit(path),
    // A tab's name begins with its badge, if it has one.
    tab: (name) => tap(new RegExp(`${name}$`), 'tab'),
    open: (name) => page.getByRole('link', { name }).first().click(),
    confirm: (name) => control('dialog').getByRole('button', { name, exact: true }).click(),
    see: (wanted) => text(wanted).first().waitFor(),
    seeTitle: (title) => control('heading', title).first().waitFor(),
    seeAlert: (wanted) => control('alert').filter({ hasText: wanted }).first().waitFor(),
    seeGone: (wanted) => text(wanted).first().waitFor({ state: 'detached' }),
    address: () => new URL(page.url()).pathname,
    close: () => context.close(),
  };
}
