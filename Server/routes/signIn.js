import {
  emailSchema,
  passwordResetSchema,
  signInSchema,
  signUpSchema,
} from '@clothing-rental/rules/schemas/account';
import { described } from '../middleware/described.js';
import { liftSignInLimits, rateLimit } from '../middleware/rateLimits.js';
import { createAccount, signIn } from '../services/accounts/credentials.js';
import { inviteToConfirm } from '../services/accounts/emails.js';
import { mailResetCode, resetPassword } from '../services/accounts/passwords.js';
import { startSession } from '../services/accounts/sessions.js';
import { shownMember } from './shownMember.js';

export function signInRoutes(api, context) {
  const byAddress = rateLimit(context, 'signInsByAddress');
  const signedIn = ({ token, member }) => ({ token, member: shownMember(context, member) });

  api.post(
    '/auth/signup',
    byAddress,
    described('Create an account', { body: signUpSchema, status: 201, isPublic: true }),
    async ({ input }, response) => {
      const member = await createAccount(context, input);
      await inviteToConfirm(context, member);
      response.json(signedIn(await startSession(context, member)));
    },
  );

  api.post(
    '/auth/login',
    byAddress,
    rateLimit(context, 'signInsByEmail'),
    described('Sign in', { body: signInSchema, isPublic: true }),
    async ({ input }, response) => {
      response.json(signedIn(await signIn(context, input)));
    },
  );

  api.post(
    '/auth/reset-code',
    byAddress,
    rateLimit(context, 'resetCodesByEmail'),
    described('Mail a code for a new password', { body: emailSchema, isPublic: true }),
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
      const session = await resetPassword(context, input);
      await liftSignInLimits(context, input.email);
      response.json(signedIn(session));
    },
  );
}
