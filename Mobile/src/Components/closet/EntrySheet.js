import { useNavigation } from '@react-navigation/native';
import { useCloset } from '../../Context/ClosetContext';
import { useClosetActions } from '../../hooks/useClosetActions';
import { SizePicker } from '../catalog/SizePicker';
import { MenuRow } from '../controls/MenuRows';
import { Column, Section } from '../layout/Boxes';
import { Sheet } from '../layout/Sheet';
import { Note } from '../status/Notes';
import { SimilarPieces } from './SimilarPieces';

export function EntrySheet({ entry, onClose }) {
  const navigation = useNavigation();
  const { entries } = useCloset();
  const actions = useClosetActions();
  const { item, position } = entry;
  const isLive = item.status === 'live';

  const thenClose =
    (action) =>
    (...choice) => {
      onClose();
      action(...choice);
    };

  const rows = [
    ['hanger', 'View this piece', () => navigation.navigate('ItemDetail', { itemId: item.id })],
    position > 0 && ['arrow-up', 'Move up', () => actions.move(entry, -1)],
    position < entries.length - 1 && ['arrow-down', 'Move down', () => actions.move(entry, 1)],
    ['heart-outline', 'Move to Favorites', () => actions.moveToFavorites([entry])],
  ].filter(Boolean);

  const whyUnavailable = isLive
    ? `Size ${entry.size} is sold out, so it won’t ship. Keep it to wait, or choose another.`
    : 'This piece has left the collection, so it won’t ship.';

  return (
    <Sheet title={item.name} onClose={onClose}>
      {!entry.available && <Note tone="warning" text={whyUnavailable} />}
      {isLive && (
        <Section title="Size">
          <SizePicker
            item={item}
            value={entry.size}
            onChange={thenClose((size) => actions.put(item, size))}
          />
        </Section>
      )}
      {!entry.available && (
        <SimilarPieces
          itemId={item.id}
          onChoose={thenClose((similar, size) => actions.replace(entry, similar, size))}
        />
      )}
      <Column gap={0}>
        {rows.map(([icon, title, action]) => (
          <MenuRow
            key={title}
            icon={icon}
            title={title}
            leadsOn={false}
            onPress={thenClose(action)}
          />
        ))}
        <MenuRow
          icon="trash-can-outline"
          title="Remove"
          isDestructive
          leadsOn={false}
          onPress={thenClose(() => actions.remove(entry))}
        />
      </Column>
    </Sheet>
  );
}
