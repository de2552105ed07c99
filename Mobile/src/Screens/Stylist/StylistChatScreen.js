import { RentableItem } from '../../Components/feed/RentableItem';
import { EmptyState } from '../../Components/status/EmptyState';
import { ChatPage } from '../../Components/stylist/ChatPage';
import { useMember } from '../../Context/SessionContext';
import { useChat } from '../../hooks/data/useChat';
import { useMarkReadOnView } from '../../hooks/useMarkReadOnView';

export function StylistChatScreen() {
  useMarkReadOnView(({ kind }) => kind === 'stylist_message');
  return (
    <ChatPage
      title="Your stylist"
      chat={useChat(useMember().id)}
      renderItem={(item) => <RentableItem key={item.id} item={item} />}
      empty={
        <EmptyState
          icon="creation"
          message="Ask what to wear, or which size to take. Styling is free, and your stylist can see your fit profile and closet."
        />
      }
    />
  );
}
