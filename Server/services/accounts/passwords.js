import { RESET_CODE_MINUTES } from '@clothing-rental/rules/schemas/account';
import { transaction } from '../../database/transaction.js';
import { checkMailIsSetUp, sendMail } from '../mail.js';
import { dropCode, isRightCode, newCode, spendCode, storeCode, wrongCode } from './codes.js';
import { checkPassword } from './credentials.js';
import { resetMail } from './mails.js';
import { lockMember } from './members.js';
import { hashPassword } from './passwordHashes.js';
import { endSessionsOf, startSession } from './sessions.js';

/** Also ends all that the old password began: sessions, a reset, and a change of email. */
export async function replacePassword(context, memberId, passwordHash, keptSessionId) {
  await context.db.rows(
    'update members set password_hash = $2, pending_email = null where id = $1',
    [memberId, passwordHash],
  );
  await dropCode(context, memberId, 'reset');
  await endSessionsOf(context, memberId, keptSessionId);
}

export async function changePassword(context, session, { currentPassword, newPassword }) {
  const { memberId } = session;
  const checkStillHolds = await checkPassword(
    context,
    memberId,
    currentPassword,
    'currentPassword',
  );
  const passwordHash = await hashPassword(context, newPassword);
  await transaction(context, async (context) => {
    await lockMember(context, memberId);
    await checkStillHolds(context);
    await replacePassword(context, memberId, passwordHash, session.id);
  });
}

function findActiveAccount({ db }, email) {
  return db.one(
    'select id, email, email_confirmed, display_name from members where email = $1 and is_active',
    [email],
  );
}

/** Does nothing unless an account has confirmed this address, which may else be a stranger's. */
export async function mailResetCode(context, email) {
  checkMailIsSetUp(context);
  const member = await findActiveAccount(context, email);
  if (!member?.emailConfirmed) return;
  const code = newCode();
  // Mailed first, so that a failure leaves the code that the member already has in force.
  await sendMail(context, resetMail(context.settings, member, code));
  const reset = { memberId: member.id, purpose: 'reset', email, code };
  await storeCode(context, reset, RESET_CODE_MINUTES);
}

/** Spends the code, ends all the account's sessions, and starts a new one. */
export async function resetPassword(context, { email, code, password }) {
  const account = await findActiveAccount(context, email);
  const reset = { memberId: account?.id, purpose: 'reset', email, code };
  if (!(await isRightCode(context, reset))) throw wrongCode();

  const passwordHash = await hashPassword(context, password);
  return transaction(context, async (context) => {
    const member = await lockMember(context, account.id);
    await spendCode(context, { ...reset, email: member.email });
    await replacePassword(context, member.id, passwordHash);
    return startSession(context, { ...member, pendingEmail: null });
  });
}
