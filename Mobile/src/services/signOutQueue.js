import { accountApi } from './api/account';
import { keychain } from './device/keychain';

const KEY = 'signedOutTokens';
const RETRY_MS = 3000;

const readTokens = async () => JSON.parse(await keychain.read(KEY)) ?? [];

function writeTokens(tokens) {
  return tokens.length > 0 ? keychain.write(KEY, JSON.stringify(tokens)) : keychain.remove(KEY);
}

/** Resolves to whether the session is over, as it already is after a reply was lost. */
function endOnServer(token) {
  return accountApi.signOut(token).then(
    () => true,
    (error) => error.code === 'signed_out',
  );
}

/**
 * The sessions that have signed out on this device, until the server has ended them and their push
 * tokens. Their tokens are used for nothing else.
 */
export class SignOutQueue {
  #isRunning = false;
  #retryTimer = null;
  #sending = new Set();
  #lastChange = Promise.resolve();

  start() {
    this.#isRunning = true;
    this.#sendAll();
  }

  stop() {
    this.#isRunning = false;
    clearTimeout(this.#retryTimer);
  }

  /** Resolves once the token is stored, without waiting for the server. */
  async add(token) {
    try {
      await this.#change((tokens) => [...tokens, token]);
    } finally {
      this.#send(token);
    }
  }

  async #sendAll() {
    for (const token of await readTokens()) this.#send(token);
  }

  async #send(token) {
    if (!this.#isRunning || this.#sending.has(token)) return;
    this.#sending.add(token);
    try {
      if (await endOnServer(token)) {
        await this.#change((tokens) => tokens.filter((other) => other !== token));
      } else if (this.#isRunning) {
        clearTimeout(this.#retryTimer);
        this.#retryTimer = setTimeout(() => this.#sendAll(), RETRY_MS);
      }
    } finally {
      this.#sending.delete(token);
    }
  }

  // One at a time, or a removal could overwrite an addition.
  #change(changed) {
    const apply = async () => writeTokens(changed(await readTokens()));
    this.#lastChange = this.#lastChange.then(apply, apply);
    return this.#lastChange;
  }
}
