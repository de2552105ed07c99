import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { idOf } from '../../hooks/data/useServerData';
import { GUTTER } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { keepRowsInOrder } from '../focus/rowOrder';
import { scrollStop } from '../focus/scrollStop';
import { Loaded } from '../status/Loaded';
import { RowPlaceholders } from '../status/Placeholders';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useEndRoom } from './EndRoom';

const HALF_GAP = 6;

function ListEnd({ list }) {
  if (list.isFetchingNextPage) return <ActivityIndicator style={styles.end} aria-label="Loading" />;
  if (list.error && list.hasNextPage) {
    return <Button kind="text" label="Couldn’t load more. Try again" onPress={list.loadMore} />;
  }
  return null;
}

/**
 * An endless list with its loading, empty and error states.
 * @param list from `usePages`
 * @param topKey the list goes back to its top when this changes
 */
export function PagedList({
  list,
  rows = list.rows,
  renderRow,
  header,
  footer,
  empty,
  placeholder = <RowPlaceholders />,
  topKey,
  ref,
}) {
  const ownRef = useRef(null);
  const listRef = ref ?? ownRef;
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, topKey]);

  return (
    <FlashList
      ref={listRef}
      {...scrollStop('List')}
      data={rows}
      keyExtractor={idOf}
      renderItem={({ item, index }) => (
        <View dataSet={{ row: index }} style={styles.cell}>
          {renderRow(item)}
        </View>
      )}
      onCommitLayoutEffect={() => listRef.current && keepRowsInOrder(listRef.current)}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <View style={styles.cell}>
          <Loaded query={list} placeholder={placeholder}>
            {() => empty}
          </Loaded>
        </View>
      }
      ListFooterComponent={
        <>
          <ListEnd list={list} />
          {footer && <View style={styles.footer}>{footer}</View>}
        </>
      }
      onEndReached={list.loadMore}
      onEndReachedThreshold={1.5}
      refreshControl={usePullToRefresh(list)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...styles.content, ...useEndRoom() }}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER - HALF_GAP },
  header: { padding: HALF_GAP, gap: 16 },
  footer: { padding: HALF_GAP, paddingTop: GUTTER },
  cell: { padding: HALF_GAP },
  end: { padding: GUTTER },
});
