import {
  memberChangesSchema,
  neverSendEntry,
  passwordChangeSchema,
  passwordResetSchema,
  pushTokenSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
} from '@clothing-rental/rules/schemas/account';
import { flag } from '@clothing-rental/rules/schemas/fields';
import { z } from 'zod';
import { membersOnly } from '../middleware/access.js';
import { described } from '../middleware/described.js';
import { rateLimit } from '../middleware/rateLimits.js';
import { createAccount, signIn } from '../services/accounts/credentials.js';
import { deleteAccount } from '../services/accounts/deletion.js';
import { setNeverSend, updateMember } from '../services/accounts/members.js';
import { changePassword, mailResetCode, resetPassword } from '../services/accounts/passwords.js';
import { endSession, setPushToken, startSession } from '../services/accounts/sessions.js';

const neverSendChangeSchema = z.object({ entry: neverSendEntry, listed: flag('listed') });

export function signInRoutes(api, context) {
  const byAddress = rateLimit(context, 'signInsByAddress');

  api.post(
    '/auth/signup',
    byAddress,
    described('Create an account', { body: signUpSchema, status: 201, isPublic: true }),
    async ({ input }, response) => {
      response.json(await startSession(context, await createAccount(context, input)));
    },
  );

  api.post(
    '/auth/login',
    byAddress,
    rateLimit(context, 'signInsByEmail'),
    described('Sign in', { body: signInSchema, isPublic: true }),
    async ({ input }, response) => {
      response.json(await signIn(context, input));
    },
  );

  api.post(
    '/auth/reset-code',
    byAddress,
    rateLimit(context, 'resetCodesByEmail'),
    described('Mail a code for a new password', { body: resetRequestSchema, isPublic: true }),
    async ({ input }, response) => {
      await mailResetCode(context, input.email);
      response.json({});
    },
  );

  api.post(
    '/auth/reset-password',
    byAddress,
    rateLimit(context, 'resetTriesByEmail'),
    described('Set a new password with a mailed code, and sign in', {
      body: passwordResetSchema,
      isPublic: true,
    }),
    async ({ input }, response) => {
      response.json(await resetPassword(context, input));
    },
  );
}

function profileRoutes(api, context) {
  api.get('/members/me', described('Read her profile'), ({ member }, response) => {
    response.json({ member });
  });

  api.patch(
    '/members/me',
    described('Change her profile', { body: memberChangesSchema }),
    async ({ member, input }, response) => {
      response.json({ member: { ...member, ...(await updateMember(context, member.id, input)) } });
    },
  );

  api.patch(
    '/members/me/never-send',
    described('Add or remove one never-send entry', { body: neverSendChangeSchema }),
    async ({ member, input }, response) => {
      const changed = await setNeverSend(context, member.id, input.entry, input.listed);
      response.json({ member: { ...member, ...changed } });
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
}

export function accountRoutes(api, context) {
  const signedOut = (member) => ({ token: null, member: { ...member, pushToken: null } });

  profileRoutes(api, context);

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
