/** Makes her next call to the gateway go through `intercept(reachGateway)`. */
function interceptCharge(t, world, her, intercept) {
  const { gateway } = world.context;
  const realCharge = gateway.charge;
  let isFirst = true;
  t.mock.method(gateway, 'charge', (charge) => {
    if (charge.memberId !== her.id || !isFirst) return realCharge(charge);
    isFirst = false;
    return intercept(() => realCharge(charge));
  });
}

/** Her next charge waits on its way to the gateway. Resolves, once it does, to what lets it go. */
export function holdCharge(t, world, her) {
  return new Promise((reportHeld) => {
    interceptCharge(t, world, her, async (reachGateway) => {
      await new Promise((release) => reportHeld(release));
      return reachGateway();
    });
  });
}

/** @param moment 'before' or 'after' the gateway acts on her next charge */
export function crashCharge(t, world, her, moment) {
  interceptCharge(t, world, her, async (reachGateway) => {
    if (moment === 'after') await reachGateway();
    throw new Error('The server stopped here');
  });
}

/** What the gateway itself took from her after she joined, oldest first. */
export async function moneyTaken(world, her) {
  const payments = await world.context.db.rows(
    `select p.amount from local_gateway_payments p join charges c on c.id = p.charge_id
     where c.member_id = $1 and p.outcome = 'paid' order by c.seq offset 1`,
    [her.id],
  );
  return payments.map((payment) => payment.amount);
}
