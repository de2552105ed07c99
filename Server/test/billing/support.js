export { startQuietWorld, updatesOf } from '../community/support.js';

export const PRICES = { four: 7900, seven: 11900, unlimited: 14900 };

export const at = (day, time = '00:00:00') => `${day}T${time}.000Z`;

export const APRIL_1 = at('2027-04-01');
export const APRIL_16 = at('2027-04-16');
export const MAY_1 = at('2027-05-01');

/** A member whose first period starts at `start`, which is where the clock then stands. */
export function subscriber(world, plan = 'four', start = APRIL_1) {
  world.setClock(start);
  return world.member({ plan });
}

/** A member whose renewal of May 1 has just been declined. Her card still declines. */
export async function pastDueMember(world, { withBox = false } = {}) {
  const her = await subscriber(world);
  const shipment = withBox ? await world.box(her) : null;
  await setCard(her, 'declines');
  await world.clock(MAY_1);
  return { her, shipment };
}

export const setCard = (her, testCard) => her.put('/payment-method', { testCard });

export async function subscriptionOf(her) {
  return (await her.get('/subscription')).subscription;
}

export async function periodOf(her) {
  const { currentPeriodStart, currentPeriodEnd } = await subscriptionOf(her);
  return [currentPeriodStart, currentPeriodEnd];
}

export async function quoteOf(her, planId, when = '') {
  return (await her.get(`/subscription/quote?planId=${planId}&when=${when}`)).quote;
}

/** Each charge after the one that she joined with, oldest first, as "kind amount status". */
export async function laterCharges(her) {
  const { charges } = await her.get('/charges?limit=100');
  const described = charges.map(({ kind, amount, status }) => `${kind} ${amount} ${status}`);
  return described.reverse().slice(1);
}

export async function shipReasonOf(her) {
  return (await her.get('/closet')).ship.reason;
}
