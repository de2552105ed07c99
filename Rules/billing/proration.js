import { counted } from '../text.js';
import { DAY_MS } from './periods.js';

/** The two lines of an upgrade: the new plan for the days left, less the old plan for them. */
export function prorationLines(oldPlan, newPlan, period, now) {
  const days = Math.round((period.currentPeriodEnd - period.currentPeriodStart) / DAY_MS);
  const left = Math.min(days, Math.ceil((period.currentPeriodEnd - now) / DAY_MS));
  const share = (plan) => Math.round((plan.price * left) / days);
  const span = `${left} of ${counted(days, 'day')}`;
  return [
    { label: `${newPlan.name} plan, ${span}`, amount: share(newPlan) },
    { label: `Credit for ${oldPlan.name} plan, ${span}`, amount: -share(oldPlan) },
  ];
}
