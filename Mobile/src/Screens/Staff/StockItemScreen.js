import { useState } from 'react';
import { Prices } from '../../Components/catalog/ItemFacts';
import { ItemLine } from '../../Components/catalog/ItemLine';
import { IconButton } from '../../Components/controls/IconButton';
import { Segments } from '../../Components/controls/Segments';
import { Card, Column, Row } from '../../Components/layout/Boxes';
import { Page } from '../../Components/layout/Page';
import { PagedList } from '../../Components/layout/PagedList';
import { Text } from '../../Components/layout/Text';
import { ReviewCard } from '../../Components/reviews/ReviewCard';
import { ItemStatusMoves, ItemStatusPill } from '../../Components/staff/ItemStatus';
import { conditionLabel } from '../../Components/staff/PieceCheck';
import { PreviewRatings } from '../../Components/staff/PreviewRatings';
import { StockCounts } from '../../Components/staff/StockCounts';
import { Loaded } from '../../Components/status/Loaded';
import { usePages } from '../../hooks/data/useServerData';
import { useStaffItem } from '../../hooks/data/useStaffData';
import { reviewsApi } from '../../services/api/reviews';
import { staffApi } from '../../services/api/staff';
import * as queryKeys from '../../services/queryKeys';
import { formatMoment } from '../../services/timeFormats';

const REASONS = {
  import: 'Imported',
  count: 'Counted',
  shipped: 'Shipped',
  canceled: 'Box canceled',
  cleaned: 'Cleaned',
};

function HistoryCard({ title, details, figure }) {
  return (
    <Card>
      <Row>
        <Column gap={2} grow>
          <Text variant="label">{title}</Text>
          <Text variant="caption" tone="secondary">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Text variant="strong">{figure}</Text>
      </Row>
    </Card>
  );
}

const HISTORIES = {
  ledger: {
    pagesOf: staffApi.ledger,
    field: 'entries',
    none: 'No stock has moved yet.',
    renderRow: ({ reason, size, change, stockAfter, actorName, createdAt }) => (
      <HistoryCard
        title={`${REASONS[reason]}, size ${size}`}
        details={[formatMoment(createdAt), actorName, `${stockAfter} left`]}
        figure={`${change > 0 ? '+' : '−'}${Math.abs(change)}`}
      />
    ),
  },
  damage: {
    pagesOf: staffApi.damage,
    field: 'flags',
    none: 'No damage has been flagged.',
    renderRow: ({ condition, size, retired, receivedAt }) => (
      <HistoryCard
        title={`${conditionLabel(condition)}, size ${size}`}
        details={[formatMoment(receivedAt), retired && 'Garment retired']}
      />
    ),
  },
  reviews: {
    pagesOf: reviewsApi.list,
    field: 'reviews',
    none: 'Nobody has reviewed this style yet.',
    renderRow: (review) => <ReviewCard key={review.id} review={review} />,
  },
};

export function StockItemScreen({ navigation, route }) {
  const { itemId } = route.params;
  const query = useStaffItem(itemId);
  const [view, setView] = useState('ledger');
  const { pagesOf, field, none, renderRow } = HISTORIES[view];
  const history = usePages(queryKeys.staffItemHistory(itemId, view), pagesOf(itemId), field);

  const renderHeader = (item) => (
    <>
      <Card>
        <ItemLine item={item} photoWidth={96} detail={item.styleCode}>
          <ItemStatusPill item={item} />
        </ItemLine>
        <ItemStatusMoves item={item} />
      </Card>
      <PreviewRatings item={item} />
      <Prices item={item} />
      <StockCounts item={item} />
      <Segments
        label="History"
        options={{ ledger: 'Ledger', damage: 'Damage flags', reviews: 'Reviews' }}
        value={view}
        onChange={setView}
      />
    </>
  );

  const edit = () => navigation.navigate('ItemForm', { itemId });
  return (
    <Page
      title="Style"
      actions={
        <IconButton icon="pencil-outline" tone="onHeader" label="Edit style" onPress={edit} />
      }
    >
      <Loaded query={query}>
        {(item) => (
          <PagedList
            list={history}
            header={renderHeader(item)}
            renderRow={renderRow}
            empty={<Text tone="secondary">{none}</Text>}
          />
        )}
      </Loaded>
    </Page>
  );
}
