import {
  itemChangesSchema,
  itemFields,
  newItemSchema,
  stockChangeSchema,
} from '@clothing-rental/rules/schemas/catalog';
import { z } from 'zod';
import { described } from '../../middleware/described.js';
import { replyOnce } from '../../middleware/idempotency.js';
import { pageQuery, searchPageQuery } from '../../middleware/input.js';
import { OPS } from '../../services/accounts/roles.js';
import { findItem } from '../../services/catalog/memory/snapshot.js';
import { damageFlags, garmentsAway, stockLedger } from '../../services/inventory/history.js';
import { countOneSize, createItem, updateItem } from '../../services/inventory/items.js';
import { listInventory } from '../../services/inventory/search.js';
import { previewSummary } from '../../services/reviews/previewSummary.js';
import * as records from '../records.js';

const inventoryQuery = searchPageQuery.extend({ status: itemFields.shape.status.optional() });

const { condition, count, flag, id, pageOf, plus, serial, size, text, time } = records;

const away = z.object({
  size,
  out: count,
  cleaning: count,
  sold: count,
  retired: count,
  writtenOff: count,
});
const previews = z.object({
  ratingCount: count,
  avgStars: z.number().nullable(),
  wouldRentCount: count,
});
const damage = z.object({ shipmentId: id, size, condition, retired: flag, receivedAt: time });
const stockChange = z.object({
  id: serial,
  size,
  change: count,
  stockAfter: count,
  reason: text,
  shipmentId: id.nullable(),
  actorName: text.nullable(),
  createdAt: time,
});

const INVENTORY = { ...records.ITEMS, counts: z.record(text, count) };
const ITEM = { roles: OPS, reply: { item: plus(records.item, { away: z.array(away), previews }) } };
const HISTORY = { roles: OPS, query: pageQuery };

export function staffItemRoutes(api, context) {
  const historyBy = (list) => async (request, response) => {
    const item = await findItem(context, request.params.itemId);
    response.json(await list(context, item.id, request.input));
  };

  async function shown(itemId) {
    const item = await findItem(context, itemId);
    const away = await garmentsAway(context, itemId);
    return { item: { ...item, away, previews: await previewSummary(context, itemId) } };
  }

  api.get(
    '/staff/items',
    described('List the inventory', { roles: OPS, query: inventoryQuery, reply: INVENTORY }),
    async ({ input }, response) => response.json(await listInventory(context, input)),
  );

  api.post(
    '/staff/items',
    described('Add an item', { ...ITEM, body: newItemSchema, idempotent: true, status: 201 }),
    (request, response) =>
      replyOnce(context, request, response, {
        commit: (context) => createItem(context, request.member.id, request.input),
        present: shown,
      }),
  );

  api.get(
    '/staff/items/:itemId',
    described('Read an item with its garments away and its preview ratings', ITEM),
    async ({ params }, response) => response.json(await shown(params.itemId)),
  );

  api.patch(
    '/staff/items/:itemId',
    described('Change an item', { ...ITEM, body: itemChangesSchema }),
    async ({ member, params, input }, response) => {
      await updateItem(context, member.id, params.itemId, input);
      response.json(await shown(params.itemId));
    },
  );

  api.put(
    '/staff/items/:itemId/stock',
    described('Set one size’s stock', { ...ITEM, body: stockChangeSchema }),
    async ({ member, params, input }, response) => {
      await countOneSize(context, member.id, params.itemId, input);
      response.json(await shown(params.itemId));
    },
  );

  api.get(
    '/staff/items/:itemId/ledger',
    described('List an item’s stock changes', {
      ...HISTORY,
      reply: pageOf('entries', stockChange),
    }),
    historyBy(stockLedger),
  );

  api.get(
    '/staff/items/:itemId/damage',
    described('List an item’s damage flags', { ...HISTORY, reply: pageOf('flags', damage) }),
    historyBy(damageFlags),
  );
}
