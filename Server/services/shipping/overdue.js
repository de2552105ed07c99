import { DAY_MS } from '@clothing-rental/rules/billing/periods';
import { RETURN_OVERDUE_DAYS } from '@clothing-rental/rules/billing/unpaidPieces';
import { PIECES_OUT, STARTED_RETURN } from './standing.js';

/* SQL about a subscription `s`. Each `cutoff` is a placeholder whose value is `returnCutoff`. */

export const HAS_NO_PAID_PERIOD = `s.status in ('past_due', 'paused', 'canceled')`;

/** A return that was started by this time is overdue. */
export function returnCutoff(context) {
  return new Date(context.now() - RETURN_OVERDUE_DAYS * DAY_MS);
}

const reasonOfPiece = (cutoff) => `case
  when piece.state = 'kept' then 'missing'
  when box.delivered_at is null then 'undelivered'
  else coalesce((
    select case when r.created_at <= ${cutoff} then 'return_late' else 'returning' end
    from ${STARTED_RETURN}
  ), 'at_home')
end`;

// A pause begins with pieces on their way back, so only a paused member is given time for that.
const reasonRows = (cutoff) => `
  select distinct reason from (
    select ${reasonOfPiece(cutoff)} as reason from ${PIECES_OUT} and box.member_id = s.member_id
  ) pieces
  where (s.status, reason) <> ('paused', 'returning')`;

/** True of a member on ops' overdue list. */
export const isOverdue = (cutoff) => `${HAS_NO_PAID_PERIOD} and exists (${reasonRows(cutoff)})`;

/** Why she is on it, as a JSON list, which is empty if she is not. */
export const overdueReasons = (cutoff) =>
  `to_json(array(${reasonRows(cutoff)} and ${HAS_NO_PAID_PERIOD} order by reason))`;
