export const DELIVERY_STEPS = ['queued', 'packing', 'shipped', 'delivered'];
export const RETURN_STEPS = ['return_started', 'return_received', 'cleaned'];
export const SHIPMENT_STATUSES = [...DELIVERY_STEPS, ...RETURN_STEPS, 'canceled', 'lost'];

export const CONDITIONS = ['good', 'minor_damage', 'major_damage', 'missing'];

/** The lists that ops works from. */
export const WORK_QUEUES = ['queued', 'packing', 'shipped', 'returning', 'cleaning', 'kept', 'all'];

const MOVES = {
  member: { queued: ['canceled'], shipped: ['delivered'] },
  ops: {
    queued: ['packing', 'canceled'],
    packing: ['shipped', 'canceled'],
    shipped: ['delivered', 'lost'],
  },
};

const STATUS_OF_RETURN = {
  started: 'return_started',
  received: 'return_received',
  cleaned: 'cleaned',
};

export function canMove(role, from, to) {
  return MOVES[role]?.[from]?.includes(to) ?? false;
}

/** After delivery, a shipment's status follows its latest return. */
export function statusAfterDelivery(returns) {
  const latest = returns[returns.length - 1];
  return latest ? STATUS_OF_RETURN[latest.status] : 'delivered';
}

export function isOut(piece) {
  return piece.state === 'out' || piece.state === 'kept';
}

export function returnWithStatus(shipment, status) {
  return shipment.returns.find((candidate) => candidate.status === status);
}

export function isOnItsWayBack(shipment, piece) {
  return returnWithStatus(shipment, 'started')?.itemIds.includes(piece.itemId) ?? false;
}

export function piecesAtHome(shipment) {
  if (!shipment.deliveredAt) return [];
  return shipment.items.filter((piece) => isOut(piece) && !isOnItsWayBack(shipment, piece));
}

export function canStartReturn(shipment) {
  return piecesAtHome(shipment).length > 0 && !returnWithStatus(shipment, 'started');
}

export function canBuy(shipment, piece) {
  return piece.state === 'out' && piecesAtHome(shipment).includes(piece);
}

/** The queues that a shipment is in, the most pressing first. */
export function queuesOf(shipment) {
  return [
    ['queued', 'packing', 'shipped'].includes(shipment.status) && shipment.status,
    returnWithStatus(shipment, 'started') && 'returning',
    returnWithStatus(shipment, 'received') && 'cleaning',
    shipment.items.some((piece) => piece.state === 'kept') && 'kept',
  ].filter(Boolean);
}

/** The pieces that the work in `queue` is about. */
export function piecesIn(shipment, queue) {
  if (queue === 'kept') return shipment.items.filter((piece) => piece.state === 'kept');
  const queuedReturn = returnWithStatus(
    shipment,
    { returning: 'started', cleaning: 'received' }[queue],
  );
  return shipment.items.filter(({ itemId }) => queuedReturn?.itemIds.includes(itemId) ?? true);
}
