import { SUGGESTION_LIMIT } from '@clothing-rental/rules/schemas/chat';
import { useState } from 'react';
import { Chip, Strip } from '../../Components/controls/Chips';
import { IconButton } from '../../Components/controls/IconButton';
import { EmptyState } from '../../Components/status/EmptyState';
import { Note } from '../../Components/status/Notes';
import { ChatPage } from '../../Components/stylist/ChatPage';
import { ClientItem, neverSendWarning } from '../../Components/stylist/ClientItem';
import { PieceFinder } from '../../Components/stylist/PieceFinder';
import { useChat } from '../../hooks/data/useChat';
import { useClient } from '../../hooks/data/useClient';

function Attachments({ items, client, onDetach }) {
  const ruledOut = items.filter((item) => neverSendWarning(item, client)).map(({ name }) => name);
  return (
    <>
      {ruledOut.length > 0 && (
        <Note
          role="alert"
          tone="danger"
          icon="cancel"
          text={`On her never-send list: ${ruledOut.join(', ')}.`}
        />
      )}
      <Strip>
        {items.map((item) => (
          <Chip
            key={item.id}
            icon="close"
            label={item.name}
            fullLabel={`Detach ${item.name}`}
            onPress={() => onDetach(item)}
          />
        ))}
      </Strip>
    </>
  );
}

export function ClientChatScreen({ navigation, route }) {
  const { memberId } = route.params;
  const client = useClient(memberId).data?.member;
  const chat = useChat(memberId);
  const [isFinding, setIsFinding] = useState(false);
  const { items } = chat.draft;
  const detach = (item) => chat.changeDraft({ items: items.filter(({ id }) => id !== item.id) });

  function buttonFor(item) {
    if (items.some(({ id }) => id === item.id)) {
      return { label: 'Attached', kind: 'primary', onPress: () => detach(item) };
    }
    return {
      label: 'Attach',
      disabled: items.length >= SUGGESTION_LIMIT,
      onPress: () => chat.changeDraft({ items: [...items, item] }),
    };
  }

  return (
    <ChatPage
      title={client?.displayName ?? 'Chat'}
      chat={chat}
      actions={
        <IconButton
          icon="card-account-details-outline"
          tone="onHeader"
          label="Her profile, closet and picks"
          onPress={() => navigation.navigate('Client', { memberId })}
        />
      }
      renderItem={(item) => client && <ClientItem key={item.id} item={item} client={client} />}
      empty={<EmptyState icon="chat-outline" message="No messages yet. Say hello." />}
      attachments={
        client &&
        items.length > 0 && <Attachments items={items} client={client} onDetach={detach} />
      }
      leading={
        <IconButton
          icon="hanger"
          tone="accent"
          label="Attach pieces"
          onPress={() => setIsFinding(true)}
        />
      }
    >
      {isFinding && client && (
        <PieceFinder
          title="Attach pieces"
          client={client}
          buttonFor={buttonFor}
          onClose={() => setIsFinding(false)}
        />
      )}
    </ChatPage>
  );
}
