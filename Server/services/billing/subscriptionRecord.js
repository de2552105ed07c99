import { withChanges } from '@clothing-rental/rules/billing/allowance';
import { columnName } from '../../database/queries.js';

const FIELDS = [
  'planId',
  'status',
  'anchorAt',
  'currentPeriodStart',
  'currentPeriodEnd',
  'swapsUsedThisPeriod',
  'extraShipments',
  'boxesOwed',
  'isSwapOwed',
  'pendingPlanId',
  'pendingStatus',
  'pastDueSince',
  'nextRetryAt',
];

const COLUMNS = FIELDS.map(columnName);

const SAVE = `
  insert into subscriptions (member_id, ${COLUMNS})
  select member_id, ${COLUMNS} from json_populate_recordset(null::subscriptions, $1)
  on conflict (member_id) do update set (${COLUMNS}) = (${COLUMNS.map((name) => `excluded.${name}`)})`;

export function listPlans({ db }) {
  return db.rows('select * from plans order by price');
}

function rowAfter({ memberId, standing, changes }) {
  const after = withChanges(standing.subscription, changes);
  const row = { member_id: memberId };
  FIELDS.forEach((field, index) => {
    row[COLUMNS[index]] = after[field];
  });
  return row;
}

/** @param decided each a `memberId`, her `standing` as read under her lock, and its `changes` */
export async function saveSubscriptions({ db }, decided) {
  if (decided.length > 0) await db.rows(SAVE, [JSON.stringify(decided.map(rowAfter))]);
}
