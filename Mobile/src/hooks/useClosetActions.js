import { boxSize } from '@clothing-rental/rules/shipGate';
import { counted } from '@clothing-rental/rules/text';
import { useCloset } from '../Context/ClosetContext';
import { useMessages } from '../Context/MessagesContext';

/** The closet's edits, each with its confirmation. */
export function useClosetActions() {
  const { entries, standing, favoriteIds, edit } = useCloset();
  const { confirm } = useMessages();

  function moveToFavorites(moved) {
    const items = moved.map((entry) => entry.item);
    edit({ type: 'toFavorites', itemIds: items.map((item) => item.id), items });
    function undo() {
      for (const { item, size, position } of moved) {
        edit({ type: 'put', item, size, position });
        if (!favoriteIds.has(item.id)) edit({ type: 'heart', item, isFavorite: false });
      }
    }
    const canUndo = items.every((item) => item.status === 'live');
    confirm(
      `Moved ${counted(items.length, 'piece')} to Favorites`,
      canUndo && { label: 'Undo', onPress: undo },
    );
  }

  const removeItem = (itemId) => edit({ type: 'remove', itemIds: [itemId] });

  function undoRemovalOf({ item, size, position }, makeRoom) {
    // A piece that has left the collection cannot be added back.
    if (item.status !== 'live') return undefined;
    function onPress() {
      makeRoom?.();
      edit({ type: 'put', item, size, position });
    }
    return { label: 'Undo', onPress };
  }

  return {
    moveToFavorites,

    put(item, size) {
      const isNew = !entries.some((entry) => entry.itemId === item.id);
      if (!edit({ type: 'put', item, size })) return;
      confirm(isNew ? `Added to your closet in size ${size}` : `Changed to size ${size}`);
    },

    remove(entry) {
      removeItem(entry.itemId);
      confirm(`Removed ${entry.item.name}`, undoRemovalOf(entry));
    },

    replace(entry, item, size) {
      removeItem(entry.itemId);
      edit({ type: 'put', item, size, position: entry.position });
      const undo = undoRemovalOf(entry, () => removeItem(item.id));
      confirm(`Swapped for ${item.name} in size ${size}`, undo);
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
