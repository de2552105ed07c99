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
import { withVisibleTestCard } from '../services/billing/testCards.js';
import * as records from './records.js';

const SIGNED_IN = { token: records.text, member: records.member };

export function signInRoutes(api, context) {
  const byAddress = rateLimit(context, 'signInsByAddress');
  const shown = ({ token, member }) => ({ token, member: withVisibleTestCard(context, member) });
  const signsIn = { isPublic: true, reply: SIGNED_IN };

  api.post(
    '/auth/signup',
    byAddress,
    described('Create an account', { ...signsIn, body: signUpSchema, status: 201 }),
    async ({ input }, response) => {
      const member = await createAccount(context, input);
      await inviteToConfirm(context, member);
      response.json(shown(await startSession(context, member)));
    },
  );

  api.post(
    '/auth/login',
    byAddress,
    rateLimit(context, 'signInsByEmail'),
    described('Sign in', { ...signsIn, body: signInSchema }),
    async ({ input }, response) => response.json(shown(await signIn(context, input))),
  );

  api.post(
    '/auth/reset-code',
    byAddress,
    rateLimit(context, 'resetCodesByEmail'),
    described('Mail a code for a new password', { isPublic: true, body: emailSchema }),
    async ({ input }, response) => {
      await mailResetCode(context, input.email);
      response.json({});
    },
  );

  api.post(
    '/auth/reset-password',
    byAddress,
    rateLimit(context, 'resetTriesByEmail'),
    described('Set a new password with a code', { ...signsIn, body: passwordResetSchema }),
    async ({ input }, response) => {
      const session = await resetPassword(context, input);
      await liftSignInLimits(context, input.email);
      response.json(shown(session));
    },
  );
}
