import { BillingService } from '../../services/billing/BillingService';
import { useChange, useRecord } from './useServerData';

async function readMembership() {
  const [subscription, plans] = await Promise.all([
    BillingService.getStatus(),
    BillingService.getPlans(),
  ]);
  return { subscription, plans };
}

/** Her `subscription`, or null, and the `plans`. */
export function useMembership() {
  return useRecord(['subscription'], readMembership);
}

export function useBillingChange(change, handlers) {
  return useChange(change, { refreshes: ['subscription', 'charges', 'closet'], ...handlers });
}
