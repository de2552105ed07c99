const OUTCOME_OF_CARD = { approves: 'paid', declines: 'declined' };

/**
 * Obeys each member's test card, and moves no money. Like a real gateway it keeps its own records,
 * outside our transactions, and acts at most once on a charge's id.
 */
export default function createGateway({ db }) {
  async function record(chargeId, amount, outcome) {
    const payment = await db.one(
      `insert into local_gateway_payments as first (charge_id, amount, outcome) values ($1, $2, $3)
       on conflict (charge_id) do update set outcome = first.outcome returning outcome`,
      [chargeId, amount, outcome],
    );
    return payment.outcome;
  }

  return {
    name: 'local',

    async charge({ id, memberId, amount }) {
      const { testCard } = await db.one('select test_card from members where id = $1', [memberId]);
      return testCard === 'times_out' ? null : record(id, amount, OUTCOME_OF_CARD[testCard]);
    },

    outcomeOf: (chargeId) => record(chargeId, null, 'timeout'),

    payments: () => db.rows('select charge_id as id, amount, outcome from local_gateway_payments'),
  };
}
