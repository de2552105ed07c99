import { counted } from '@clothing-rental/rules/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../Context/MessagesContext';
import { useChange } from '../../hooks/data/useServerData';
import { staffApi } from '../../services/api/staff';
import * as queryKeys from '../../services/queryKeys';
import { RADIUS } from '../../theme/metrics';
import { ItemLine } from '../catalog/ItemLine';
import { Button } from '../controls/Button';
import { Strip } from '../controls/Chips';
import { Touchable } from '../controls/Touchable';
import { Byline } from '../feed/Byline';
import { PostAction } from '../feed/PostActions';
import { removing } from '../feed/postChoices';
import { Card, Column, Divider, Row } from '../layout/Boxes';
import { PagedList } from '../layout/PagedList';
import { Photo } from '../layout/Photo';
import { Text } from '../layout/Text';
import { ReviewContent } from '../reviews/ReviewCard';
import { EmptyState } from '../status/EmptyState';
import { Pill } from '../status/Notes';

function ReportedLook({ post: look }) {
  return (
    <>
      <Strip label="Photos">
        {look.photoUrls.map((url, index) => (
          <Photo key={url} url={url} isPrivate label={`Photo ${index + 1}`} style={styles.photo} />
        ))}
      </Strip>
      {look.caption !== '' && <Text>{look.caption}</Text>}
    </>
  );
}

function ReportedComment({ post: { text, look } }) {
  const navigation = useNavigation();
  const isLookHidden = look.status !== 'visible';
  return (
    <>
      <Text>{text}</Text>
      <Divider />
      <Touchable
        role="link"
        disabled={isLookHidden}
        onPress={() => navigation.push('LookDetail', { lookId: look.id })}
      >
        <Row>
          <Photo url={look.photoUrls[0]} isPrivate style={styles.thumbnail} />
          <Column gap={2} grow>
            <Text variant="label">
              {`On a ${isLookHidden ? 'hidden Look' : 'Look'} by ${look.author.displayName}`}
            </Text>
            <Text variant="small" tone="secondary" numberOfLines={2}>
              {look.caption}
            </Text>
          </Column>
        </Row>
      </Touchable>
    </>
  );
}

function ReportedReview({ post: review }) {
  return (
    <>
      <ReviewContent review={review} />
      {review.reportedTexts.map((text) => (
        <Column key={text} gap={2}>
          <Text variant="label">When it was reported, it said</Text>
          <Text>{text}</Text>
        </Column>
      ))}
      <Divider />
      <ItemLine item={review.item} />
    </>
  );
}

export const REPORT_KINDS = {
  looks: {
    label: 'Looks',
    Content: ReportedLook,
    none: 'No Look is waiting. One that three members report is hidden until you decide here.',
  },
  comments: {
    label: 'Comments',
    Content: ReportedComment,
    none: 'No comment is waiting. One comes here as soon as a member reports it.',
  },
  reviews: {
    label: 'Reviews',
    Content: ReportedReview,
    none: 'No review is waiting. One comes here as soon as a member reports it.',
  },
};

function ReportCard({ kind, post }) {
  const { Content } = REPORT_KINDS[kind];
  const { confirm, showError } = useMessages();
  const isHidden = post.status === 'reported';
  const whileUnhidden = post.isHiddenByAuthor ? 'Hidden by the Look’s author' : 'Still showing';
  const keep = useChange(() => staffApi.moderate(kind, post.id, 'visible'), {
    refreshes: queryKeys.afterPostAction,
    onSuccess: () => confirm(isHidden ? 'Restored' : 'Kept'),
    onError: showError,
  });

  return (
    <Card>
      <Byline post={post} />
      <Row wrap gap={8}>
        <Pill tone="danger" label={counted(post.reportCount, 'report')} />
        <Pill label={isHidden ? 'Hidden' : whileUnhidden} />
      </Row>
      <Content post={post} />
      <Row>
        <PostAction choice={removing(kind, post)} buttonLabel="Remove" />
        <Button
          small
          grow
          label={isHidden ? 'Restore' : 'Keep'}
          isBusy={keep.isPending}
          onPress={keep.mutate}
        />
      </Row>
    </Card>
  );
}

export function Reports({ kind, list, onSeeShipments }) {
  return (
    <PagedList
      list={list}
      renderRow={(post) => <ReportCard key={post.id} kind={kind} post={post} />}
      empty={
        <EmptyState
          icon="flag-outline"
          message={REPORT_KINDS[kind].none}
          action="See shipments"
          onPress={onSeeShipments}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 200, borderRadius: RADIUS.control },
  thumbnail: { width: 48, borderRadius: RADIUS.control },
});
