import { randomId } from '../device/randomId';
import { storage } from '../device/storage';

const STORAGE_KEY = 'push';

/**
 * The local version of push: it shows what it is handed while the app is open, and cannot wake a
 * closed app. A real provider would replace this file, keeping the first four methods.
 */
function createLocalPushService() {
  const handlers = new Set();
  let isPermissionDenied = false;

  /** 'undecided' until the user is asked; then 'on', 'off', or 'denied' by the system. */
  async function getStatus() {
    if (isPermissionDenied) return 'denied';
    const device = await storage.read(STORAGE_KEY);
    if (!device) return 'undecided';
    return device.isEnabled ? 'on' : 'off';
  }

  return {
    getStatus,

    async setEnabled(isEnabled) {
      const token = (await storage.read(STORAGE_KEY))?.token ?? `local-${randomId()}`;
      await storage.write(STORAGE_KEY, { token, isEnabled });
    },

    /** This device's token for the server, or null if it may not be sent pushes. */
    async register() {
      return (await getStatus()) === 'on' ? (await storage.read(STORAGE_KEY)).token : null;
    },

    /** Returns a function that stops the handler. */
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    /** Delivers a notification, whether scripted or from the server. */
    async emit(notification) {
      if ((await getStatus()) === 'on') handlers.forEach((handler) => handler(notification));
    },

    playDeniedPermission(isDenied = true) {
      isPermissionDenied = isDenied;
    },
  };
}

export const PushService = createLocalPushService();
