import { staffChangesSchema } from '@clothing-rental/rules/schemas/account';
import { described } from '../../middleware/described.js';
import { liftSignInLimits } from '../../middleware/rateLimits.js';
import { OPS } from '../../services/accounts/roles.js';
import { giveNewPassword, listStaff, updateStaff } from '../../services/accounts/team.js';
import * as records from '../records.js';

const { pageOf, staffMember, text } = records;
const CHANGE = { roles: OPS, body: staffChangesSchema, reply: { staffMember } };
const NEW_PASSWORD = { roles: OPS, reply: { staffMember, password: text } };

export function teamRoutes(api, context) {
  api.get(
    '/staff/team',
    described('List the staff accounts', { roles: OPS, reply: pageOf('staff', staffMember) }),
    async (_request, response) => {
      response.json({ staff: await listStaff(context), nextCursor: null });
    },
  );

  api.patch(
    '/staff/team/:staffId',
    described('As a manager, deactivate, reactivate or promote a colleague', CHANGE),
    async ({ member, params, input }, response) => {
      response.json({ staffMember: await updateStaff(context, member, params.staffId, input) });
    },
  );

  api.post(
    '/staff/team/:staffId/password',
    described('As a manager, give a colleague a new password', NEW_PASSWORD),
    async ({ member, params }, response) => {
      const given = await giveNewPassword(context, member, params.staffId);
      await liftSignInLimits(context, given.staffMember.email);
      response.json(given);
    },
  );
}
