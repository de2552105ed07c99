import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useLiveTopic } from '../../Context/LiveContext';
import { useMember } from '../../Context/SessionContext';
import { isOutcomeUnknown } from '../../services/api/client';
import { stylistApi } from '../../services/api/stylist';
import { randomId } from '../../services/device/randomId';
import { fetchAfresh } from '../../services/refreshing';
import { useDraft } from './useDraft';
import { usePages } from './useServerData';

const BLANK = { text: '', items: [], outbox: [] };

function useMessageList(threadId) {
  const client = useQueryClient();
  const queryKey = ['chat', threadId];
  const list = usePages(queryKey, stylistApi.messages(threadId), 'messages');
  const catchUp = () => fetchAfresh(client, queryKey);

  function add(message) {
    client.setQueryData(queryKey, (data) => {
      if (!data) return data;
      const [latest, ...earlier] = data.pages;
      const messages = [...latest.messages, message];
      return { ...data, pages: [{ ...latest, messages }, ...earlier] };
    });
    // A reply that is on its way may be from before this message.
    if (client.isFetching({ queryKey })) catchUp();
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
 * A chat's live `messages`, oldest first; what she is writing; and the `unsent` messages, each of
 * which stays on this device until the server has it or she discards it.
 */
export function useChat(threadId) {
  const member = useMember();
  const { list, messages, add } = useMessageList(threadId);
  const [draft, changeDraft] = useDraft(['chatDraft', threadId], BLANK);
  const mutationKey = ['chat', threadId];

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
    const afterId = Number(messages.at(-1)?.id ?? 0);
    const outgoing = { key: randomId(), text, items: draft.items, afterId };
    changeDraft(({ outbox }) => ({ ...BLANK, outbox: [...outbox, outgoing] }));
    deliver(outgoing);
  }

  // The socket often brings her message back before the reply to sending it does.
  const isEchoed = ({ text, afterId }) =>
    messages.some((sent) => sent.senderId === member.id && sent.id > afterId && sent.text === text);
  const unsent = draft.outbox
    .map((outgoing) => ({ ...outgoing, isSending: keysInFlight.includes(outgoing.key) }))
    .filter((outgoing) => !(outgoing.isSending && isEchoed(outgoing)));

  return { list, messages, unsent, draft, changeDraft, send, retry: deliver, discard };
}
