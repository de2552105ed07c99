import { stylistsOnly } from '../../middleware/access.js';
import { described } from '../../middleware/described.js';
import { pageQuery } from '../../middleware/input.js';
import { findItem, withItems } from '../../services/catalog/memory/snapshot.js';
import { readEntries } from '../../services/closet/entries.js';
import { listHeldPieces } from '../../services/standing/standing.js';
import { findClient, listChats } from '../../services/stylist/clients.js';
import { addPick, listPicks, removePick } from '../../services/stylist/picks.js';
import { itemIdOf, memberIdOf } from '../ids.js';

export function stylistRoutes(api, context) {
  api.get(
    '/stylist/chats',
    stylistsOnly,
    described('List the chats, unanswered first', { query: pageQuery }),
    async ({ input }, response) => {
      response.json(await listChats(context, input));
    },
  );

  api.get(
    '/stylist/members/:memberId',
    stylistsOnly,
    described('Read a member’s fit profile, closet and picks'),
    async (request, response) => {
      const member = await findClient(context, memberIdOf(request));
      const entries = await withItems(context, await readEntries(context, member.id));
      const pieces = await withItems(context, await listHeldPieces(context, member.id));
      response.json({ member, entries, pieces, picks: await listPicks(context, member) });
    },
  );

  api.put(
    '/stylist/members/:memberId/picks/:itemId',
    stylistsOnly,
    described('Add a pick to a member’s For You'),
    async (request, response) => {
      const item = await findItem(context, itemIdOf(request));
      await addPick(context, request.member, memberIdOf(request), item);
      response.json({});
    },
  );

  api.delete(
    '/stylist/members/:memberId/picks/:itemId',
    stylistsOnly,
    described('Take a pick back'),
    async (request, response) => {
      await removePick(context, memberIdOf(request), itemIdOf(request));
      response.json({});
    },
  );
}
