import { staffChangesSchema } from '@clothing-rental/rules/schemas/account';
import { described } from '../../middleware/described.js';
import { idOf } from '../../middleware/input.js';
import { liftSignInLimits } from '../../middleware/rateLimits.js';
import { giveNewPassword, listStaff, updateStaff } from '../../services/accounts/team.js';

const staffIdOf = (request) => idOf(request, 'staffId', 'staff account');

export function teamRoutes(api, context) {
  api.get('/staff/team', described('List the staff accounts'), async (_request, response) => {
    response.json({ staff: await listStaff(context), nextCursor: null });
  });

  api.patch(
    '/staff/team/:staffId',
    described('As a manager, deactivate, reactivate or promote a colleague', {
      body: staffChangesSchema,
    }),
    async (request, response) => {
      const { member, input } = request;
      response.json({ staffMember: await updateStaff(context, member, staffIdOf(request), input) });
    },
  );

  api.post(
    '/staff/team/:staffId/password',
    described('As a manager, give a colleague a new password'),
    async (request, response) => {
      const given = await giveNewPassword(context, request.member, staffIdOf(request));
      await liftSignInLimits(context, given.staffMember.email);
      response.json(given);
    },
  );
}
