import { boxSize } from '@clothing-rental/rules/shipGate';
import { counted } from '@clothing-rental/rules/text';
import { useCloset } from '../Context/ClosetContext';
import { useMessages } from '../Context/MessagesContext';

/** The closet's edits, each with its confirmation. */
export function useClosetActions() {
  const { entries, standing, edit } = useCloset();
  const { confirm } = useMessages();

  function moveToFavorites(moved) {
    const items = moved.map((entry) => entry.item);
    edit({ type: 'toFavorites', itemIds: items.map((item) => item.id), items });
    confirm(`Moved ${counted(items.length, 'piece')} to Favorites`);
  }

  return {
    moveToFavorites,

    put(item, size) {
      const isNew = !entries.some((entry) => entry.itemId === item.id);
      if (!edit({ type: 'put', item, size })) return;
      confirm(isNew ? `Added to your closet in size ${size}` : `Changed to size ${size}`);
    },

    remove({ item, size, position }) {
      edit({ type: 'remove', itemIds: [item.id] });
      // A piece that has left the collection cannot be added back.
      const undo = { label: 'Undo', onPress: () => edit({ type: 'put', item, size, position }) };
      confirm(`Removed ${item.name}`, item.status === 'live' ? undo : undefined);
    },

    replace(entry, item, size) {
      edit({ type: 'remove', itemIds: [entry.itemId] });
      edit({ type: 'put', item, size, position: entry.position });
      confirm(`Swapped for ${item.name} in size ${size}`);
    },

    move(entry, steps) {
      const itemIds = entries.map(({ itemId }) => itemId).filter((id) => id !== entry.itemId);
      itemIds.splice(Math.max(0, entry.position + steps), 0, entry.itemId);
      edit({ type: 'order', itemIds });
    },

    keepTopEntries() {
      const available = entries.filter((entry) => entry.available);
      moveToFavorites(available.slice(boxSize(standing).max));
    },
  };
}
