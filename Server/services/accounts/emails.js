import { addressToConfirm } from '@clothing-rental/rules/account';
import { Refusal } from '@clothing-rental/rules/refusal';
import { CONFIRM_CODE_HOURS } from '@clothing-rental/rules/schemas/account';
import { transaction } from '../../database/transaction.js';
import { checkMailIsSetUp, sendMail, sendMailInBackground } from '../mail.js';
import { isRightCode, newCode, spendCode, storeCode, wrongCode } from './codes.js';
import { checkPassword, emailTaken } from './credentials.js';
import { confirmationMail, emailChangedMail } from './mails.js';
import { lockMember, saveMember } from './members.js';

const UNIQUE_VIOLATION = '23505';

function storeConfirmCode(context, memberId, email, code) {
  return storeCode(context, { memberId, purpose: 'confirm', email, code }, CONFIRM_CODE_HOURS * 60);
}

/** Never waits for the mail server or fails with it: the member can ask for another code. */
export async function inviteToConfirm(context, { id, email }) {
  const code = newCode();
  await storeConfirmCode(context, id, email, code);
  sendMailInBackground(context, confirmationMail(context.settings, email, code));
}

/** Returns the code, to be stored. It is mailed first, so that a failure leaves the last in force. */
async function mailNewCode(context, email) {
  checkMailIsSetUp(context);
  const code = newCode();
  await sendMail(context, confirmationMail(context.settings, email, code));
  return code;
}

export async function mailConfirmCode(context, member) {
  const email = addressToConfirm(member);
  if (!email) throw new Refusal('already_confirmed', 'Your email is confirmed already.');
  await storeConfirmCode(context, member.id, email, await mailNewCode(context, email));
}

export async function cancelEmailChange(context, { id, pendingEmail }) {
  const member = await transaction(context, async (context) =>
    saveMember(context, { ...(await lockMember(context, id)), pendingEmail: null }),
  );
  // The new address's code took the place of the old one's.
  if (pendingEmail && !member.emailConfirmed) await inviteToConfirm(context, member);
  return member;
}

/** The old address goes on signing in until the new one is confirmed. Returns the member. */
export async function beginEmailChange(context, member, { email, password }) {
  const checkStillHolds = await checkPassword(context, member.id, password, 'password');
  if (email === member.email && member.emailConfirmed) return cancelEmailChange(context, member);
  const holder = await context.db.one('select id from members where email = $1', [email]);
  if (holder && holder.id !== member.id) throw emailTaken();

  const code = await mailNewCode(context, email);
  return transaction(context, async (context) => {
    const locked = await lockMember(context, member.id);
    await checkStillHolds(context);
    await storeConfirmCode(context, member.id, email, code);
    return saveMember(context, { ...locked, pendingEmail: email === locked.email ? null : email });
  });
}

/** Gives a locked member's account this address at once. Returns the member. */
export function replaceEmail(context, member, { email, emailConfirmed }) {
  const changed = { ...member, email, emailConfirmed, pendingEmail: null };
  return saveMember(context, changed).catch((error) => {
    throw error.code === UNIQUE_VIOLATION ? emailTaken() : error;
  });
}

/** So that a member hears of a change that she did not make. */
export function tellFormerAddress(context, before, after) {
  if (!before.emailConfirmed || before.email === after.email) return;
  sendMailInBackground(context, emailChangedMail(context.settings, before.email));
}

/** Repeating it changes nothing. Returns the member. */
export async function confirmEmail(context, member, code) {
  const email = addressToConfirm(member);
  if (!email) return member;
  const isRight = await isRightCode(context, {
    memberId: member.id,
    purpose: 'confirm',
    email,
    code,
  });

  const { before, after } = await transaction(context, async (context) => {
    const locked = await lockMember(context, member.id);
    const awaited = addressToConfirm(locked);
    // A second tap finds the code spent by the first, which is no failure.
    if (!awaited) return { before: locked, after: locked };
    if (!isRight) throw wrongCode();
    await spendCode(context, { memberId: member.id, purpose: 'confirm', email: awaited, code });
    const confirmed = await replaceEmail(context, locked, { email, emailConfirmed: true });
    return { before: locked, after: confirmed };
  });
  tellFormerAddress(context, before, after);
  return after;
}
