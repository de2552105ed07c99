import { useMessages } from '../../Context/MessagesContext';
import { useRatePreview } from '../../hooks/data/useCatalog';
import { usePages } from '../../hooks/data/useServerData';
import { catalogApi } from '../../services/api/catalog';
import * as queryKeys from '../../services/queryKeys';
import { Card, Row } from '../layout/Boxes';
import { PagedList } from '../layout/PagedList';
import { EmptyState } from '../status/EmptyState';
import { ItemLine } from '../catalog/ItemLine';
import { Stars, WouldRent } from './RatingControls';

function RatedCard({ saved }) {
  const { showError } = useMessages();
  const { item, stars, wouldRent } = saved;
  const save = useRatePreview(item, { onError: showError });

  if (item.status !== 'incoming') {
    const verdict = `${stars} of 5${wouldRent ? ', would rent' : ''}`;
    return (
      <Card>
        <ItemLine item={item} detail={`${verdict}. Out of preview, so this is final.`} />
      </Card>
    );
  }
  const rating = save.isPending ? save.variables : { stars, wouldRent };
  return (
    <Card>
      <ItemLine item={item} />
      <Row wrap spread gap={4}>
        <Stars rating={rating} onChange={save.mutate} />
        <WouldRent rating={rating} onChange={save.mutate} />
      </Row>
    </Card>
  );
}

export function RatedPreviews({ onSeeIncoming }) {
  const list = usePages(queryKeys.ratedPreviews(), catalogApi.ratedPreviews, 'ratings');
  return (
    <PagedList
      list={list}
      renderRow={(saved) => <RatedCard key={saved.itemId} saved={saved} />}
      empty={
        <EmptyState
          icon="star-outline"
          message="Styles that you rate wait here until they arrive."
          action="Rate incoming styles"
          onPress={onSeeIncoming}
        />
      }
    />
  );
}
