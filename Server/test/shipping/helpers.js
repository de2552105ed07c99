export const idsOf = (rows) => rows.map((row) => row.itemId ?? row.id);

export const conflict = (code) => ({ status: 409, code });

export const NOT_FOUND = { status: 404, code: 'not_found' };

export const closetOf = async (her) => (await her.get('/closet')).entries;

export const shipReasonOf = async (her) => (await her.get('/closet')).ship.reason;

export const itemsOutOf = async (her) => (await her.get('/subscription')).subscription.itemsOut;

export const reread = async (viewer, { id }) => (await viewer.get(`/shipments/${id}`)).shipment;

export const statesOf = (shipment) => shipment.items.map((piece) => piece.state);

export async function noticesOf(her, kind) {
  const { notifications } = await her.get('/notifications?limit=100');
  return notifications.filter((notice) => notice.kind === kind);
}

export async function stockOf(viewer, pieces) {
  const counts = [];
  for (const { itemId, size } of pieces) {
    const { item } = await viewer.get(`/items/${itemId}`);
    counts.push(item.sizes.find((row) => row.size === size).stock);
  }
  return counts;
}

export async function startReturn(her, shipment, itemIds) {
  return (await her.post(`/shipments/${shipment.id}/returns`, { itemIds })).return;
}

/** Checks a return in. `findings` holds, by item id, what differs from a piece in good condition. */
export async function checkIn(ops, started, findings = {}) {
  const items = started.itemIds.map((itemId) => ({
    itemId,
    condition: 'good',
    ...findings[itemId],
  }));
  return (await ops.post(`/staff/returns/${started.id}/receive`, { items })).return;
}

export const clean = (ops, received) => ops.post(`/staff/returns/${received.id}/clean`);

export function moveTo(ops, shipment, status, trackingCode) {
  return ops.patch(`/staff/shipments/${shipment.id}`, { status, trackingCode });
}

export function setStock(ops, item, size, stock) {
  return ops.put(`/staff/items/${item.id}/stock`, { size, stock });
}

export const setStatus = (ops, item, status) => ops.patch(`/staff/items/${item.id}`, { status });

/** Retires every style, so that a test sees only the ones that it adds. */
export function emptyCatalog(world) {
  return world.context.db.rows(`update items set status = 'retired' where status <> 'retired'`);
}

/** Follows `nextCursor` to the end, and returns the whole list. */
export async function allPages(client, path, listName = 'items') {
  const rows = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await client.get(`${path}&cursor=${cursor}`);
    rows.push(...page[listName]);
    cursor = page.nextCursor;
  }
  return rows;
}
