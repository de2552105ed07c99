import { counted } from '@clothing-rental/rules/text';
import { useCloset } from '../../Context/ClosetContext';
import { useMessages } from '../../Context/MessagesContext';
import { useOnline } from '../../hooks/useOnline';
import { useShipFix } from '../../hooks/useShipFix';
import { OFFLINE_MESSAGE } from '../../services/api/client';
import { Button } from '../controls/Button';
import { Row } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { SlotMeter } from './SlotMeter';

export function ShipBar({ onShip }) {
  const { gate, edits } = useCloset();
  const { showError } = useMessages();
  const isOnline = useOnline();
  const fix = useShipFix();
  const hasUnsent = edits.length > 0;

  function ship() {
    if (hasUnsent) showError({ message: OFFLINE_MESSAGE });
    else onShip();
  }

  return (
    <>
      <SlotMeter />
      <Text variant="small" aria-live="polite">
        {gate.message}
        {hasUnsent &&
          !isOnline &&
          ` ${counted(edits.length, 'change')} will sync when you’re back.`}
      </Text>
      <Row>
        {fix && <Button kind="secondary" grow {...fix} />}
        <Button
          grow
          icon="truck-outline"
          label="Ship"
          disabled={!gate.enabled}
          isBusy={gate.enabled && hasUnsent && isOnline}
          onPress={ship}
        />
      </Row>
    </>
  );
}
