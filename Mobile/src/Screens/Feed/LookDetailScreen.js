import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { LookByline } from '../../Components/feed/Byline';
import { CommentComposer } from '../../Components/feed/CommentComposer';
import { AnswerTally, CommentCard } from '../../Components/feed/Comments';
import { LikeButton } from '../../Components/feed/LikeButton';
import { MembersOnly } from '../../Components/feed/MembersOnly';
import { LookActions } from '../../Components/feed/PostActions';
import { TaggedItem } from '../../Components/feed/TaggedItem';
import { Card, Column, Row, Section, SectionHeading } from '../../Components/layout/Boxes';
import { Page } from '../../Components/layout/Page';
import { PagedList } from '../../Components/layout/PagedList';
import { PhotoPager } from '../../Components/layout/PhotoPager';
import { Text } from '../../Components/layout/Text';
import { isWithheld, Loaded } from '../../Components/status/Loaded';
import { useMember } from '../../Context/SessionContext';
import { useComments } from '../../hooks/data/useComments';
import { useMayPost } from '../../hooks/data/useFeed';
import { useRecord } from '../../hooks/data/useServerData';
import { feedApi } from '../../services/api/feed';
import * as queryKeys from '../../services/queryKeys';
import { GUTTER } from '../../theme/metrics';

function LookHeader({ look, comments }) {
  return (
    <>
      <View style={styles.photos}>
        <PhotoPager urls={look.photoUrls} label={`Look by ${look.author.displayName}`} isPrivate />
      </View>
      <Column gap={4}>
        <LookByline look={look} />
        <Row top>
          <Column grow style={styles.caption}>
            {look.caption !== '' && <Text>{look.caption}</Text>}
          </Column>
          <LikeButton look={look} />
        </Row>
      </Column>
      {look.taggedItems.length > 0 && (
        <Section title="In this Look">
          <Card>
            {look.taggedItems.map((item) => (
              <TaggedItem key={item.id} item={item} />
            ))}
          </Card>
        </Section>
      )}
      <SectionHeading>Comments</SectionHeading>
      <AnswerTally comments={comments} />
    </>
  );
}

function LookDetail({ lookId, onGone }) {
  const member = useMember();
  const mayComment = useMayPost();
  const record = useRecord(queryKeys.look(lookId), () => feedApi.look(lookId));
  const comments = useComments(lookId);
  // With the socket down only the comments are polled, and their refusal closes the Look too.
  const query = isWithheld(comments) ? comments : record;
  const list = useRef(null);
  const look = !isWithheld(query) && query.data;

  function showPosted(comment) {
    comments.add(comment);
    requestAnimationFrame(() => list.current?.scrollToEnd());
  }

  if (query.error?.status === 403) {
    return (
      <Page title="Look">
        <MembersOnly error={query.error} />
      </Page>
    );
  }

  const composer = look && mayComment && (
    <CommentComposer
      lookId={lookId}
      offersQuickAnswers={look.askFeedback && look.author.id !== member.id}
      onPosted={showPosted}
    />
  );

  return (
    <Page
      title="Look"
      actions={look && <LookActions look={look} onDone={onGone} />}
      footer={composer}
    >
      <Loaded query={query}>
        {() => (
          <PagedList
            ref={list}
            list={comments}
            header={<LookHeader look={look} comments={comments.rows} />}
            renderRow={(comment) => <CommentCard key={comment.id} comment={comment} look={look} />}
            empty={<Text tone="secondary">No comments yet.</Text>}
          />
        )}
      </Loaded>
    </Page>
  );
}

// A banner can put another Look on this screen, and nothing of the last must carry over.
export function LookDetailScreen({ navigation, route }) {
  const { lookId } = route.params;
  const leave = () => navigation.isFocused() && navigation.goBack();
  return <LookDetail key={lookId} lookId={lookId} onGone={leave} />;
}

const styles = StyleSheet.create({
  caption: { paddingTop: 10 },
  photos: { marginHorizontal: -GUTTER, marginTop: -GUTTER },
});
