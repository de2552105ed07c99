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
import { MEMBERS } from '../services/accounts/roles.js';
import { endSession, setPushToken } from '../services/accounts/sessions.js';
import { withVisibleTestCard } from '../services/billing/testCards.js';
import * as records from './records.js';

const neverSendChangeSchema = z.object({ entry: neverSendEntry, listed: flag('listed') });

const MEMBER = { member: records.member };
const SIGNED_OUT = { token: z.null(), ...MEMBER };

export function accountRoutes(api, context) {
  const shown = (member, changes) => ({
    member: withVisibleTestCard(context, { ...member, ...changes }),
  });
  const signedOut = (member) => ({ token: null, ...shown(member, { pushToken: null }) });

  api.get('/members/me', described('Read the profile', { reply: MEMBER }), (request, response) => {
    response.json(shown(request.member));
  });

  api.patch(
    '/members/me',
    described('Change the profile', { body: memberChangesSchema, reply: MEMBER }),
    async ({ member, input }, response) => {
      response.json(shown(member, await updateMember(context, member.id, input)));
    },
  );

  api.patch(
    '/members/me/never-send',
    described('Add or remove a never-send entry', { body: neverSendChangeSchema, reply: MEMBER }),
    async ({ member, input: { entry, listed } }, response) => {
      response.json(shown(member, await setNeverSend(context, member.id, entry, listed)));
    },
  );

  api.put(
    '/members/me/push-token',
    described('Set or remove this device’s push token', { body: pushTokenSchema }),
    async ({ sessionId, input }, response) => {
      await setPushToken(context, sessionId, input.pushToken);
      response.json({});
    },
  );

  api.put(
    '/members/me/email',
    rateLimit(context, 'passwordChecks'),
    described('Mail a code to a new address', { body: emailChangeSchema, reply: MEMBER }),
    async ({ member, input }, response) => {
      response.json(shown(member, await beginEmailChange(context, member, input)));
    },
  );

  api.delete(
    '/members/me/pending-email',
    described('Keep the old address', { reply: MEMBER }),
    async ({ member }, response) => {
      response.json(shown(member, await cancelEmailChange(context, member)));
    },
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
    described('Confirm an address with its mailed code', { body: codeSchema, reply: MEMBER }),
    async ({ member, input }, response) => {
      response.json(shown(member, await confirmEmail(context, member, input.code)));
    },
  );

  api.put(
    '/members/me/password',
    rateLimit(context, 'passwordChecks'),
    described('Change the password, and end other sessions', { body: passwordChangeSchema }),
    async ({ member, sessionId, input }, response) => {
      await changePassword(context, { id: sessionId, memberId: member.id }, input);
      response.json({});
    },
  );

  api.post(
    '/auth/logout',
    described('Sign out', { reply: SIGNED_OUT }),
    async ({ member, sessionId }, response) => {
      await endSession(context, sessionId);
      response.json(signedOut(member));
    },
  );

  api.delete(
    '/account',
    described('Delete the account', { roles: MEMBERS, reply: SIGNED_OUT }),
    async ({ member }, response) => {
      await deleteAccount(context, member.id);
      response.json(signedOut(member));
    },
  );
}
