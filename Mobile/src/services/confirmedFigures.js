import { storage } from './device/storage';

const keyOf = (memberId) => `confirmedFigures:${memberId}`;

/** The unusual measurements that a member has said are right, in cm by field. */
export const confirmedFigures = {
  read: async (memberId) => (await storage.read(keyOf(memberId))) ?? {},
  write: (memberId, figures) => storage.write(keyOf(memberId), figures),
  forget: (memberId) => storage.remove(keyOf(memberId)),
};
