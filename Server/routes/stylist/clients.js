import { z } from 'zod';
import { described } from '../../middleware/described.js';
import { pageQuery } from '../../middleware/input.js';
import { STYLISTS } from '../../services/accounts/roles.js';
import { findItem, withItems } from '../../services/catalog/memory/snapshot.js';
import { readEntries } from '../../services/closet/entries.js';
import { listHeldPieces } from '../../services/standing/standing.js';
import { findClient, listChats } from '../../services/stylist/clients.js';
import { addPick, listPicks, removePick } from '../../services/stylist/picks.js';
import * as records from '../records.js';

const { count, id, item, pageOf, text, time } = records;

const chat = z.object({
  id,
  member: records.person,
  lastText: text,
  lastMessageAt: time,
  waitingSince: time.nullable(),
});

const CHATS = { ...pageOf('chats', chat), unanswered: count };
const CLIENT = {
  pieces: z.array(records.heldPiece.extend({ item })),
  member: records.client,
  entries: z.array(records.entry),
  picks: z.array(item),
};

export function stylistRoutes(api, context) {
  api.get(
    '/stylist/chats',
    described('List chats, unanswered first', { roles: STYLISTS, query: pageQuery, reply: CHATS }),
    async ({ input }, response) => response.json(await listChats(context, input)),
  );

  api.get(
    '/stylist/members/:memberId',
    described('Read a member’s fit profile, closet and picks', { roles: STYLISTS, reply: CLIENT }),
    async ({ params }, response) => {
      const member = await findClient(context, params.memberId);
      const entries = await withItems(context, await readEntries(context, member.id));
      const pieces = await withItems(context, await listHeldPieces(context, member.id));
      response.json({ member, entries, pieces, picks: await listPicks(context, member) });
    },
  );

  api.put(
    '/stylist/members/:memberId/picks/:itemId',
    described('Add a pick to a member’s For You', { roles: STYLISTS }),
    async ({ member, params }, response) => {
      await addPick(context, member, params.memberId, await findItem(context, params.itemId));
      response.json({});
    },
  );

  api.delete(
    '/stylist/members/:memberId/picks/:itemId',
    described('Take a pick back', { roles: STYLISTS }),
    async ({ params }, response) => {
      await removePick(context, params.memberId, params.itemId);
      response.json({});
    },
  );
}
