import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMember } from '../../Context/SessionContext';
import { useComments } from '../../hooks/data/useComments';
import { useRecord } from '../../hooks/data/useServerData';
import { feedApi } from '../../services/api/feed';
import { GUTTER } from '../../theme/metrics';
import { Card, Section, SectionHeading } from '../layout/Boxes';
import { Page } from '../layout/Page';
import { PagedList } from '../layout/PagedList';
import { PhotoPager } from '../layout/PhotoPager';
import { Text } from '../layout/Text';
import { isWithheld, Loaded } from '../status/Loaded';
import { LookByline } from './Byline';
import { CommentComposer } from './CommentComposer';
import { AnswerTally, CommentCard } from './Comments';

import { PostMenu } from './PostMenu';

function LookHeader({ look, comments, TaggedItem }) {
  return (
    <>
      <View style={styles.photos}>
        <PhotoPager urls={look.photoUrls} label={`Look by ${look.author.displayName}`} isPrivate />
      </View>
      <LookByline look={look} />
      {look.caption !== '' && <Text>{look.caption}</Text>}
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

/** A Look with its live comments. `TaggedItem` draws each piece, as members can rent and staff cannot. */
export function LookThread({ lookId, mayComment, TaggedItem }) {
  const navigation = useNavigation();
  const member = useMember();
  const query = useRecord(['look', lookId], () => feedApi.look(lookId));
  const comments = useComments(lookId);
  const list = useRef(null);
  const look = !isWithheld(query) && query.data;

  function showPosted(comment) {
    comments.add(comment);
    requestAnimationFrame(() => list.current?.scrollToEnd());
  }

  const menu = look && (
    <PostMenu
      post={look}
      what="Look"
      tone="onHeader"
      remove={() => feedApi.deleteLook(lookId)}
      onGone={() => navigation.isFocused() && navigation.goBack()}
    />
  );
  const composer = look && mayComment && (
    <CommentComposer
      lookId={lookId}
      offersQuickAnswers={look.askFeedback && look.author.id !== member.id}
      onPosted={showPosted}
    />
  );

  return (
    <Page title="Look" actions={menu} footer={composer}>
      <Loaded query={query}>
        {() => (
          <PagedList
            ref={list}
            list={comments}
            header={<LookHeader look={look} comments={comments.rows} TaggedItem={TaggedItem} />}
            renderRow={(comment) => <CommentCard key={comment.id} comment={comment} />}
            empty={<Text tone="secondary">No comments yet.</Text>}
          />
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  photos: { marginHorizontal: -GUTTER, marginTop: -GUTTER },
});
