import {
  closetEntrySchema,
  closetItemsSchema,
  fillSchema,
} from '@clothing-rental/rules/schemas/shipping';
import { membersOnly } from '../middleware/access.js';
import { described } from '../middleware/described.js';
import { replyOnce } from '../middleware/idempotency.js';
import { findItem } from '../services/catalog/memory/snapshot.js';
import { draftEdit, editCloset, presentCloset, readCloset } from '../services/closet/closet.js';
import { fillBox } from '../services/closet/fill.js';
import { itemIdOf } from './ids.js';

export function closetRoutes(api, context) {
  api.use('/closet', membersOnly);

  // Edits honor Idempotency-Key, which is how the app replays its offline queue only once.
  function editEntry(request, response, edit, item) {
    const memberId = request.member.id;
    const entryIn = (entries) => entries.find((entry) => entry.itemId === item?.id);
    const present = (entry) => ({ entry: entry ? { memberId, ...entry } : null });
    return replyOnce(context, request, response, {
      input: edit,
      commit: async (context) => entryIn(await editCloset(context, memberId, { ...edit, item })),
      present,
      async draft() {
        const { entries, store } = await draftEdit(context, memberId, { ...edit, item });
        return { body: present(entryIn(entries)), store };
      },
    });
  }

  const editList = (type) => (request, response) => {
    const memberId = request.member.id;
    const edit = { type, ...request.input };
    async function draft() {
      const { entries, store } = await draftEdit(context, memberId, edit);
      return { body: await presentCloset(context, memberId, entries), store };
    }
    return replyOnce(context, request, response, {
      input: edit,
      async commit(context) {
        await editCloset(context, memberId, edit);
      },
      present: () => readCloset(context, memberId),
      // A draft stores only the closet, and a move changes Favorites too.
      draft: type === 'toFavorites' ? null : draft,
    });
  };

  api.get(
    '/closet',
    described('Read her closet and whether it can ship'),
    async (request, response) => {
      response.json(await readCloset(context, request.member.id));
    },
  );

  api.put(
    '/closet/:itemId',
    described('Add an entry, or change its size', { body: closetEntrySchema }),
    async (request, response) => {
      const item = await findItem(context, itemIdOf(request));
      await editEntry(request, response, { type: 'put', ...request.input }, item);
    },
  );

  api.delete('/closet/:itemId', described('Remove an entry'), (request, response) => {
    const itemIds = [itemIdOf(request)];
    return editEntry(request, response, { type: 'remove', itemIds });
  });

  api.post(
    '/closet/order',
    described('Reorder her closet', { body: closetItemsSchema }),
    editList('order'),
  );

  api.post(
    '/closet/to-favorites',
    described('Move entries to Favorites', { body: closetItemsSchema }),
    editList('toFavorites'),
  );

  api.post(
    '/closet/fill',
    described('Fill her box with her best-ranked pieces', { body: fillSchema }),
    async (request, response) => {
      const addedItemIds = await fillBox(context, request.member, request.input.exceptItemIds);
      response.json({ ...(await readCloset(context, request.member.id)), addedItemIds });
    },
  );
}
