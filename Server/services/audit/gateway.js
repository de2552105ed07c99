// A running server settles an abandoned charge after a minute.
const noChargeIsStuck = `
  select format('Charge %s has been pending since %s.', id, created_at) as problem
  from charges where status = 'pending' and created_at < now() - interval '10 minutes'`;

export const GATEWAY_CHECKS = [noChargeIsStuck];

function describe(payment) {
  if (!payment) return 'unknown';
  return payment.amount === null
    ? payment.outcome
    : `${payment.outcome} for ${payment.amount} cents`;
}

function disagreement(chargeId, ours, theirs) {
  return `Charge ${chargeId} is ${describe(ours)} here, and ${describe(theirs)} at the gateway.`;
}

function agree(ours, theirs) {
  if (ours.outcome !== theirs?.outcome) return false;
  return ours.outcome !== 'paid' || ours.amount === theirs.amount;
}

/**
 * Compares each charge that went through the present gateway with its record there, both ways.
 * The gateway's records can't be read in our snapshot, so they come after: a settled charge
 * never changes, and a payment that is newer than our reading is looked for again.
 */
export async function compareWithGateway({ db, gateway }) {
  const settled = await db.rows(
    `select id, amount, coalesce(failure, status) as outcome from charges
     where status <> 'pending' and gateway = $1`,
    [gateway.name],
  );
  const payments = new Map((await gateway.payments()).map((payment) => [payment.id, payment]));

  const problems = [];
  for (const charge of settled) {
    const payment = payments.get(charge.id);
    if (!agree(charge, payment)) problems.push(disagreement(charge.id, charge, payment));
    payments.delete(charge.id);
  }
  const unknown = await db.rows(
    'select id from unnest($1::uuid[]) as id except select id from charges',
    [[...payments.keys()]],
  );
  return [...problems, ...unknown.map(({ id }) => disagreement(id, null, payments.get(id)))];
}
