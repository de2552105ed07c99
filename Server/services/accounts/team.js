import { randomBytes } from 'node:crypto';
import { forbidden, invalid, notFound, Refusal } from '@clothing-rental/rules/refusal';
import { transaction } from '../../database/transaction.js';
import { recordAccountEvent } from './accountEvents.js';
import { dropCode } from './codes.js';
import { hashPassword } from './passwordHashes.js';
import { replacePassword } from './passwords.js';
import { endSessionsOf } from './sessions.js';

/* Staff accounts. An `actor` must be a manager, or null for the staff command. */

const isActiveManager = ({ manager, active }) => manager && active;

export function listStaff({ db }) {
  return db.rows(`select id, display_name, email, role, is_manager as manager, is_active as active
     from members where role in ('stylist', 'ops') order by is_active desc, lower(display_name), seq`);
}

/** Generated, so that nobody chooses a colleague's password, and none sits in a shell's history. */
export function generatePassword() {
  // Hex has no letters that look alike, which matters when it is read out.
  return randomBytes(10).toString('hex');
}

/** Runs `work(context, staffMember, team)` in a transaction. */
function changeTeam(context, actor, staffId, work) {
  return transaction(context, async (context) => {
    // Changes take turns, or two managers could each remove the other.
    await context.db.rows(`select pg_advisory_xact_lock(hashtext('team'))`);
    const team = await listStaff(context);
    if (actor && !team.some((one) => one.id === actor.id && isActiveManager(one))) {
      throw forbidden('not_manager', 'Only a manager can change staff accounts.');
    }
    const staffMember = team.find(({ id }) => id === staffId);
    if (!staffMember) throw notFound('staff account');
    return work(context, staffMember, team);
  });
}

function checkChange(before, after, team) {
  if (after.manager && after.role !== 'ops') {
    throw invalid({ manager: 'Only an ops account can be a manager.' });
  }
  const isLastManager = isActiveManager(before) && team.filter(isActiveManager).length === 1;
  if (isLastManager && !isActiveManager(after)) {
    const message = `${before.displayName} is the last manager. Make another one first.`;
    throw new Refusal('last_manager', message);
  }
}

function actionsBetween(before, after) {
  return [
    after.active !== before.active && (after.active ? 'reactivated' : 'deactivated'),
    after.manager !== before.manager && (after.manager ? 'made_manager' : 'manager_removed'),
  ].filter(Boolean);
}

/** @param changes `active`, `manager` or both. Returns the staff member. */
export function updateStaff(context, actor, staffId, changes) {
  return changeTeam(context, actor, staffId, async (context, before, team) => {
    const after = { ...before, ...changes };
    checkChange(before, after, team);
    await context.db.rows('update members set is_active = $2, is_manager = $3 where id = $1', [
      staffId,
      after.active,
      after.manager,
    ]);
    if (!after.active) {
      await dropCode(context, staffId, 'reset');
      await endSessionsOf(context, staffId);
    }
    for (const action of actionsBetween(before, after)) {
      await recordAccountEvent(context, { memberId: staffId, actor, action });
    }
    return after;
  });
}

/**
 * Replaces a staff member's password and ends her sessions. Returns `{ staffMember, password }`.
 */
export async function giveNewPassword(context, actor, staffId) {
  // It would end the session that waits for the reply, so a lost reply would lock the member out.
  if (actor?.id === staffId) {
    throw new Refusal('own_account', 'Change your own password under Account.');
  }
  const password = generatePassword();
  const passwordHash = await hashPassword(context, password);
  return changeTeam(context, actor, staffId, async (context, staffMember) => {
    await replacePassword(context, staffId, passwordHash);
    await recordAccountEvent(context, { memberId: staffId, actor, action: 'password_replaced' });
    return { staffMember, password };
  });
}
