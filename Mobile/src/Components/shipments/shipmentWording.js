import {
  isOnItsWayBack,
  piecesAtHome,
  returnWithStatus,
} from '@clothing-rental/rules/shipmentSteps';
import { counted } from '@clothing-rental/rules/text';

/** Each step of a timeline. Those with a `pill` are also a shipment's statuses. */
export const STEPS = {
  queued: { title: 'Box ordered', icon: 'clipboard-check-outline', pill: 'Queued', tone: 'info' },
  packing: { title: 'Being packed', icon: 'package-variant', pill: 'Packing', tone: 'warning' },
  shipped: { title: 'On its way', icon: 'truck-outline', pill: 'Shipped', tone: 'warning' },
  delivered: { title: 'Delivered', icon: 'home-outline', pill: 'Delivered', tone: 'success' },
  return_started: {
    title: 'Return started',
    icon: 'keyboard-return',
    pill: 'Returning',
    tone: 'warning',
  },
  return_received: {
    title: 'Return received',
    icon: 'warehouse',
    pill: 'Received',
    tone: 'success',
  },
  cleaned: { title: 'Cleaned', icon: 'washing-machine', pill: 'Cleaned', tone: 'success' },
  canceled: { title: 'Canceled', icon: 'close', pill: 'Canceled', tone: 'danger' },
  lost: {
    title: 'Lost in transit',
    icon: 'map-marker-question-outline',
    pill: 'Lost',
    tone: 'danger',
  },
  return_withdrawn: { title: 'Return taken back', icon: 'undo' },
  tracking_corrected: { title: 'Tracking code corrected', icon: 'pencil-outline' },
  purchased: { title: 'Bought', icon: 'shopping-outline' },
  piece_out: { title: 'Still at home', icon: 'home-outline' },
  piece_written_off: { title: 'Written off', icon: 'file-remove-outline' },
};

const PIECE_STATES = {
  kept: { label: 'Missing from return', tone: 'danger' },
  returned: { label: 'Returned', tone: 'info' },
  purchased: { label: 'Owned', tone: 'success' },
  canceled: { label: 'Canceled', tone: 'info' },
  written_off: { label: 'Written off, no charge', tone: 'info' },
};

export function piecePill(shipment, piece) {
  if (isOnItsWayBack(shipment, piece)) return { label: 'On its way back', tone: 'warning' };
  if (piece.state !== 'out') return PIECE_STATES[piece.state];
  return { label: shipment.deliveredAt ? 'At home' : 'In the box', tone: 'info' };
}

const NEXT_STEPS = {
  queued: 'We’ll start packing soon. You can still cancel.',
  packing: 'You’ll get a tracking code when it leaves.',
  shipped: 'Let us know when it arrives.',
  canceled: 'This box didn’t count as your shipment.',
  lost: 'You pay nothing, and it didn’t count as your shipment.',
};

/**
 * The status of a member's box. What she still has at home matters more than a return that is done.
 */
export function headlineOf(shipment) {
  const isPartlyBack =
    shipment.isCurrent && ['return_received', 'cleaned'].includes(shipment.status);
  const atHome = piecesAtHome(shipment).length;
  return isPartlyBack && atHome > 0
    ? `${counted(atHome, 'piece')} at home`
    : STEPS[shipment.status].title;
}

/** What happens next, or what the member can do, in a sentence. */
export function nextStepOf(shipment) {
  if (shipment.status in NEXT_STEPS) return NEXT_STEPS[shipment.status];
  const travelling = returnWithStatus(shipment, 'started');
  if (travelling) {
    return `We’re expecting ${counted(travelling.itemIds.length, 'piece')} back. Use a prepaid return label from your box.`;
  }
  const atHome = piecesAtHome(shipment);
  const missing = atHome.filter((piece) => piece.state === 'kept');
  if (missing.length > 0) {
    return `We didn’t find ${counted(missing.length, 'piece')} in your return. Please look at home, and start a new return for what you find.`;
  }
  if (atHome.length > 0)
    return `You have ${counted(atHome.length, 'piece')} to wear, send back or buy.`;
  return 'Everything in this box is settled.';
}

export function boxName(shipment) {
  return `Box #${shipment.seq}`;
}
