import { createStore } from 'zustand';
import { isOutcomeUnknown } from './api/client';
import { closetApi } from './api/closet';
import { randomId } from './device/randomId';
import { storage } from './device/storage';

// Stored with the queue, so that a later format can tell it from its own.
const FORMAT_VERSION = 1;
const RETRY_MS = 3000;
const FAULTS_BEFORE_TELLING = 3;

function isWorthRetrying(error) {
  return isOutcomeUnknown(error) || error.status === 401 || error.status === 429;
}

const storageKeyOf = (memberId) => `edits:${memberId}`;

export function forgetEdits(memberId) {
  return storage.remove(storageKeyOf(memberId));
}

/**
 * One account's closet edits and hearts that the server has not confirmed. They are stored on the
 * device, and sent one at a time, in order, each with a key that makes a repeat harmless.
 */
export class EditQueue {
  /** Holds the pending `edits`, for screens to follow. */
  store = createStore(() => ({ edits: [] }));

  #storageKey;
  #handlers = null;
  #loaded = null;
  #isSending = false;
  #retryTimer = null;
  #serverFaults = 0;

  constructor(memberId) {
    this.#storageKey = storageKeyOf(memberId);
  }

  pending() {
    return this.store.getState().edits;
  }

  /** @param handlers `onAccepted(edit)`, `onRefused(edit, error)`, `onStuck()` and `onEmptied()` */
  start(handlers) {
    this.#handlers = handlers;
    this.#loaded ??= storage.read(this.#storageKey).then((stored) => {
      this.#setPending([...(stored?.edits ?? []), ...this.pending()]);
    });
    this.send();
  }

  stop() {
    this.#handlers = null;
    clearTimeout(this.#retryTimer);
  }

  async add(edit) {
    this.#setPending([...this.pending(), { ...edit, key: randomId() }]);
    await this.#save().finally(() => this.send());
  }

  async send() {
    await this.#loaded;
    if (this.#isSending || this.pending().length === 0) return;
    clearTimeout(this.#retryTimer);
    this.#isSending = true;
    try {
      while (this.#handlers && this.pending().length > 0) await this.#sendFirst();
      this.#serverFaults = 0;
      this.#handlers?.onEmptied();
    } catch (error) {
      this.#serverFaults = error.status >= 500 ? this.#serverFaults + 1 : 0;
      if (this.#serverFaults === FAULTS_BEFORE_TELLING) this.#handlers?.onStuck();
      if (this.#handlers) this.#retryTimer = setTimeout(() => this.send(), RETRY_MS);
    } finally {
      this.#isSending = false;
    }
  }

  async #sendFirst() {
    const [edit] = this.pending();
    try {
      await closetApi.sendEdit(edit);
      await this.#handlers?.onAccepted(edit);
    } catch (error) {
      if (isWorthRetrying(error)) throw error;
      this.#handlers?.onRefused(edit, error);
    }
    // Once stopped, the stored queue may be a later sign-in's, which will send this again.
    if (!this.#handlers) return;
    this.#setPending(this.pending().slice(1));
    await this.#save();
  }

  #setPending(edits) {
    this.store.setState({ edits });
  }

  async #save() {
    await this.#loaded;
    await storage.write(this.#storageKey, { version: FORMAT_VERSION, edits: this.pending() });
  }
}
