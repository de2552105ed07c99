import { NEVER_SEND_LIMIT } from '@clothing-rental/rules/catalog';
import { invalid, notFound } from '@clothing-rental/rules/refusal';
import { fold } from '@clothing-rental/rules/text';
import { publish } from '../../database/events.js';
import { columnName, isoTime } from '../../database/queries.js';
import { transaction } from '../../database/transaction.js';
import { claimForAvatar } from '../media/photos.js';

const EDITABLE_FIELDS = [
  'email',
  'emailConfirmed',
  'pendingEmail',
  'displayName',
  'avatarUrl',
  'heightCm',
  'bustCm',
  'waistCm',
  'hipCm',
  'units',
  'sizes',
  'fitPref',
  'styleTags',
  'neverSend',
  'shippingAddress',
  'notifPrefs',
  'testCard',
];

const FIELDS = ['id', 'authId', 'role', ...EDITABLE_FIELDS];
const PAIRS = FIELDS.map((field) => `'${field}', m.${columnName(field)}`);

/** SQL for the member `m` as she sees herself. One JSON value is quicker to read than its columns. */
export const MEMBER = `json_build_object(${PAIRS}, 'createdAt', ${isoTime('m.created_at')})`;

const ASSIGNMENTS = EDITABLE_FIELDS.map((field, index) => `${columnName(field)} = $${index + 3}`);

export function searchTextOf({ displayName, email }) {
  return fold(`${displayName} ${email}`);
}

/**
 * Every change to the member's closet, shipments or plan takes this lock first, so they happen in
 * turn.
 * It still lets others insert rows that refer to her.
 */
export async function lockMember({ db }, memberId) {
  const found = await db.one(
    `select ${MEMBER} as member from members m where id = $1 for no key update`,
    [memberId],
  );
  if (!found) throw notFound('member');
  return found.member;
}

/** Stores a member who was read by `lockMember`, and tells her devices. Returns her. */
export async function saveMember(context, member) {
  await context.db.rows(
    `update members set search_text = $2, ${ASSIGNMENTS.join(', ')} where id = $1`,
    [member.id, searchTextOf(member), ...EDITABLE_FIELDS.map((field) => member[field])],
  );
  await publish(context, { type: 'changed', subject: 'member', memberId: member.id });
  return member;
}

function withoutRepeats(entries) {
  return [...new Map(entries.map((entry) => [fold(entry), entry])).values()];
}

function saveChanges(context, memberId, changesTo) {
  return transaction(context, async (context) => {
    const before = await lockMember(context, memberId);
    const changes = changesTo(before);
    const sizes = { ...before.sizes, ...changes.sizes };
    const member = {
      ...before,
      ...changes,
      sizes: Object.keys(sizes).length > 0 ? sizes : null,
      notifPrefs: { ...before.notifPrefs, ...changes.notifPrefs },
      neverSend: withoutRepeats(changes.neverSend ?? before.neverSend),
    };
    if (member.neverSend.length > NEVER_SEND_LIMIT) {
      throw invalid({ neverSend: `The never-send list can hold at most ${NEVER_SEND_LIMIT}.` });
    }
    if (member.avatarUrl !== before.avatarUrl) {
      await claimForAvatar(context, member.avatarUrl, memberId);
    }
    return saveMember(context, member);
  });
}

/** `sizes` and `notifPrefs` are merged, so two devices can each change their own part. */
export function updateMember(context, memberId, changes) {
  return saveChanges(context, memberId, () => changes);
}

export function setNeverSend(context, memberId, entry, isListed) {
  return saveChanges(context, memberId, ({ neverSend }) => {
    const others = neverSend.filter((listed) => fold(listed) !== fold(entry));
    return { neverSend: isListed ? [...others, entry] : others };
  });
}
