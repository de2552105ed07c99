import { closetEntrySchema, closetItemsSchema } from '@clothing-rental/rules/schemas/shipping';
import { membersOnly } from '../middleware/access.js';
import { replyOnce } from '../middleware/idempotency.js';
import { bodyOf, idOf } from '../middleware/input.js';
import { editCloset, fillBox, readCloset } from '../services/closet/closet.js';

export function closetRoutes(api, context) {
  api.use('/closet', membersOnly);

  // Edits honor Idempotency-Key, which is how the app replays its offline queue only once.
  function editEntry(request, response, edit, item) {
    return replyOnce(context, request, response, {
      input: edit,
      async commit(inside) {
        const entries = await editCloset(inside, request.member.id, { ...edit, item });
        return entries.find((entry) => entry.itemId === item?.id);
      },
      present: (entry) => ({ entry: entry ? { memberId: request.member.id, ...entry } : null }),
    });
  }

  function editList(request, response, type) {
    const edit = { type, ...bodyOf(request, closetItemsSchema) };
    return replyOnce(context, request, response, {
      input: edit,
      async commit(inside) {
        await editCloset(inside, request.member.id, edit);
      },
      present: () => readCloset(context, request.member.id),
    });
  }

  api.get('/closet', async (request, response) => {
    response.json(await readCloset(context, request.member.id));
  });

  api.put('/closet/:itemId', async (request, response) => {
    const item = (await context.catalog.refresh()).item(idOf(request, 'itemId', 'piece'));
    await editEntry(
      request,
      response,
      { type: 'put', ...bodyOf(request, closetEntrySchema) },
      item,
    );
  });

  api.delete('/closet/:itemId', (request, response) => {
    const itemIds = [idOf(request, 'itemId', 'piece')];
    return editEntry(request, response, { type: 'remove', itemIds });
  });

  api.post('/closet/order', (request, response) => editList(request, response, 'order'));

  api.post('/closet/to-favorites', (request, response) =>
    editList(request, response, 'toFavorites'),
  );

  api.post('/closet/fill', async (request, response) => {
    const addedItemIds = await fillBox(context, request.member);
    response.json({ ...(await readCloset(context, request.member.id)), addedItemIds });
  });
}
