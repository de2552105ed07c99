import {
  itemChangesSchema,
  itemFields,
  newItemSchema,
  stockChangeSchema,
} from '@clothing-rental/rules/schemas/catalog';
import { replyOnce } from '../../middleware/idempotency.js';
import { bodyOf, idOf, pageQuery, queryOf, searchPageQuery } from '../../middleware/input.js';
import {
  damageFlags,
  garmentsAway,
  listInventory,
  stockLedger,
} from '../../services/inventory/reports.js';
import { countOneSize, createItem, updateItem } from '../../services/inventory/items.js';

import { previewSummary } from '../../services/reviews/previewSummary.js';

const inventoryQuery = searchPageQuery.extend({ status: itemFields.shape.status.optional() });

const itemIdOf = (request) => idOf(request, 'itemId', 'piece');

export function staffItemRoutes(staff, context) {
  const findItem = async (itemId) => (await context.catalog.refresh()).item(itemId);

  const historyBy = (list) => async (request, response) => {
    const item = await findItem(itemIdOf(request));
    response.json(await list(context, item.id, queryOf(request, pageQuery)));
  };

  async function shown(itemId) {
    const item = await findItem(itemId);
    const away = await garmentsAway(context, itemId);
    return { item: { ...item, away, previews: await previewSummary(context, itemId) } };
  }

  staff.get('/items', async (request, response) => {
    response.json(await listInventory(context, queryOf(request, inventoryQuery)));
  });

  staff.post('/items', (request, response) => {
    const input = bodyOf(request, newItemSchema);
    return replyOnce(context, request, response, {
      input,
      status: 201,
      commit: (inside) => createItem(inside, request.member.id, input),
      present: shown,
    });
  });

  staff.get('/items/:itemId', async (request, response) => {
    response.json(await shown(itemIdOf(request)));
  });

  staff.patch('/items/:itemId', async (request, response) => {
    const changes = bodyOf(request, itemChangesSchema);
    await updateItem(context, request.member.id, itemIdOf(request), changes);
    response.json(await shown(itemIdOf(request)));
  });

  staff.put('/items/:itemId/stock', async (request, response) => {
    const count = bodyOf(request, stockChangeSchema);
    await countOneSize(context, request.member.id, itemIdOf(request), count);
    response.json(await shown(itemIdOf(request)));
  });

  staff.get('/items/:itemId/ledger', historyBy(stockLedger));
  staff.get('/items/:itemId/damage', historyBy(damageFlags));
}
