/* What the server holds, in a form that a test can compare. */

export async function ledgerOf(member) {
  const { charges } = await member.get('/charges');
  return charges.map(({ kind, amount, status }) => `${kind} ${amount} ${status}`);
}

export async function pieceStates(member, box) {
  const { shipment } = await member.get(`/shipments/${box.id}`);
  return shipment.items.map((piece) => piece.state);
}

export async function previewRatingsOf(member) {
  const { ratings } = await member.get('/preview-ratings');
  return ratings.map(({ itemId, stars, wouldRent }) => [itemId, stars, wouldRent]);
}

export async function pushTokenCount(stage, member) {
  const query = 'select count(push_token)::int from sessions where member_id = $1';
  return (await stage.context.db.one(query, [member.id])).count;
}
