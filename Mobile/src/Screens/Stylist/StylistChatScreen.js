import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { RentableItem } from '../../Components/feed/RentableItem';
import { EmptyState } from '../../Components/status/EmptyState';
import { ChatPage } from '../../Components/stylist/ChatPage';
import { useMember } from '../../Context/SessionContext';
import { useUpdates } from '../../Context/UpdatesContext';
import { useChat } from '../../hooks/data/useChat';
import { useMarkRead } from '../../hooks/useOpenUpdate';
import { updatesApi } from '../../services/api/updates';

// Seeing a message here is reading its update.
function useReadOnSight() {
  const isFocused = useIsFocused();
  const unreadId = useUpdates().unreadMessages[0]?.id;
  const { mutate: markRead } = useMarkRead(updatesApi.markRead);

  useEffect(() => {
    if (isFocused && unreadId) markRead(unreadId);
  }, [isFocused, unreadId, markRead]);
}

export function StylistChatScreen() {
  useReadOnSight();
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
