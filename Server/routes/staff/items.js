import {
  itemChangesSchema,
  itemFields,
  newItemSchema,
  stockChangeSchema,
} from '@clothing-rental/rules/schemas/catalog';
import { described } from '../../middleware/described.js';
import { replyOnce } from '../../middleware/idempotency.js';
import { pageQuery, searchPageQuery } from '../../middleware/input.js';
import { findItem } from '../../services/catalog/memory/snapshot.js';
import { damageFlags, garmentsAway, stockLedger } from '../../services/inventory/history.js';
import { countOneSize, createItem, updateItem } from '../../services/inventory/items.js';
import { listInventory } from '../../services/inventory/search.js';
import { previewSummary } from '../../services/reviews/previewSummary.js';
import { itemIdOf } from '../ids.js';

const inventoryQuery = searchPageQuery.extend({ status: itemFields.shape.status.optional() });

export function staffItemRoutes(api, context) {
  const historyBy = (list) => async (request, response) => {
    const item = await findItem(context, itemIdOf(request));
    response.json(await list(context, item.id, request.input));
  };

  async function shown(itemId) {
    const item = await findItem(context, itemId);
    const away = await garmentsAway(context, itemId);
    return { item: { ...item, away, previews: await previewSummary(context, itemId) } };
  }

  api.get(
    '/staff/items',
    described('List the inventory', { query: inventoryQuery }),
    async (request, response) => {
      response.json(await listInventory(context, request.input));
    },
  );

  api.post(
    '/staff/items',
    described('Add an item', { body: newItemSchema, status: 201 }),
    (request, response) => {
      const { member, input } = request;
      return replyOnce(context, request, response, {
        commit: (context) => createItem(context, member.id, input),
        present: shown,
      });
    },
  );

  api.get(
    '/staff/items/:itemId',
    described('Read an item with its garments away and its preview ratings'),
    async (request, response) => {
      response.json(await shown(itemIdOf(request)));
    },
  );

  api.patch(
    '/staff/items/:itemId',
    described('Change an item', { body: itemChangesSchema }),
    async (request, response) => {
      await updateItem(context, request.member.id, itemIdOf(request), request.input);
      response.json(await shown(itemIdOf(request)));
    },
  );

  api.put(
    '/staff/items/:itemId/stock',
    described('Set one size’s stock', { body: stockChangeSchema }),
    async (request, response) => {
      await countOneSize(context, request.member.id, itemIdOf(request), request.input);
      response.json(await shown(itemIdOf(request)));
    },
  );

  api.get(
    '/staff/items/:itemId/ledger',
    described('List an item’s stock changes', { query: pageQuery }),
    historyBy(stockLedger),
  );
  api.get(
    '/staff/items/:itemId/damage',
    described('List an item’s damage flags', { query: pageQuery }),
    historyBy(damageFlags),
  );
}
