import { invalid, notFound } from '@clothing-rental/rules/refusal';
import { counted } from '@clothing-rental/rules/text';
import { publish } from '../../database/events.js';
import { readPage } from '../../database/paging.js';
import { transaction } from '../../database/transaction.js';
import { lockMember } from '../accounts/members.js';
import { notify } from '../notifications/notify.js';
import { AUTHOR } from '../visibility.js';
import { findClient } from './clients.js';

const MESSAGES = `select c.*, ${AUTHOR} as sender
  from chat_messages c join members m on m.id = c.sender_id`;

/** A thread's id is its member's. It is open to her and to every stylist. */
async function checkMayChat(context, viewer, threadId) {
  if (viewer.role === 'stylist') await findClient(context, threadId);
  else if (viewer.id !== threadId) throw notFound('chat');
}

async function withSuggestedItems(context, messages) {
  const catalog = await context.catalog.refresh();
  return messages.map((message) => ({
    ...message,
    suggestedItems: message.suggestedItemIds.map((itemId) => catalog.item(itemId)),
  }));
}

export async function readMessage(context, messageId) {
  const rows = await context.db.rows(`${MESSAGES} where c.id = $1`, [messageId]);
  const [message = null] = await withSuggestedItems(context, rows);
  return message;
}

/** The first page holds the latest messages, and each page reads oldest first. */
export async function listMessages(context, viewer, threadId, page) {
  await checkMayChat(context, viewer, threadId);
  const select = `${MESSAGES} where c.thread_id = $1`;
  const { rows, nextCursor } = await readPage(context.db, select, [threadId], page, { by: 'id' });
  return { messages: await withSuggestedItems(context, rows.reverse()), nextCursor };
}

async function checkSuggestions({ db }, sender, itemIds) {
  if (itemIds.length === 0) return;
  if (sender.role !== 'stylist') {
    throw invalid({ suggestedItemIds: 'Only a stylist can attach pieces.' });
  }
  const live = await db.rows(`select id from items where id = any($1) and status = 'live'`, [
    itemIds,
  ]);
  if (live.length < itemIds.length) {
    throw invalid({ suggestedItemIds: 'Attach only pieces that are available to rent.' });
  }
}

async function moveInInbox({ db }, threadId, messageId, isAnswer) {
  await db.rows(
    `insert into chat_threads as thread (member_id, last_message_id, unanswered_id)
     values ($1, $2, case when not $3 then $2::bigint end)
     on conflict (member_id) do update set last_message_id = $2,
       unanswered_id = case when not $3 then coalesce(thread.unanswered_id, $2) end`,
    [threadId, messageId, isAnswer],
  );
}

/** Returns the message's id. */
export function sendMessage(context, sender, threadId, { text, suggestedItemIds }) {
  return transaction(context, async (context) => {
    await checkMayChat(context, sender, threadId);
    await checkSuggestions(context, sender, suggestedItemIds);
    // Locking the member before taking an id makes the thread's messages commit in the order of
    // their ids.
    await lockMember(context, threadId);
    const { id } = await context.db.one(
      `insert into chat_messages (thread_id, sender_id, text, suggested_item_ids, created_at)
       values ($1, $2, $3, $4, $5) returning id`,
      [threadId, sender.id, text, suggestedItemIds, context.now()],
    );
    const isAnswer = sender.role === 'stylist';
    await moveInInbox(context, threadId, id, isAnswer);
    await publish(context, { type: 'messaged', threadId, messageId: id });
    if (isAnswer) {
      await notify(context, [threadId], {
        kind: 'stylist_message',
        title: `${sender.displayName} wrote to you`,
        body: text || `${counted(suggestedItemIds.length, 'piece')} for you to look at.`,
        data: { threadId, messageId: id },
      });
    }
    return id;
  });
}
