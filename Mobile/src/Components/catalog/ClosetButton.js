import { isAvailable } from '@clothing-rental/rules/catalog';
import { useNavigation } from '@react-navigation/native';
import { useClosetActions } from '../../hooks/useClosetActions';
import { Button } from '../controls/Button';

/** Item Detail's main action. `entry` is the item's place in the member's closet, if it has one. */
export function ClosetButton({ item, size, entry, onNeedsSize }) {
  const navigation = useNavigation();
  const { put } = useClosetActions();

  function action() {
    if (item.status !== 'live') {
      return {
        label: item.status === 'incoming' ? 'Coming soon' : 'No longer rented',
        disabled: true,
      };
    }
    if (!size) return { label: 'Choose a size', onPress: onNeedsSize };
    if (entry?.size === size) {
      const openCloset = () =>
        navigation.popTo('Tabs', { screen: 'Closet', params: { view: 'closet' } });
      return {
        label: 'In your closet · View',
        kind: 'secondary',
        icon: 'check',
        onPress: openCloset,
      };
    }
    const add = isAvailable(item, size)
      ? `Add size ${size} to closet`
      : `Add size ${size} and wait for it`;
    return { label: entry ? `Change to size ${size}` : add, onPress: () => put(item, size) };
  }

  return <Button grow {...action()} />;
}
