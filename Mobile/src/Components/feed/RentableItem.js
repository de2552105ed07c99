import { stockedSizesFor } from '@clothing-rental/rules/sizes';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCloset } from '../../Context/ClosetContext';
import { useMember } from '../../Context/SessionContext';
import { useClosetActions } from '../../hooks/useClosetActions';
import { ItemLine } from '../catalog/ItemLine';
import { SizePicker } from '../catalog/SizePicker';
import { Button } from '../controls/Button';
import { Sheet } from '../layout/Sheet';
import { Text } from '../layout/Text';

/** "Rent" takes the member's size, not the author's, and asks if none or several match. */
export function RentableItem({ item, photoWidth }) {
  const navigation = useNavigation();
  const matches = stockedSizesFor(item, useMember().sizes);
  const entry = useCloset().entries.find(({ itemId }) => itemId === item.id);
  const { put } = useClosetActions();
  const [isAsking, setIsAsking] = useState(false);

  function choose(size) {
    setIsAsking(false);
    put(item, size);
  }

  const isLive = item.status === 'live';
  const rent = () => (matches.length === 1 ? choose(matches[0]) : setIsAsking(true));
  const unavailable = isLive ? undefined : 'No longer rented';

  return (
    <>
      <ItemLine
        item={item}
        photoWidth={photoWidth}
        role="link"
        detail={entry ? `In your closet, size ${entry.size}` : unavailable}
        onPress={() => navigation.push('ItemDetail', { itemId: item.id })}
        trailing={
          isLive &&
          !entry && <Button small label="Rent" fullLabel={`Rent ${item.name}`} onPress={rent} />
        }
      />
      {isAsking && (
        <Sheet title="Which size?" onClose={() => setIsAsking(false)}>
          <Text variant="small" tone="secondary">
            {matches.length > 1
              ? 'More than one size matches yours.'
              : 'Your size isn’t in stock. Take another, or a sold-out one to wait for it.'}
          </Text>
          <SizePicker item={item} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
