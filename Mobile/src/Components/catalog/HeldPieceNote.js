import { useNavigation } from '@react-navigation/native';
import { useCloset } from '../../Context/ClosetContext';
import { Button } from '../controls/Button';
import { Note } from '../status/Notes';

/** Says so if the member owns this item or has it out, and leads to its box. */
export function HeldPieceNote({ item }) {
  const navigation = useNavigation();
  const piece = useCloset().pieces.find(({ itemId }) => itemId === item.id);
  if (!piece) return null;
  if (piece.state === 'purchased') {
    return <Note tone="success" icon="check" text={`You own this, in size ${piece.size}.`} />;
  }
  return (
    <Note
      tone="success"
      icon="package-variant"
      text={`You’re renting this, in size ${piece.size}.`}
    >
      <Button
        kind="secondary"
        small
        label="Open its box to buy or return"
        onPress={() =>
          navigation.navigate('ShipmentDetail', { shipmentId: piece.shipmentId }, { pop: true })
        }
      />
    </Note>
  );
}
