import { probeServer } from './connection';
import { SERVER_URL } from './device/serverAddress';

/** How often a screen asks for news while the socket is down. */
export const POLL_MS = 3000;

const HEARTBEAT_MS = 15_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
const SIGNED_OUT = 4401;

/** The socket at /live. It signs in, keeps its topics across reconnects, and notices silence. */
export class LiveSocket {
  #token;
  #onSignedOut;
  #socket = null;
  #isReady = false;
  #wanted = new Map();
  #confirmed = new Set();
  #listeners = new Set();
  #failures = 0;
  #retryTimer = null;
  #heartbeat = null;

  constructor(token, onSignedOut) {
    this.#token = token;
    this.#onSignedOut = onSignedOut;
  }

  /** Hears every server message, and `{ type: 'closed' }`. Returns a function that stops. */
  listen = (listener) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  isHearing(topic) {
    return this.#confirmed.has(topic);
  }

  subscribe(topic) {
    const count = (change) => this.#wanted.set(topic, (this.#wanted.get(topic) ?? 0) + change);
    count(+1);
    if (this.#isReady) this.#send({ type: 'subscribe', topic });
    return () => {
      count(-1);
      if (this.#wanted.get(topic) > 0) return;
      this.#wanted.delete(topic);
      if (this.#isReady) this.#send({ type: 'unsubscribe', topic });
    };
  }

  open() {
    if (this.#socket) return;
    clearTimeout(this.#retryTimer);
    const socket = new WebSocket(`${SERVER_URL.replace(/^http/, 'ws')}/live`);
    let hasSpoken = false;
    this.#socket = socket;
    socket.onopen = () => this.#send({ type: 'auth', token: this.#token });
    socket.onmessage = ({ data }) => {
      hasSpoken = true;
      this.#receive(JSON.parse(data));
    };
    socket.onerror = () => {};
    socket.onclose = ({ code }) => this.#dropped(code);
    this.#heartbeat = setInterval(() => {
      if (!hasSpoken) return this.#dropped();
      hasSpoken = false;
      this.#send({ type: 'ping' });
    }, HEARTBEAT_MS);
  }

  close() {
    clearTimeout(this.#retryTimer);
    clearInterval(this.#heartbeat);
    if (this.#socket) {
      Object.assign(this.#socket, { onopen: null, onmessage: null, onclose: null });
      this.#socket.close();
    }
    this.#socket = null;
    this.#isReady = false;
    this.#confirmed.clear();
  }

  // A socket is closing for a while before it says so. The next one sends every topic again.
  #send(message) {
    if (this.#socket.readyState === WebSocket.OPEN) this.#socket.send(JSON.stringify(message));
  }

  #receive(message) {
    if (message.type === 'ready') {
      this.#isReady = true;
      this.#failures = 0;
      for (const topic of this.#wanted.keys()) this.#send({ type: 'subscribe', topic });
    }
    if (message.type === 'subscribed') this.#confirmed.add(message.topic);
    if (message.type === 'unsubscribed') this.#confirmed.delete(message.topic);
    this.#listeners.forEach((listener) => listener(message));
  }

  #dropped(code) {
    this.close();
    this.#listeners.forEach((listener) => listener({ type: 'closed' }));
    if (code === SIGNED_OUT) this.#onSignedOut();
    else probeServer();
    const backoff = Math.min(FIRST_RETRY_MS * 2 ** this.#failures, LONGEST_RETRY_MS);
    this.#failures += 1;
    // The jitter keeps every phone from returning at once after a server restart.
    this.#retryTimer = setTimeout(() => this.open(), backoff * (0.5 + Math.random() / 2));
  }
}
