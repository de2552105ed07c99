import { useMessages } from '../../Context/MessagesContext';
import { useBillingChange } from '../../hooks/data/useBilling';
import { BillingService } from '../../services/billing/BillingService';
import { Button } from '../controls/Button';
import { Note } from '../status/Notes';
import { pendingChangeText } from './billingWording';

export function PendingChange({ subscription, plans }) {
  const { confirm, showError } = useMessages();
  // If the change has just taken effect, going back may cost money, which Undo must never do.
  const undo = useBillingChange(
    () => BillingService.changePlan(subscription.planId, { expectedAmount: 0 }),
    { onSuccess: () => confirm('Change undone'), onError: showError },
  );
  const text = pendingChangeText(subscription, plans);
  if (!text) return null;

  return (
    <Note tone="warning" icon="calendar-clock-outline" text={text}>
      <Button kind="secondary" small label="Undo" isBusy={undo.isPending} onPress={undo.mutate} />
    </Note>
  );
}
