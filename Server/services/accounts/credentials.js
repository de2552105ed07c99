import { DEFAULT_NOTIF_PREFS } from '@clothing-rental/rules/notifications';
import { Refusal } from '@clothing-rental/rules/refusal';
import { transaction } from '../../database/transaction.js';
import { MEMBER_COLUMNS, searchTextOf } from './members.js';
import { hashPassword, passwordMatches } from './passwordHashes.js';
import { startSession } from './sessions.js';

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

export async function signIn(outside, { email, password }) {
  const mismatch = new Refusal('wrong_credentials', 'That email and password don’t match.', {
    status: 401,
  });
  const found = await outside.db.one('select id, password_hash from members where email = $1', [
    email,
  ]);
  // An unknown email takes as long as a wrong password would.
  if (!found) await hashPassword(outside, password);
  if (!found || !(await passwordMatches(password, found.passwordHash))) throw mismatch;

  return transaction(outside, async (context) => {
    // A password that was replaced during the comparison must not outlive it as a session.
    const member = await context.db.one(
      `select ${MEMBER_COLUMNS} from members m where id = $1 and password_hash = $2 for share`,
      [found.id, found.passwordHash],
    );
    if (!member) throw mismatch;
    return startSession(context, member);
  });
}
