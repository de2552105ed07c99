import { paymentFailure } from '@clothing-rental/rules/billing/paymentFailure';

/** Lets a local service's caller decide that coming payments fail. */
export function createScriptedFailures() {
  const reasons = [];
  return {
    /** @param reason 'declined', 'cancelled' or 'timeout' */
    failNext(reason) {
      reasons.push(reason);
    },
    take: () => (reasons.length > 0 ? paymentFailure(reasons.shift()) : null),
  };
}
