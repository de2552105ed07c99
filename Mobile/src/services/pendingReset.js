import { RESET_CODE_MINUTES } from '@clothing-rental/rules/schemas/account';
import { storage } from './device/storage';

const KEY = 'pendingReset';

/**
 * The address that a reset code was asked for. A phone may end the app while the user reads her
 * mail.
 */
export const pendingReset = {
  remember: (email) =>
    storage.write(KEY, { email, expiresAt: Date.now() + RESET_CODE_MINUTES * 60_000 }),

  forget: () => storage.remove(KEY),

  async read() {
    const pending = await storage.read(KEY);
    if (pending?.expiresAt > Date.now()) return pending.email;
    await pendingReset.forget();
    return null;
  },
};
