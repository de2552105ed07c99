import { fitSummary } from '@clothing-rental/rules/reviews';
import { useNavigation } from '@react-navigation/native';
import { useOwnReview, useReviews } from '../../hooks/data/useReviews';
import { Button } from '../controls/Button';
import { Column, Row, Section } from '../layout/Boxes';
import { Icon } from '../layout/Icon';
import { Text } from '../layout/Text';
import { Note } from '../status/Notes';
import { ReviewCard } from './ReviewCard';

const REVIEWS_SHOWN = 3;

export function FitSummary({ itemId }) {
  const counts = useReviews(itemId).firstPage?.fitCounts;
  const summary = counts && fitSummary(counts);
  if (!summary) return null;
  return (
    <Row gap={6} top>
      <Icon name="tape-measure" size={18} />
      <Column grow>
        <Text variant="label">{summary}</Text>
      </Column>
    </Row>
  );
}

function WriteButton({ itemId }) {
  const navigation = useNavigation();
  const { data } = useOwnReview(itemId);
  if (!data?.sizeRented) return null;
  return (
    <Button
      kind="text"
      label={data.review ? 'Edit your review' : 'Write a review'}
      onPress={() => navigation.navigate('ReviewForm', { itemId })}
    />
  );
}

function HiddenReviewNote({ itemId }) {
  if (useOwnReview(itemId).data?.review?.status !== 'reported') return null;
  return (
    <Note text="Members reported your review. It is hidden until our staff have looked at it." />
  );
}

export function ItemReviews({ itemId }) {
  const navigation = useNavigation();
  const { data, rows } = useReviews(itemId);
  if (!data) return null;

  return (
    <Section title="Fit reviews" action={<WriteButton itemId={itemId} />}>
      <HiddenReviewNote itemId={itemId} />
      {rows.length === 0 && (
        <Text variant="small" tone="secondary">
          Nobody has reviewed this piece yet.
        </Text>
      )}
      {rows.slice(0, REVIEWS_SHOWN).map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {rows.length > REVIEWS_SHOWN && (
        <Button
          kind="secondary"
          small
          label="See all reviews"
          onPress={() => navigation.push('Reviews', { itemId })}
        />
      )}
    </Section>
  );
}
