import { DEFAULT_NOTIF_PREFS } from '@clothing-rental/rules/notifications';
import { forbidden, invalid, Refusal } from '@clothing-rental/rules/refusal';
import { transaction } from '../../database/transaction.js';
import { MEMBER, searchTextOf } from './members.js';
import { hashPassword, passwordMatches } from './passwordHashes.js';
import { startSession } from './sessions.js';

export function emailTaken() {
  const message = 'There is already an account with this email.';
  return new Refusal('email_taken', message, { fields: { email: message } });
}

/** An ops account starts as a manager. A sample has no mailbox, so its email counts as confirmed. */
export async function createAccount(context, account, { role = 'member', isSample = false } = {}) {
  const created = await context.db.one(
    `insert into members as m (email, password_hash, display_name, search_text, role, is_manager,
       is_sample, email_confirmed, notif_prefs, created_at)
     values ($1, $2, $3, $4, $5, $5 = 'ops', $6, $6, $7, $8)
     on conflict (email) do nothing
     returning ${MEMBER} as member`,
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
  if (!created) throw emailTaken();
  return created.member;
}

export async function signIn(context, { email, password }) {
  const mismatch = new Refusal('wrong_credentials', 'That email and password don’t match.', {
    status: 401,
  });
  const found = await context.db.one('select id, password_hash from members where email = $1', [
    email,
  ]);
  // An unknown email takes as long as a wrong password would.
  if (!found) await hashPassword(context, password);
  if (!found || !(await passwordMatches(password, found.passwordHash))) throw mismatch;

  return transaction(context, async (context) => {
    // A password that was replaced during the comparison must not outlive it as a session.
    const account = await context.db.one(
      `select ${MEMBER} as member, is_active from members m
       where id = $1 and password_hash = $2 for share`,
      [found.id, found.passwordHash],
    );
    if (!account) throw mismatch;
    if (!account.isActive) {
      throw forbidden('deactivated', 'This account has been deactivated. Please ask a manager.');
    }
    return startSession(context, account.member);
  });
}

/**
 * Refuses, with an error on `field`, unless this is the member's password. Comparing is too slow
 * for a transaction, so it returns a check to run under her lock, that no reset came in between.
 */
export async function checkPassword(context, memberId, password, field) {
  const wrongPassword = invalid({ [field]: 'That isn’t your current password.' });
  const readHash = async ({ db }) =>
    (await db.one('select password_hash from members where id = $1', [memberId]))?.passwordHash;

  const passwordHash = await readHash(context);
  if (!passwordHash || !(await passwordMatches(password, passwordHash))) throw wrongPassword;
  return async function checkStillHolds(locked) {
    if ((await readHash(locked)) !== passwordHash) throw wrongPassword;
  };
}
