import { ITEM_STATUSES } from '@clothing-rental/rules/catalog';
import { capitalize } from '@clothing-rental/rules/text';
import { useState } from 'react';
import { ratingText } from '../../Components/catalog/ItemFacts';
import { ItemLine } from '../../Components/catalog/ItemLine';
import { ChipGroup } from '../../Components/controls/Chips';
import { IconButton } from '../../Components/controls/IconButton';
import { SearchBox } from '../../Components/controls/SearchBox';
import { Card } from '../../Components/layout/Boxes';
import { Page, Toolbar } from '../../Components/layout/Page';
import { PagedList } from '../../Components/layout/PagedList';
import { Text } from '../../Components/layout/Text';
import { ItemStatusPill } from '../../Components/staff/ItemStatus';
import { EmptyState } from '../../Components/status/EmptyState';
import { useStaffSearch } from '../../hooks/data/useStaffData';
import { staffApi } from '../../services/api/staff';

function shelfSummary({ sizes, styleCode }) {
  const total = sizes.reduce((sum, { stock }) => sum + stock, 0);
  return [`${total} on the shelf`, styleCode].filter(Boolean).join(' · ');
}

export function StockScreen({ navigation }) {
  const [status, setStatus] = useState('live');
  const { list, params, searchBox } = useStaffSearch('items', staffApi.items, () => ({ status }));
  const counts = list.firstPage?.counts;
  const addItem = () => navigation.navigate('ItemForm');

  // A style that seems to be missing may only have another status.
  const elsewhere = params.q && ITEM_STATUSES.find((name) => counts?.[name] > 0);
  const whenEmpty = elsewhere
    ? { action: `See ${counts[elsewhere]} ${elsewhere}`, onPress: () => setStatus(elsewhere) }
    : { action: 'Add a style', onPress: addItem };

  const renderRow = (item) => (
    <Card>
      <ItemLine
        item={item}
        role="link"
        detail={shelfSummary(item)}
        onPress={() => navigation.navigate('StockItem', { itemId: item.id })}
      >
        {item.status === 'incoming' && (
          <Text variant="small">
            {item.ratingCount > 0 ? `Previews: ${ratingText(item)}` : 'No preview ratings yet'}
          </Text>
        )}
        <ItemStatusPill item={item} />
      </ItemLine>
    </Card>
  );

  return (
    <Page
      title="Stock"
      actions={<IconButton icon="plus" tone="onHeader" label="Add a style" onPress={addItem} />}
    >
      <Toolbar>
        <SearchBox label="Name, brand or style code" {...searchBox} />
        <ChipGroup
          label="Status"
          options={ITEM_STATUSES}
          labelOf={(name) => `${capitalize(name)} ${counts?.[name] ?? ''}`}
          value={status}
          onChange={setStatus}
        />
      </Toolbar>
      <PagedList
        list={list}
        topKey={`${status} ${params.q}`}
        renderRow={renderRow}
        empty={<EmptyState icon="hanger" message={`No ${status} style is here.`} {...whenEmpty} />}
      />
    </Page>
  );
}
