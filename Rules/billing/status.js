export const TEST_CARDS = ['approves', 'declines', 'times_out'];

export function hasPaidPeriod(subscription) {
  return subscription?.status === 'active' || subscription?.status === 'trialing';
}
