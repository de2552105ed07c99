const OUTCOME_OF_CARD = { approves: 'paid', declines: 'declined' };

/**
 * The payment gateway's only version: no real money moves. Like a real one it keeps its own
 * books, outside our transactions, and acts at most once on a charge's id.
 */
export function createLocalGateway(db) {
  async function record(chargeId, amount, outcome) {
    const payment = await db.one(
      `insert into local_gateway_payments as first (charge_id, amount, outcome) values ($1, $2, $3)
       on conflict (charge_id) do update set outcome = first.outcome returning outcome`,
      [chargeId, amount, outcome],
    );
    return payment.outcome;
  }

  return {
    /** Resolves to 'paid' or 'declined'; to 'timeout' if closed; to null if there was no answer. */
    async charge({ id, amount, testCard }) {
      return testCard === 'times_out' ? null : record(id, amount, OUTCOME_OF_CARD[testCard]);
    },

    /** What became of a charge. One that never arrived is closed as 'timeout', for good. */
    outcomeOf: (chargeId) => record(chargeId, null, 'timeout'),
  };
}
