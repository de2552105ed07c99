import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useLiveTopic } from '../../Context/LiveContext';
import { useMember } from '../../Context/SessionContext';
import { isOutcomeUnknown } from '../../services/api/client';
import { stylistApi } from '../../services/api/stylist';
import { randomId } from '../../services/device/randomId';
import * as queryKeys from '../../services/queryKeys';
import { applyLive, refetchLatest } from '../../services/refreshing';
import { useDraft } from '../forms/useDraft';
import { usePages } from './useServerData';

const BLANK = { text: '', items: [], outbox: [] };

/** Whether one of the user's messages in the thread is this outgoing one. */
function isCopyOf({ text, items, afterId }, message) {
  const isLater = afterId !== null && Number(message.id) > afterId;
  const itemIds = items.map((item) => item.id);
  return isLater && message.text === text && String(message.suggestedItemIds) === String(itemIds);
}

function useMessageList(threadId) {
  const client = useQueryClient();
  const queryKey = queryKeys.chat(threadId);
  const list = usePages(queryKey, stylistApi.messages(threadId), 'messages');
  const catchUp = () => refetchLatest(client, queryKey);

  function add(message) {
    applyLive(client, queryKey, ({ pages: [latest, ...earlier], pageParams }) => ({
      pages: [{ ...latest, messages: [...latest.messages, message] }, ...earlier],
      pageParams,
    }));
  }

  useLiveTopic(`thread:${threadId}`, {
    catchUp,
    onMessage({ type, message }) {
      if (type === 'message' && message.threadId === threadId) add(message);
    },
  });

  const messages = [...list.rows].sort((first, second) => first.id - second.id);
  return { list, messages, add };
}

/**
 * A chat's live `messages`, oldest first; what the user is writing; and the `unsent` messages, each
 * of which stays on this device until the server has it, she discards it, or she is signed out.
 */
export function useChat(threadId) {
  const member = useMember();
  const { list, messages, add } = useMessageList(threadId);
  const [draft, changeDraft] = useDraft(queryKeys.chatDraft(threadId), BLANK);
  const mutationKey = queryKeys.sendMessage(threadId);

  const changeOutbox = (change) => changeDraft(({ outbox }) => ({ outbox: change(outbox) }));
  const discard = ({ key }) =>
    changeOutbox((outbox) => outbox.filter((other) => other.key !== key));

  const { mutate: deliver } = useMutation({
    mutationKey,
    scope: { id: threadId },
    mutationFn: ({ key, text, items }) =>
      stylistApi.send(key, threadId, { text, suggestedItemIds: items.map((item) => item.id) }),
    onSuccess(message, sent) {
      add(message);
      discard(sent);
    },
    onError(error, sent) {
      // The server would repeat a refusal under the same key.
      const key = isOutcomeUnknown(error) ? sent.key : randomId();
      const failed = { ...sent, key, problem: error.message };
      changeOutbox((outbox) => outbox.map((other) => (other.key === sent.key ? failed : other)));
    },
  });

  const keysInFlight = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables.key,
  });

  function send(text) {
    const afterId = list.data ? Number(messages.at(-1)?.id ?? 0) : null;
    const outgoing = { key: randomId(), text, items: draft.items, afterId };
    changeDraft(({ outbox }) => ({ ...BLANK, outbox: [...outbox, outgoing] }));
    deliver(outgoing);
  }

  const ownMessages = messages.filter(({ senderId }) => senderId === member.id);
  const pending = draft.outbox.map((outgoing) => ({
    ...outgoing,
    isSending: keysInFlight.includes(outgoing.key),
    hasArrived: ownMessages.some((message) => isCopyOf(outgoing, message)),
  }));
  const unsent = pending.filter(({ hasArrived }) => !hasArrived);

  // A message can arrive though the reply to sending it is lost.
  const arrivedKey = pending.find(({ hasArrived, isSending }) => hasArrived && !isSending)?.key;
  const forget = useEffectEvent((key) => discard({ key }));
  useEffect(() => {
    if (arrivedKey) forget(arrivedKey);
  }, [arrivedKey]);

  return { list, messages, unsent, draft, changeDraft, send, retry: deliver, discard };
}
