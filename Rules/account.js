import { Refusal } from './refusal.js';
import { counted } from './text.js';

/** Why the member's account cannot be deleted yet, or null. */
export function deletionBlock(itemsOut) {
  if (itemsOut === 0) return null;
  const message = `You have ${counted(itemsOut, 'piece')} out. You can delete your account once every piece is back with us or bought.`;
  return new Refusal('items_out', message, { itemsOut });
}

/** The address that awaits a mailed code, or null. */
export function addressToConfirm({ email, emailConfirmed, pendingEmail }) {
  // A member stored on a device before emails were confirmed has neither field.
  return pendingEmail ?? (emailConfirmed === false ? email : null);
}

/** What staff can do to someone else's account, each of which is recorded. */
export const ACCOUNT_ACTIONS = {
  email_corrected: 'Email corrected',
  reset_code_issued: 'Reset code issued',
  plan_canceled: 'Plan canceled',
  plan_kept: 'Cancellation taken back',
  deactivated: 'Deactivated',
  reactivated: 'Reactivated',
  made_manager: 'Made manager',
  manager_removed: 'Removed as manager',
  password_replaced: 'New password made',
};
