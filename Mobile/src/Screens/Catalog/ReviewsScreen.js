import { Page } from '../../Components/layout/Page';
import { PagedList } from '../../Components/layout/PagedList';
import { FitSummary } from '../../Components/reviews/ItemReviews';
import { ReviewCard } from '../../Components/reviews/ReviewCard';
import { EmptyState } from '../../Components/status/EmptyState';
import { useReviews } from '../../hooks/data/useReviews';

export function ReviewsScreen({ route }) {
  const { itemId } = route.params;
  return (
    <Page title="Fit reviews">
      <PagedList
        list={useReviews(itemId)}
        header={<FitSummary itemId={itemId} />}
        renderRow={(review) => <ReviewCard key={review.id} review={review} />}
        empty={<EmptyState icon="tape-measure" message="Nobody has reviewed this piece yet." />}
      />
    </Page>
  );
}
