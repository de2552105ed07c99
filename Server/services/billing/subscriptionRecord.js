import { columnName } from '../../database/queries.js';

const FIELDS = [
  'planId',
  'status',
  'anchorAt',
  'currentPeriodStart',
  'currentPeriodEnd',
  'swapsUsedThisPeriod',
  'extraShipments',
  'pendingPlanId',
  'pendingStatus',
  'pastDueSince',
  'nextRetryAt',
];

const COLUMNS = FIELDS.map(columnName).join(', ');
const VALUES = FIELDS.map((_field, index) => `$${index + 2}`).join(', ');

export function listPlans({ db }) {
  return db.rows('select * from plans order by price');
}

/** Applies a decision's `changes` to her subscription, which was read under her lock. */
export async function saveSubscription({ db }, memberId, before, changes) {
  const after = { ...before, ...changes };
  await db.rows(
    `insert into subscriptions (member_id, ${COLUMNS}) values ($1, ${VALUES})
     on conflict (member_id) do update set (${COLUMNS}) = (${VALUES})`,
    [memberId, ...FIELDS.map((field) => after[field])],
  );
}
