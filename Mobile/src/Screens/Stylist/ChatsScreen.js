import { Avatar } from '../../Components/account/Avatar';
import { Touchable } from '../../Components/controls/Touchable';
import { Column, Row, SectionHeading, useCardStyle } from '../../Components/layout/Boxes';
import { Page } from '../../Components/layout/Page';
import { PagedList } from '../../Components/layout/PagedList';
import { Text } from '../../Components/layout/Text';
import { EmptyState } from '../../Components/status/EmptyState';
import { Pill } from '../../Components/status/Notes';
import { useChats } from '../../hooks/data/useStaffData';
import { formatAge } from '../../services/timeFormats';

function ChatRow({ chat: { member, lastText, lastMessageAt, waitingSince }, onOpen }) {
  return (
    <Touchable role="link" style={useCardStyle()} onPress={onOpen}>
      <Row top>
        <Avatar person={member} size={44} />
        <Column gap={4} grow>
          <Text variant="name" numberOfLines={1}>
            {member.displayName}
          </Text>
          <Text variant="small" tone={waitingSince ? 'text' : 'secondary'} numberOfLines={2}>
            {lastText || 'Suggested pieces'}
          </Text>
          {waitingSince ? (
            <Pill tone="warning" label={`Unanswered · ${formatAge(waitingSince)}`} />
          ) : (
            <Pill tone="success" label={`Answered · ${formatAge(lastMessageAt)}`} />
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

export function ChatsScreen({ navigation }) {
  const list = useChats();
  const unanswered = list.firstPage?.unanswered;
  return (
    <Page title="Inbox">
      <PagedList
        list={list}
        header={
          list.rows.length > 0 && (
            <SectionHeading>
              {unanswered > 0 ? `${unanswered} unanswered` : 'All answered'}
            </SectionHeading>
          )
        }
        renderRow={(chat) => (
          <ChatRow
            chat={chat}
            onOpen={() => navigation.navigate('ClientChat', { memberId: chat.id })}
          />
        )}
        empty={
          <EmptyState
            icon="chat-outline"
            message="No member has written yet. A new chat shows here as it starts."
            action="See the feed"
            onPress={() => navigation.navigate('Feed')}
          />
        }
      />
    </Page>
  );
}
