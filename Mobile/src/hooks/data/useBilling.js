import { BillingService } from '../../services/billing/BillingService';
import * as queryKeys from '../../services/queryKeys';
import { useChange, useRecord } from './useServerData';

async function readMembership() {
  const [subscription, plans] = await Promise.all([
    BillingService.getStatus(),
    BillingService.getPlans(),
  ]);
  return { subscription, plans };
}

/** The member's `subscription`, or null, and the `plans`. */
export function useMembership() {
  return useRecord(queryKeys.subscription(), readMembership);
}

export function useBillingChange(change, handlers) {
  return useChange(change, { refreshes: queryKeys.afterBillingChange, ...handlers });
}
