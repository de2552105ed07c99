import { useIsFocused } from '@react-navigation/native';
import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useCloset } from '../../Context/ClosetContext';
import { idOf } from '../../hooks/data/useServerData';
import { useClosetActions } from '../../hooks/useClosetActions';
import { GUTTER, TOUCH_TARGET } from '../../theme/metrics';
import { ItemLine } from '../catalog/ItemLine';
import { Button } from '../controls/Button';
import { Card } from '../layout/Boxes';
import { useEndRoom } from '../layout/EndRoom';
import { Icon } from '../layout/Icon';
import { Pill } from '../status/Notes';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';

const ROWS_PER_FRAME = 7;

const MOVES = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

const EntryCard = memo(function EntryCard({ item, size, available, onEdit, onMove }) {
  const edit = () => onEdit(item.id);

  return (
    <Card style={styles.card}>
      <ItemLine
        item={item}
        photoWidth={72}
        isDimmed={!available}
        detail={`Size ${size} · Edit`}
        label={`${item.brand} ${item.name}, size ${size}, edit${available ? '' : ', unavailable'}`}
        accessibilityActions={MOVES}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(item.id, nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        onPress={edit}
        trailing={
          <Sortable.Handle>
            <View testID="drag-handle" style={styles.handle}>
              <Icon name="drag" size={26} />
            </View>
          </Sortable.Handle>
        }
      >
        {!available && <Pill tone="danger" label="Unavailable" />}
      </ItemLine>
      {!available && (
        <Button kind="secondary" small label="See other sizes and similar pieces" onPress={edit} />
      )}
    </Card>
  );
});

/** Rows that can be dragged are slow to mount, so a screenful shows first and the rest follow. */
function useRowsSoFar(entries) {
  const [count, setCount] = useState(ROWS_PER_FRAME);
  const isComplete = count >= entries.length;

  useEffect(() => {
    if (isComplete) return undefined;
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setCount(count + ROWS_PER_FRAME));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [count, isComplete]);

  return useMemo(() => entries.slice(0, count), [entries, count]);
}

/** The same function at every render, so that an edit leaves the other rows alone. */
function useMoveById(entries) {
  const { move } = useClosetActions();
  const latest = useRef(null);
  useEffect(() => {
    latest.current = (itemId, steps) =>
      move(
        entries.find((entry) => entry.itemId === itemId),
        steps,
      );
  });
  return useCallback((itemId, steps) => latest.current(itemId, steps), []);
}

export function EntryList({ onEdit, header, children }) {
  const { entries, edit, query } = useCloset();
  const rows = useRowsSoFar(entries);
  const onMove = useMoveById(entries);
  const scroller = useAnimatedRef();
  // On iOS, gesture-handler 2 can leave a drag stuck once its screen has been away.
  const isFocused = useIsFocused();
  const gridKey = Platform.select({ ios: String(isFocused) });

  const renderRow = useCallback(
    ({ item: { item, size, available } }) => (
      <EntryCard item={item} size={size} available={available} onEdit={onEdit} onMove={onMove} />
    ),
    [onEdit, onMove],
  );

  function reorder({ data, fromIndex, toIndex }) {
    if (fromIndex !== toIndex) edit({ type: 'order', itemIds: data.map((entry) => entry.itemId) });
  }

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Animated.ScrollView
        ref={scroller}
        refreshControl={usePullToRefresh(query)}
        contentContainerStyle={[styles.content, useEndRoom()]}
      >
        {header}
        <Sortable.Grid
          key={gridKey}
          customHandle
          data={rows}
          keyExtractor={idOf}
          renderItem={renderRow}
          rowGap={12}
          overDrag="vertical"
          activeItemScale={1.03}
          dragActivationDelay={0}
          scrollableRef={scroller}
          onDragEnd={reorder}
        />
        {children}
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: GUTTER, gap: 16 },
  card: { padding: 10, gap: 10 },
  handle: { width: TOUCH_TARGET, height: 72, alignItems: 'center', justifyContent: 'center' },
});
