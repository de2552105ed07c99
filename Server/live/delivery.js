import { audienceOf, readComment } from '../services/feed/comments.js';
import { noticeShownTo, NOTIFICATION_COLUMNS } from '../services/notifications/updates.js';
import { readMessage } from '../services/stylist/chat.js';
import { SIGNED_OUT } from './conversation.js';

function sendToAll(listeners, message) {
  for (const connection of listeners) connection.send(message);
}

function refreshInboxes(connections) {
  sendToAll(connections.on('inbox'), { type: 'changed', subject: 'chats' });
}

/** What this process does for its own sockets on each event that any process published. */
const DELIVERIES = {
  async notified({ db }, connections, event) {
    const connected = Object.keys(event.ids).filter((id) => connections.has(`pushes:${id}`));
    if (connected.length === 0) return;
    // Devices are looked up now, so one that has since signed out or lost its token gets nothing.
    const rows = await db.rows(
      `select ${NOTIFICATION_COLUMNS}, n.member_id, to_json(array(
         select s.id from sessions s
         where s.member_id = n.member_id and s.push_token is not null and s.expires_at > now()
       )) as session_ids
       from notifications n where n.id = any($1) and ${noticeShownTo('n.member_id')}`,
      [connected.map((memberId) => event.ids[memberId])],
    );
    for (const { memberId, sessionIds, ...notification } of rows) {
      const devices = sessionIds.flatMap((sessionId) => connections.on(`session:${sessionId}`));
      sendToAll(devices, { type: 'push', notification });
      sendToAll(connections.on(`member:${memberId}`), { type: 'changed', subject: 'updates' });
    }
  },

  async commented(context, connections, { lookId, commentId }) {
    const listeners = connections.on(`look:${lookId}`);
    const comment = listeners.length > 0 && (await readComment(context, commentId));
    if (!comment) return;
    const memberIds = listeners.map(({ member }) => member.id);
    const audience = await audienceOf(context, comment, memberIds);
    const allowed = listeners.filter(({ member }) => audience.has(member.id));
    sendToAll(allowed, { type: 'comment', comment });
  },

  commentDeleted(_context, connections, { lookId, commentId }) {
    sendToAll(connections.on(`look:${lookId}`), { type: 'comment_deleted', lookId, commentId });
  },

  async messaged(context, connections, { threadId, messageId }) {
    refreshInboxes(connections);
    const listeners = connections.on(`thread:${threadId}`);
    const message = listeners.length > 0 && (await readMessage(context, messageId));
    if (message) sendToAll(listeners, { type: 'message', message });
  },

  accountDeleted(_context, connections) {
    refreshInboxes(connections);
  },

  changed(_context, connections, { memberId, subject }) {
    sendToAll(connections.on(`member:${memberId}`), { type: 'changed', subject });
  },

  signedOut(_context, connections, { sessionId }) {
    for (const connection of connections.on(`session:${sessionId}`)) connection.close(SIGNED_OUT);
  },
};

export function deliver(context, connections, event) {
  return DELIVERIES[event.type](context, connections, event);
}
