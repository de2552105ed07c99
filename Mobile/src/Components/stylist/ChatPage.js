import { messageSchema, MESSAGE_LIMIT } from '@clothing-rental/rules/schemas/chat';
import { useRef } from 'react';
import { useMember } from '../../Context/SessionContext';
import { Button } from '../controls/Button';
import { Composer } from '../forms/Composer';
import { Page, Scroll } from '../layout/Page';
import { isWithheld, Loaded } from '../status/Loaded';
import { RowPlaceholders } from '../status/Placeholders';
import { SentMessage, UnsentMessage } from './Bubbles';

/** Keeps the latest message in view as it arrives and as the keyboard opens. */
function useAutoScroll(latestKey) {
  const ref = useRef(null);
  const followedKey = useRef(null);
  const showEnd = () => ref.current?.scrollToEnd({ animated: false });

  function onContentSizeChange() {
    // Loading earlier messages also makes the content grow, and must not scroll away from them.
    if (followedKey.current !== latestKey) showEnd();
    followedKey.current = latestKey;
  }
  return { ref, onContentSizeChange, onLayout: showEnd };
}

/**
 * A chat, for either side of it.
 * @param chat from `useChat`
 * @param renderItem draws an attached piece, with its key
 * @param attachments what stands above the composer, and `leading` beside it
 */
export function ChatPage({ chat, renderItem, empty, attachments, leading, children, ...page }) {
  const isStylist = useMember().role === 'stylist';
  const { list, messages, unsent, draft } = chat;
  const failedCount = unsent.filter((outgoing) => !outgoing.isSending).length;
  const autoScroll = useAutoScroll([messages.at(-1)?.id, unsent.length, failedCount].join());

  function send() {
    const suggestedItemIds = draft.items.map((item) => item.id);
    const { data } = messageSchema.safeParse({ text: draft.text, suggestedItemIds });
    if (data) chat.send(data.text);
  }

  const composer = !isWithheld(list) && (
    <>
      {attachments}
      <Composer
        label="Message"
        limit={MESSAGE_LIMIT}
        value={draft.text}
        leading={leading}
        onChangeText={(text) => chat.changeDraft({ text })}
        onSend={send}
      />
    </>
  );

  const renderMessages = () =>
    messages.map((message) => (
      <SentMessage
        key={message.id}
        message={message}
        isOwn={isStylist === (message.senderId !== message.threadId)}
        renderItem={renderItem}
      />
    ));

  return (
    <Page footer={composer} {...page}>
      <Scroll {...autoScroll}>
        {list.hasNextPage && (
          <Button
            kind="text"
            label="Show earlier messages"
            isBusy={list.isFetchingNextPage}
            onPress={list.loadMore}
          />
        )}
        <Loaded query={list} placeholder={<RowPlaceholders />}>
          {() => (messages.length + unsent.length > 0 ? renderMessages() : empty)}
        </Loaded>
        {unsent.map((outgoing) => (
          <UnsentMessage
            key={outgoing.key}
            outgoing={outgoing}
            renderItem={renderItem}
            onRetry={() => chat.retry(outgoing)}
            onDiscard={() => chat.discard(outgoing)}
          />
        ))}
      </Scroll>
      {children}
    </Page>
  );
}
