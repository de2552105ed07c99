import { LOOK_TAG_LIMIT } from '@clothing-rental/rules/feed';
import { useMessages } from '../../Context/MessagesContext';
import { usePages } from '../../hooks/data/useServerData';
import { feedApi } from '../../services/api/feed';
import * as queryKeys from '../../services/queryKeys';
import { ItemLineWithCheck } from '../catalog/ItemLine';
import { Button } from '../controls/Button';
import { toggled } from '../controls/Chips';
import { Card, Section } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { RowPlaceholders } from '../status/Placeholders';

function NoRentedItems({ rented }) {
  if (!rented.data && rented.fetchStatus === 'fetching') return <RowPlaceholders count={1} />;
  return (
    <Text variant="small" tone="secondary">
      {rented.data
        ? 'Pieces that you rent can be tagged here.'
        : 'Your pieces will show once you’re connected.'}
    </Text>
  );
}

export function TagPicker({ value, onChange }) {
  const rented = usePages(queryKeys.rentedItems(), feedApi.rentedItems, 'items');
  const { showError } = useMessages();

  function toggle(item) {
    const next = toggled(value, item.id);
    if (next.length <= LOOK_TAG_LIMIT) onChange(next);
    else showError({ message: `A Look can tag up to ${LOOK_TAG_LIMIT} pieces.` });
  }

  return (
    <Section title="Tag what you’re wearing">
      <Card>
        {rented.rows.length === 0 && <NoRentedItems rented={rented} />}
        {rented.rows.map((item) => (
          <ItemLineWithCheck
            key={item.id}
            item={item}
            isChecked={value.includes(item.id)}
            onToggle={() => toggle(item)}
          />
        ))}
        {rented.hasNextPage && (
          <Button kind="text" label="Show earlier pieces" onPress={rented.loadMore} />
        )}
      </Card>
    </Section>
  );
}
