import { createHash } from 'node:crypto';
import bcrypt from 'bcrypt';
import { queueHash } from '../threadPool.js';

// bcrypt ignores bytes after the 72nd, so it is given a digest of the whole password.
function digest(password) {
  return createHash('sha256').update(password.normalize('NFKC')).digest('base64');
}

export function hashPassword({ settings }, password) {
  return queueHash(() => bcrypt.hash(digest(password), settings.passwordCost));
}

export function passwordMatches(password, passwordHash) {
  return queueHash(() => bcrypt.compare(digest(password), passwordHash));
}
