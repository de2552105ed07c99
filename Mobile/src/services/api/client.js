import { Refusal } from '@clothing-rental/rules/refusal';
import { onlineManager } from '@tanstack/react-query';
import { create, isCancel } from 'axios';
import { randomId } from '../device/randomId';
import { SERVER_URL } from '../device/serverAddress';

export const OFFLINE_MESSAGE = "You're offline — try again when connected.";

const TIMEOUT_MS = 10_000;
const QUICK_FAILURE_MS = 3000;
const BUSY_RETRIES = 4;
const SAME_ATTEMPT_MS = 60 * 60 * 1000;

export const http = create({ baseURL: `${SERVER_URL}/api`, timeout: TIMEOUT_MS });

let signedIn = null;
let unanswered = null;

/** @param session `{ token, onEnded }`, or null when signed out */
export function setSession(session) {
  signedIn = session;
  unanswered = null;
}

export function authHeaders(token = signedIn?.token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Whether the server may or may not have acted, so that the request should be sent again. */
export function isOutcomeUnknown(error) {
  return error.code === 'offline' || error.status >= 500;
}

function toRefusal(error) {
  if (isCancel(error)) return error;
  const { response, config } = error;
  onlineManager.setOnline(Boolean(response));
  if (!response) return new Refusal('offline', OFFLINE_MESSAGE, { status: 0 });
  // A late 401 for an earlier account must not sign out the present one.
  if (response.status === 401 && config.headers.Authorization === authHeaders().Authorization) {
    signedIn?.onEnded();
  }
  const {
    code = 'server_error',
    message = 'Something went wrong. Please try again.',
    ...details
  } = response.data?.code ? response.data : {};
  return new Refusal(code, message, { ...details, status: response.status });
}

/** A busy server has done nothing, and says when to ask again. */
function retryIfBusy({ response, config }) {
  const busyReplies = (config?.busyReplies ?? 0) + 1;
  if (response?.data?.code !== 'busy' || busyReplies > BUSY_RETRIES) return null;
  const waitMs = Number(response.headers['retry-after'] ?? 1) * 1000;
  const waited = new Promise((resolve) => setTimeout(resolve, waitMs));
  return waited.then(() => http.request({ ...config, busyReplies }));
}

http.interceptors.request.use(
  (config) => {
    // A request that names its own session keeps it.
    if (!config.headers.has('Authorization')) config.headers.set(authHeaders());
    return config;
  },
  null,
  { synchronous: true },
);

http.interceptors.response.use(
  (response) => {
    onlineManager.setOnline(true);
    return response.data;
  },
  (error) => retryIfBusy(error) ?? Promise.reject(toRefusal(error)),
);

export function sendWithKey(key, method, url, data) {
  return http.request({ method, url, data, headers: { 'Idempotency-Key': key } });
}

/**
 * Sends a request that must not take effect twice. Until it is answered, trying it again uses
 * the same key, so a lost reply never means a second box or charge.
 */
export async function sendOnce(method, url, data) {
  const request = JSON.stringify([method, url, data]);
  if (unanswered?.request !== request || Date.now() - unanswered.sentAt > SAME_ATTEMPT_MS) {
    unanswered = { request, key: randomId(), sentAt: Date.now() };
  }
  const { key } = unanswered;
  const startedAt = Date.now();
  const send = () => sendWithKey(key, method, url, data);
  try {
    const reply = await send().catch((error) => {
      // After a long wait the user is told at once, and can try again herself.
      if (!isOutcomeUnknown(error) || Date.now() - startedAt > QUICK_FAILURE_MS) throw error;
      return send();
    });
    unanswered = null;
    return reply;
  } catch (error) {
    if (!isOutcomeUnknown(error)) unanswered = null;
    throw error;
  }
}

/** A function that fetches one page of the list at `url`. */
export function pagesOf(url, params) {
  return (cursor, signal) => http.get(url, { params: { ...params, cursor }, signal });
}
