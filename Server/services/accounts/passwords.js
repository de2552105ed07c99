import { createHash, randomInt } from 'node:crypto';
import { invalid } from '@clothing-rental/rules/refusal';
import { RESET_CODE_DIGITS, RESET_CODE_MINUTES } from '@clothing-rental/rules/schemas/account';
import { transaction } from '../../database/transaction.js';
import { checkMailIsSetUp, sendMail } from '../mail.js';
import { lockMember } from './members.js';
import { hashPassword, passwordMatches } from './passwordHashes.js';
import { endSessionsOf, startSession } from './sessions.js';

const TRIES_PER_CODE = 5;

const hashOf = (code) => createHash('sha256').update(code).digest();

async function replacePassword(context, memberId, passwordHash, keptSessionId) {
  await context.db.rows('update members set password_hash = $2 where id = $1', [
    memberId,
    passwordHash,
  ]);
  await context.db.rows('delete from password_resets where member_id = $1', [memberId]);
  await endSessionsOf(context, memberId, keptSessionId);
}

export async function changePassword(outside, session, { currentPassword, newPassword }) {
  const notHers = invalid({ currentPassword: 'That isn’t your current password.' });
  const storedHash = async ({ db }) =>
    (await db.one('select password_hash from members where id = $1', [session.memberId]))
      ?.passwordHash;

  const oldHash = await storedHash(outside);
  if (!oldHash || !(await passwordMatches(currentPassword, oldHash))) throw notHers;
  const newHash = await hashPassword(outside, newPassword);
  await transaction(outside, async (context) => {
    await lockMember(context, session.memberId);
    // A reset that finished during the hashing stands.
    if ((await storedHash(context)) !== oldHash) throw notHers;
    await replacePassword(context, session.memberId, newHash, session.id);
  });
}

function resetMail(member, code) {
  const lines = [
    `Hello ${member.displayName},`,
    `Your code for a new Clothing Rental password is ${code}`,
    `It works once, within ${RESET_CODE_MINUTES} minutes.`,
    'If you didn’t ask for it, you need do nothing: your password stays as it is.',
  ];
  return { to: member.email, subject: 'Your Clothing Rental code', text: lines.join('\n\n') };
}

/** Does nothing for an email that has no account. A new code replaces the last. */
export async function mailResetCode(context, email) {
  checkMailIsSetUp(context);
  const member = await context.db.one(
    'select id, email, display_name from members where email = $1',
    [email],
  );
  if (!member) return;
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
  // Mailed first, so that a failure leaves the code that she already has in force.
  await sendMail(context, resetMail(member, code));
  const expiresAt = new Date(context.now().getTime() + RESET_CODE_MINUTES * 60_000);
  await context.db.rows(
    `insert into password_resets (member_id, code_hash, tries_left, expires_at)
     values ($1, $2, $3, $4)
     on conflict (member_id) do update set (code_hash, tries_left, expires_at) = ($2, $3, $4)`,
    [member.id, hashOf(code), TRIES_PER_CODE, expiresAt],
  );
}

function wrongCode() {
  return invalid({ code: 'That code is wrong or has expired.' }, 'wrong_code');
}

/** Spends the code, ends all her sessions, and starts a new one. */
export async function resetPassword(outside, { email, code, password }) {
  // The try is counted outside the transaction below, so that a refusal does not undo it.
  const tried = await outside.db.one(
    `update password_resets r set tries_left = tries_left - 1 from members m
     where m.id = r.member_id and m.email = $1 and r.tries_left > 0 and r.expires_at > $2
     returning r.member_id, r.code_hash = $3 as is_right`,
    [email, outside.now(), hashOf(code)],
  );
  if (!tried?.isRight) throw wrongCode();

  const passwordHash = await hashPassword(outside, password);
  return transaction(outside, async (context) => {
    const member = await lockMember(context, tried.memberId);
    const unspent = await context.db.one(
      'select member_id from password_resets where member_id = $1 and code_hash = $2',
      [member.id, hashOf(code)],
    );
    if (!unspent) throw wrongCode();
    await replacePassword(context, member.id, passwordHash);
    return startSession(context, member);
  });
}
