import { described } from '../middleware/described.js';
import { pageQuery } from '../middleware/input.js';
import { MEMBERS } from '../services/accounts/roles.js';
import { block, listBlocked, unblock } from '../services/feed/blocks.js';
import * as records from './records.js';

const BLOCKED = records.pageOf('members', records.person);

export function blockRoutes(api, context) {
  const changeBy = (change) => async (request, response) => {
    await change(context, request.member.id, request.params.memberId);
    response.json({});
  };

  api.get(
    '/blocks',
    described('List the blocked members', { query: pageQuery, reply: BLOCKED }),
    async ({ member, input }, response) => {
      response.json(await listBlocked(context, member.id, input));
    },
  );

  api.put('/blocks/:memberId', described('Block a member', { roles: MEMBERS }), changeBy(block));
  api.delete('/blocks/:memberId', described('Unblock a member'), changeBy(unblock));
}
