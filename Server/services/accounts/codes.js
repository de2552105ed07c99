import { createHash, randomInt } from 'node:crypto';
import { invalid } from '@clothing-rental/rules/refusal';
import { CODE_DIGITS } from '@clothing-rental/rules/schemas/account';

/*
 * One-time codes. An account has at most one for each `purpose`, 'reset' or 'confirm'. A code
 * names the `email` that it is for, and works for no other.
 */

const TRIES_PER_CODE = 5;

const hashOf = (code) => createHash('sha256').update(code).digest();

function wrongCode() {
  return invalid({ code: 'That code is wrong or has expired.' }, 'wrong_code');
}

export function newCode() {
  return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
}

/** Replaces the account's last code for that purpose. Returns when this one expires. */
export async function storeCode(context, { memberId, purpose, email, code }, minutes) {
  const expiresAt = new Date(context.now().getTime() + minutes * 60_000);
  await context.db.rows(
    `insert into mailed_codes (member_id, purpose, email, code_hash, tries_left, expires_at)
     values ($1, $2, $3, $4, $5, $6)
     on conflict (member_id, purpose)
       do update set (email, code_hash, tries_left, expires_at) = ($3, $4, $5, $6)`,
    [memberId, purpose, email, hashOf(code), TRIES_PER_CODE, expiresAt],
  );
  return expiresAt;
}

/** Uses up one try. Call it outside any transaction, so that a refusal does not give the try back. */
export async function tryCode(context, { memberId, purpose, email, code }) {
  const tried = await context.db.one(
    `update mailed_codes set tries_left = tries_left - 1
     where (member_id, purpose, email) = ($1, $2, $3) and tries_left > 0 and expires_at > $5
     returning code_hash = $4 as is_right`,
    [memberId, purpose, email, hashOf(code), context.now()],
  );
  if (!tried?.isRight) throw wrongCode();
}

/** Removes a code that `tryCode` accepted, in the transaction that acts on it, so it works once. */
export async function spendCode({ db }, { memberId, purpose, email, code }) {
  const spent = await db.one(
    `delete from mailed_codes where (member_id, purpose, email, code_hash) = ($1, $2, $3, $4)
     returning member_id`,
    [memberId, purpose, email, hashOf(code)],
  );
  if (!spent) throw wrongCode();
}

export async function dropCode({ db }, memberId, purpose) {
  await db.rows('delete from mailed_codes where member_id = $1 and purpose = $2', [
    memberId,
    purpose,
  ]);
}
