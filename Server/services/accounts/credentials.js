import { createHash } from 'node:crypto';
import { DEFAULT_NOTIF_PREFS } from '@clothing-rental/rules/notifications';
import { Refusal } from '@clothing-rental/rules/refusal';
import bcrypt from 'bcrypt';
import { MEMBER_COLUMNS, searchTextOf } from './members.js';

// bcrypt ignores bytes after the 72nd, so it is given a digest of the whole password.
function digest(password) {
  return createHash('sha256').update(password.normalize('NFKC')).digest('base64');
}

export function hashPassword({ settings }, password) {
  return bcrypt.hash(digest(password), settings.passwordCost);
}

export async function createAccount(context, account, { role = 'member', isSample = false } = {}) {
  const member = await context.db.one(
    `insert into members as m
       (email, password_hash, display_name, search_text, role, is_sample, notif_prefs, created_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8)
     on conflict (email) do nothing
     returning ${MEMBER_COLUMNS}`,
    [
      account.email,
      await hashPassword(context, account.password),
      account.displayName,
      searchTextOf(account),
      role,
      isSample,
      DEFAULT_NOTIF_PREFS,
      context.now(),
    ],
  );
  if (member) return member;
  const message = 'There is already an account with this email.';
  throw new Refusal('email_taken', message, { fields: { email: message } });
}

export async function checkCredentials(context, { email, password }) {
  const found = await context.db.one(
    `select m.password_hash, ${MEMBER_COLUMNS} from members m where email = $1`,
    [email],
  );
  if (found) {
    const { passwordHash, ...member } = found;
    if (await bcrypt.compare(digest(password), passwordHash)) return member;
  } else {
    // Takes as long as a wrong password would.
    await hashPassword(context, password);
  }
  throw new Refusal('wrong_credentials', 'That email and password don’t match.', { status: 401 });
}
