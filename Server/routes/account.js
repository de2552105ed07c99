import {
  codeSchema,
  emailChangeSchema,
  memberChangesSchema,
  neverSendEntry,
  passwordChangeSchema,
  pushTokenSchema,
} from '@clothing-rental/rules/schemas/account';
import { flag } from '@clothing-rental/rules/schemas/fields';
import { z } from 'zod';
import { membersOnly } from '../middleware/access.js';
import { described } from '../middleware/described.js';
import { rateLimit } from '../middleware/rateLimits.js';
import { deleteAccount } from '../services/accountDeletion.js';
import {
  beginEmailChange,
  cancelEmailChange,
  confirmEmail,
  mailConfirmCode,
} from '../services/accounts/emails.js';
import { setNeverSend, updateMember } from '../services/accounts/members.js';
import { changePassword } from '../services/accounts/passwords.js';
import { endSession, setPushToken } from '../services/accounts/sessions.js';
import { shownMember } from './shownMember.js';

const neverSendChangeSchema = z.object({ entry: neverSendEntry, listed: flag('listed') });

/** Replies with the member as `change(request)` leaves her. */
function replyWithMember(context, change) {
  return async (request, response) => {
    const member = { ...request.member, ...(await change(request)) };
    response.json({ member: shownMember(context, member) });
  };
}

function profileRoutes(api, context) {
  api.get('/members/me', described('Read her profile'), ({ member }, response) => {
    response.json({ member: shownMember(context, member) });
  });

  api.patch(
    '/members/me',
    described('Change her profile', { body: memberChangesSchema }),
    replyWithMember(context, ({ member, input }) => updateMember(context, member.id, input)),
  );

  api.patch(
    '/members/me/never-send',
    described('Add or remove one never-send entry', { body: neverSendChangeSchema }),
    replyWithMember(context, ({ member, input }) =>
      setNeverSend(context, member.id, input.entry, input.listed),
    ),
  );

  api.put(
    '/members/me/push-token',
    described('Set or remove this device’s push token', { body: pushTokenSchema }),
    async ({ sessionId, input }, response) => {
      await setPushToken(context, sessionId, input.pushToken);
      response.json({});
    },
  );
}

function emailRoutes(api, context) {
  api.put(
    '/members/me/email',
    rateLimit(context, 'passwordChecks'),
    described('Mail a code to a new address, which replaces the old one once confirmed', {
      body: emailChangeSchema,
    }),
    replyWithMember(context, ({ member, input }) => beginEmailChange(context, member, input)),
  );

  api.delete(
    '/members/me/pending-email',
    described('Keep the old address'),
    replyWithMember(context, ({ member }) => cancelEmailChange(context, member.id)),
  );

  api.post(
    '/members/me/email/code',
    rateLimit(context, 'confirmCodes'),
    described('Mail another code to the address that awaits one'),
    async ({ member }, response) => {
      await mailConfirmCode(context, member);
      response.json({});
    },
  );

  api.post(
    '/members/me/email/confirm',
    described('Confirm an address with its mailed code', { body: codeSchema }),
    replyWithMember(context, ({ member, input }) => confirmEmail(context, member, input.code)),
  );
}

export function accountRoutes(api, context) {
  const signedOut = (member) => ({
    token: null,
    member: shownMember(context, { ...member, pushToken: null }),
  });

  profileRoutes(api, context);
  emailRoutes(api, context);

  api.put(
    '/members/me/password',
    rateLimit(context, 'passwordChecks'),
    described('Change her password, and end her other sessions', { body: passwordChangeSchema }),
    async ({ member, sessionId, input }, response) => {
      await changePassword(context, { id: sessionId, memberId: member.id }, input);
      response.json({});
    },
  );

  api.post('/auth/logout', described('Sign out'), async ({ member, sessionId }, response) => {
    await endSession(context, sessionId);
    response.json(signedOut(member));
  });

  api.delete(
    '/account',
    membersOnly,
    described('Delete her account'),
    async ({ member }, response) => {
      await deleteAccount(context, member.id);
      response.json(signedOut(member));
    },
  );
}
