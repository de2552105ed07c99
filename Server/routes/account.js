import {
  memberChangesSchema,
  neverSendEntry,
  pushTokenSchema,
  signInSchema,
  signUpSchema,
} from '@clothing-rental/rules/schemas/account';
import { z } from 'zod';
import { bodyOf } from '../middleware/input.js';
import { rateLimit } from '../middleware/rateLimits.js';
import { checkCredentials, createAccount } from '../services/accounts/credentials.js';
import { setNeverSend, updateMember } from '../services/accounts/members.js';
import { endSession, setPushToken, startSession } from '../services/accounts/sessions.js';

const neverSendChangeSchema = z.object({ entry: neverSendEntry, listed: z.boolean() });

export function signInRoutes(api, context) {
  const byAddress = rateLimit(context, 'signInsByAddress');
  const byEmail = rateLimit(context, 'signInsByEmail');

  api.post('/auth/signup', byAddress, async (request, response) => {
    const member = await createAccount(context, bodyOf(request, signUpSchema));
    response.status(201).json(await startSession(context, member));
  });

  api.post('/auth/login', byAddress, byEmail, async (request, response) => {
    const member = await checkCredentials(context, bodyOf(request, signInSchema));
    response.json(await startSession(context, member));
  });
}

export function accountRoutes(api, context) {
  api.post('/auth/logout', async (request, response) => {
    await endSession(context, request.sessionId);
    response.json({ token: null, member: { ...request.member, pushToken: null } });
  });

  api.get('/members/me', (request, response) => {
    response.json({ member: request.member });
  });

  api.patch('/members/me', async (request, response) => {
    const changes = bodyOf(request, memberChangesSchema);
    const member = await updateMember(context, request.member.id, changes);
    response.json({ member: { ...request.member, ...member } });
  });

  api.patch('/members/me/never-send', async (request, response) => {
    const { entry, listed } = bodyOf(request, neverSendChangeSchema);
    const member = await setNeverSend(context, request.member.id, entry, listed);
    response.json({ member: { ...request.member, ...member } });
  });

  api.put('/members/me/push-token', async (request, response) => {
    await setPushToken(context, request.sessionId, bodyOf(request, pushTokenSchema).pushToken);
    response.json({});
  });
}
