import { boxSize } from '@clothing-rental/rules/shipGate';
import { counted } from '@clothing-rental/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCloset } from '../Context/ClosetContext';
import { useMessages } from '../Context/MessagesContext';
import { useMember } from '../Context/SessionContext';
import { closetApi } from '../services/api/closet';
import * as queryKeys from '../services/queryKeys';
import { removedItemIds } from '../services/removedItems';
import { useClosetActions } from './useClosetActions';
import { useOnline } from './useOnline';
import { useChange } from './data/useServerData';

/** The button that leads past the reason why Ship is disabled, or null if it is enabled. */
export function useShipFix() {
  const navigation = useNavigation();
  const member = useMember();
  const isOnline = useOnline();
  const { gate, standing, edits } = useCloset();
  const { keepTopEntries } = useClosetActions();
  const { confirm, showError } = useMessages();

  const client = useQueryClient();
  const fill = useChange(() => closetApi.fill(removedItemIds(client)), {
    refreshes: queryKeys.afterFill,
    onError: showError,
    onSuccess({ addedItemIds: { length } }) {
      confirm(length > 0 ? `Added ${counted(length, 'piece')}` : 'Nothing more is in your size');
    },
  });

  const open = (label, ...route) => ({ label, onPress: () => navigation.navigate(...route) });
  const FIXES = {
    no_plan: () => open('Choose a plan', 'Plans'),
    billing() {
      const { subscription, piecesNotSentBack } = standing;
      if (subscription.status === 'past_due') return open('Pay now', 'Membership');
      return piecesNotSentBack > 0 ? FIXES.items_out() : open('Resume', 'Membership');
    },
    return_pending: () => open('See my return', 'Tabs', { screen: 'Shipments' }),
    items_out: () => open('See my pieces', 'Tabs', { screen: 'Shipments' }),
    monthly_limit: () =>
      standing.subscription.pendingStatus
        ? open('Keep my plan', 'Membership')
        : open('See Unlimited', 'Plans'),
    too_many: () => ({ label: `Keep top ${boxSize(standing).max}`, onPress: keepTopEntries }),
    too_few() {
      if (!member.sizes) return open('Add my sizes', 'FitProfile');
      // The server fills from the closet that it has, so the member's edits must arrive first.
      const isBusy = fill.isPending || (isOnline && edits.length > 0);
      return { label: 'Fill my box', onPress: () => fill.mutate(), isBusy };
    },
  };
  return gate?.reason ? FIXES[gate.reason]() : null;
}
