import { createHash, randomInt } from 'node:crypto';
import { invalid } from '@clothing-rental/rules/refusal';
import { CODE_DIGITS } from '@clothing-rental/rules/schemas/account';

/*
 * One-time codes. Each has a `purpose`, 'reset' or 'confirm', and may be `isFromOps`. A code
 * names the `email` that it is for, and works for no other.
 */

const TRIES_PER_CODE = 5;

const hashOf = (code) => createHash('sha256').update(code).digest();

export function wrongCode() {
  return invalid({ code: 'That code is wrong or has expired.' }, 'wrong_code');
}

export function newCode() {
  return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
}

/** Replaces the account's last code of that kind. Returns when this one expires. */
export async function storeCode(context, details, minutes) {
  const { memberId, purpose, email, code, isFromOps = false } = details;
  const expiresAt = new Date(context.now().getTime() + minutes * 60_000);
  await context.db.rows(
    `insert into mailed_codes (member_id, purpose, email, code_hash, tries_left, expires_at, is_from_ops)
     values ($1, $2, $3, $4, $5, $6, $7)
     on conflict (member_id, purpose, is_from_ops)
       do update set (email, code_hash, tries_left, expires_at) = ($3, $4, $5, $6)`,
    [memberId, purpose, email, hashOf(code), TRIES_PER_CODE, expiresAt, isFromOps],
  );
  return expiresAt;
}

/** A wrong code uses up a try. Call it outside any transaction, which would give that back. */
export async function isRightCode(context, { memberId, purpose, email, code }) {
  const tried = await context.db.rows(
    `update mailed_codes set tries_left = tries_left - (code_hash <> $4)::int
     where (member_id, purpose, email) = ($1, $2, $3) and tries_left > 0 and expires_at > $5
     returning code_hash = $4 as is_right`,
    [memberId, purpose, email, hashOf(code), context.now()],
  );
  return tried.some(({ isRight }) => isRight);
}

/** Removes a code that `isRightCode` accepted, in the transaction that acts on it, so it works once. */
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
