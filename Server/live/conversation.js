import { forbidden, invalid, notFound, Refusal } from '@clothing-rental/rules/refusal';
import { id } from '@clothing-rental/rules/schemas/fields';
import { z } from 'zod';
import { checkRole, STYLISTS } from '../services/accounts/roles.js';
import { findSession } from '../services/accounts/sessions.js';
import { checkMaySee } from '../services/feed/access.js';

export const SIGNED_OUT = 4401;
const TOPIC_LIMIT = 50;

const topic = z.string().regex(/^(inbox|(look|thread|member):[^:]*)$/);

const messageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.literal('subscribe'), topic }),
  z.object({ type: z.literal('unsubscribe'), topic }),
  z.object({ type: z.literal('ping') }),
]);

function readMessage(data) {
  try {
    return messageSchema.parse(JSON.parse(data));
  } catch {
    throw invalid({ message: 'That is not a message that /live takes.' });
  }
}

async function checkMayHear(context, member, wanted) {
  if (wanted === 'inbox') return checkRole(member, STYLISTS);
  const [kind, subjectId] = wanted.split(':');
  if (id.safeParse(subjectId).data !== subjectId) throw notFound('topic');
  if (kind === 'look') return checkMaySee(context, member, subjectId);
  const isStylistInThread = kind === 'thread' && member.role === 'stylist';
  if (subjectId !== member.id && !isStylistInThread) {
    throw forbidden('forbidden', 'That topic is another member’s.');
  }
}

async function signIn(context, connections, connection, message) {
  const session = message.type === 'auth' && (await findSession(context, message.token));
  if (!session) throw new Refusal('signed_out', 'Sign in first.');
  connection.member = session.member;
  connections.join(connection, `session:${session.id}`);
  connections.join(connection, `pushes:${session.member.id}`);
  // A sign-out between the look-up and joining would have found no socket to close.
  if (!(await findSession(context, message.token))) connection.close(SIGNED_OUT);
  return { type: 'ready' };
}

async function answer(context, connections, connection, message) {
  if (!connection.member) return signIn(context, connections, connection, message);
  if (message.type === 'ping') return { type: 'pong' };
  if (message.type === 'auth') throw new Refusal('signed_in', 'This socket is signed in already.');
  if (message.type === 'unsubscribe') {
    connections.leave(connection, message.topic);
    return { type: 'unsubscribed', topic: message.topic };
  }
  if (connection.topics.size >= TOPIC_LIMIT) throw new Refusal('too_many', 'Too many topics.');
  await checkMayHear(context, connection.member, message.topic);
  connections.join(connection, message.topic);
  return { type: 'subscribed', topic: message.topic };
}

/** Answers one message from a client. Any refusal before sign-in closes the socket. */
export async function handleMessage(context, connections, connection, data) {
  let message;
  try {
    message = readMessage(data);
    connection.send(await answer(context, connections, connection, message));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    connection.send({ type: 'error', code: error.code, topic: message?.topic });
    if (!connection.member) connection.close(SIGNED_OUT);
  }
}
