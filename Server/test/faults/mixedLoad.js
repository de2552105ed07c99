import { randomUUID } from 'node:crypto';
import { apiClient } from '../../../testing/client.js';
import { eventually } from './shop.js';

const isOutcomeUnknown = (error) => error.status === undefined || error.status === 503;

/**
 * Has members join, ship, buy, upgrade, return and ship again, until it is stopped. Each request
 * is sent again, with its key, until a server answers it. Any refusal or 500 is a failure.
 * @param servers read on every try, so that its entries can be replaced
 */
export function startMixedLoad(world, servers, items, { members }) {
  const finished = [];
  const tries = { sent: 0, cutOff: 0 };
  let isStopping = false;

  function send({ token }, method, path, body) {
    const key = randomUUID();
    return eventually(async () => {
      tries.sent += 1;
      const client = apiClient(servers[tries.sent % servers.length].url, token);
      return client[method](path, body, { key }).catch((error) => {
        if (error.code === 'ECONNRESET' || error.status === 503) tries.cutOff += 1;
        throw error;
      });
    }, isOutcomeUnknown);
  }

  async function ship(her, wanted) {
    const pieces = wanted.map(({ id }) => ({ itemId: id, size: 'M' }));
    for (const { itemId, size } of pieces) await send(her, 'put', `/closet/${itemId}`, { size });
    return (await send(her, 'post', '/shipments', { items: pieces })).shipment;
  }

  async function deliver(ops, { id }) {
    const path = `/staff/shipments/${id}`;
    await send(ops, 'patch', path, { status: 'packing' });
    await send(ops, 'patch', path, { status: 'shipped', trackingCode: 'TRACK1' });
    await send(ops, 'patch', path, { status: 'delivered' });
  }

  async function sendBack(her, ops, shipment) {
    const { return: started } = await send(her, 'post', `/shipments/${shipment.id}/returns`, {});
    const checked = started.itemIds.map((itemId) => ({ itemId, condition: 'good' }));
    await send(ops, 'post', `/staff/returns/${started.id}/receive`, { items: checked });
    await send(ops, 'post', `/staff/returns/${started.id}/clean`);
  }

  /** She buys the first of the four items, and ends with the second at home. */
  async function liveOneMembership() {
    const her = await eventually(() => world.member({ plan: null }), isOutcomeUnknown);
    const ops = await eventually(() => world.staff('ops'), isOutcomeUnknown);
    await send(her, 'post', '/subscription', { planId: 'four' });
    const firstBox = await ship(her, items);
    await deliver(ops, firstBox);
    const piece = { shipmentId: firstBox.id, itemId: items[0].id };
    const { purchase } = await send(her, 'post', '/purchases', piece);
    await send(her, 'patch', '/subscription', { planId: 'seven' });
    await sendBack(her, ops, firstBox);
    await send(her, 'patch', '/subscription', { planId: 'unlimited' });
    const secondBox = await ship(her, [items[1]]);
    finished.push({ her, shipmentIds: [secondBox.id, firstBox.id], purchaseId: purchase.id });
  }

  async function keepGoing() {
    while (!isStopping) await liveOneMembership();
  }

  const running = Promise.allSettled(Array.from({ length: members }, keepGoing));

  return {
    /** Resolves, once those under way are through, to what was acknowledged to each member. */
    async stop() {
      isStopping = true;
      const failure = (await running).find(({ status }) => status === 'rejected');
      if (failure) throw failure.reason;
      return { finished, ...tries };
    },
  };
}
