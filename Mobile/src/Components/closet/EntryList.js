import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useCloset } from '../../Context/ClosetContext';
import { useClosetActions } from '../../hooks/useClosetActions';
import { GUTTER, TOUCH_TARGET } from '../../theme/metrics';
import { ItemLine } from '../catalog/ItemLine';
import { Button } from '../controls/Button';
import { Card } from '../layout/Boxes';
import { useEndRoom } from '../layout/EndRoom';
import { Icon } from '../layout/Icon';
import { Pill } from '../status/Notes';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';

const MOVES = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

function EntryCard({ entry, onEdit }) {
  const { move } = useClosetActions();
  const { item, size, available } = entry;

  return (
    <Card style={styles.card}>
      <ItemLine
        item={item}
        photoWidth={72}
        isDimmed={!available}
        detail={`Size ${size} · Edit`}
        label={`Edit ${item.name}, size ${size}${available ? '' : ', unavailable'}`}
        accessibilityActions={MOVES}
        onAccessibilityAction={({ nativeEvent }) =>
          move(entry, nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        onPress={onEdit}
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
        <Button
          kind="secondary"
          small
          label="See other sizes and similar pieces"
          onPress={onEdit}
        />
      )}
    </Card>
  );
}

export function EntryList({ onEdit, children }) {
  const { entries, edit, query } = useCloset();
  const scroller = useAnimatedRef();
  // On iOS, gesture-handler 2 can leave a drag stuck once its screen has been away.
  const isFocused = useIsFocused();
  const gridKey = Platform.select({ ios: String(isFocused) });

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
        <Sortable.Grid
          key={gridKey}
          customHandle
          data={entries}
          keyExtractor={(entry) => entry.itemId}
          renderItem={({ item: entry }) => (
            <EntryCard entry={entry} onEdit={() => onEdit(entry.itemId)} />
          )}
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
