import { DAY_MS } from '@clothing-rental/rules/billing/periods';
import { RETURN_OVERDUE_DAYS } from '@clothing-rental/rules/billing/unpaidPieces';

/** A return that was started by this time is overdue. */
export function returnCutoff(context) {
  return new Date(context.now() - RETURN_OVERDUE_DAYS * DAY_MS);
}

/**
 * The `member_id` and `reason` of each piece that puts its member on ops' overdue list. $1 is
 * `returnCutoff`. A pause begins with pieces on their way back, so it is given time for that.
 */
export const OVERDUE_PIECES = `
  select member_id, case
    when state = 'kept' then 'missing'
    when location in ('at_warehouse', 'in_transit') then 'undelivered'
    when return_started_at <= $1 then 'return_late'
    else location
  end as reason
  from subscriptions join pieces_out using (member_id)
  where status in ('past_due', 'paused', 'canceled')
    and (status <> 'paused' or state = 'kept' or coalesce(return_started_at <= $1, true))`;
