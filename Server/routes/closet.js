import {
  closetEntrySchema,
  closetItemsSchema,
  fillSchema,
} from '@clothing-rental/rules/schemas/shipping';
import { z } from 'zod';
import { described } from '../middleware/described.js';
import { replyOnceInStatement } from '../middleware/idempotency.js';
import { MEMBERS } from '../services/accounts/roles.js';
import { findItem } from '../services/catalog/memory/snapshot.js';
import { editCloset, presentCloset, readCloset } from '../services/closet/closet.js';
import { fillBox } from '../services/closet/fill.js';
import * as records from './records.js';

const { count, entry, flag, id, text } = records;

const CLOSET = {
  entries: z.array(entry),
  ship: z.object({ enabled: flag, reason: text.nullable(), message: text }),
  standing: z.object({ itemsOut: count, returnPending: flag }),
};

// The key is how the app replays its offline queue only once.
const EDIT = { roles: MEMBERS, idempotent: true };
const LIST_EDIT = { ...EDIT, body: closetItemsSchema, reply: CLOSET };

export function closetRoutes(api, context) {
  /** @param present makes the reply from the entries after the edit */
  function applyEdit(request, response, { item, ...edit }, present) {
    return replyOnceInStatement(context, request, response, {
      input: edit,
      change: (keyFor) =>
        editCloset(context, request.member.id, { ...edit, item }, async (entries) =>
          keyFor(await present(entries)),
        ),
    });
  }

  const editList = (type) => (request, response) => {
    const present = (entries) => presentCloset(context, request.member.id, entries);
    return applyEdit(request, response, { type, ...request.input }, present);
  };

  api.get(
    '/closet',
    described('Read the closet and whether it can ship', { roles: MEMBERS, reply: CLOSET }),
    async ({ member }, response) => response.json(await readCloset(context, member.id)),
  );

  api.put(
    '/closet/:itemId',
    described('Add or resize an entry', { ...EDIT, body: closetEntrySchema, reply: { entry } }),
    async (request, response) => {
      const { member, params, input } = request;
      const item = await findItem(context, params.itemId);
      await applyEdit(request, response, { type: 'put', ...input, item }, (entries) => ({
        entry: { memberId: member.id, ...entries.find(({ itemId }) => itemId === item.id) },
      }));
    },
  );

  api.delete(
    '/closet/:itemId',
    described('Remove an entry', { ...EDIT, reply: { entry: z.null() } }),
    (request, response) => {
      const edit = { type: 'remove', itemIds: [request.params.itemId] };
      return applyEdit(request, response, edit, () => ({ entry: null }));
    },
  );

  api.post('/closet/order', described('Reorder the closet', LIST_EDIT), editList('order'));
  api.post(
    '/closet/to-favorites',
    described('Move to Favorites', LIST_EDIT),
    editList('toFavorites'),
  );

  api.post(
    '/closet/fill',
    described('Fill the box with the best-ranked pieces', {
      roles: MEMBERS,
      body: fillSchema,
      reply: { ...CLOSET, addedItemIds: z.array(id) },
    }),
    async ({ member, input }, response) => {
      const addedItemIds = await fillBox(context, member, input.exceptItemIds);
      response.json({ ...(await readCloset(context, member.id)), addedItemIds });
    },
  );
}
