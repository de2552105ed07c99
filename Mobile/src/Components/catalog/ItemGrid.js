import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../layout/Boxes';
import { PagedList } from '../layout/PagedList';
import { GridPlaceholders } from '../status/Placeholders';
import { ItemCard } from './ItemCard';

function inPairs(items) {
  return items
    .map((left, index) => ({ id: left.id, left, right: items[index + 1] }))
    .filter((_pair, index) => index % 2 === 0);
}

/**
 * A list of pairs, since FlashList's own grid overlaps its rows when a row's taller card shrinks.
 */
export function ItemGrid({ list, rows: items = list.rows, showsReason, onOpen, ...pagedList }) {
  const pairs = useMemo(() => inPairs(items), [items]);
  const half = (item) => (
    <Column grow>
      {item && <ItemCard item={item} showsReason={showsReason} onOpen={onOpen} />}
    </Column>
  );

  return (
    <PagedList
      list={list}
      rows={pairs}
      placeholder={<GridPlaceholders />}
      renderRow={({ left, right }) => (
        <Row style={styles.pair}>
          {half(left)}
          {half(right)}
        </Row>
      )}
      {...pagedList}
    />
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'stretch' },
});
