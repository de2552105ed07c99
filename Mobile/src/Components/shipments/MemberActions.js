import {
  canStartReturn,
  piecesAtHome,
  returnWithStatus,
} from '@clothing-rental/rules/shipmentSteps';
import { counted } from '@clothing-rental/rules/text';
import { useState } from 'react';
import { useMessages } from '../../Context/MessagesContext';
import { useShipmentChange } from '../../hooks/data/useShipments';
import { shipmentsApi } from '../../services/api/shipments';
import { ItemLineWithCheck } from '../catalog/ItemLine';
import { Button } from '../controls/Button';
import { toggled } from '../controls/Chips';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { CoveredNote } from './ShipmentParts';

function useStep(send, confirmation, onClose) {
  const { confirm } = useMessages();
  return useShipmentChange(send, {
    onSuccess() {
      onClose();
      confirm(confirmation);
    },
  });
}

function CancelSheet({ shipment, onClose }) {
  return (
    <ConfirmSheet
      title="Cancel this box?"
      message="Its pieces go back to your closet, and it won’t count as your shipment."
      action="Yes, cancel it"
      kind="danger"
      change={useStep(() => shipmentsApi.cancel(shipment.id), 'Box canceled', onClose)}
      onClose={onClose}
    />
  );
}

function ArrivalSheet({ shipment, onClose }) {
  return (
    <ConfirmSheet
      title="Has your box arrived?"
      message="Once you confirm, you can buy its pieces or send them back."
      action="Yes, it’s here"
      change={useStep(
        () => shipmentsApi.confirmDelivery(shipment.id),
        'Enjoy your pieces',
        onClose,
      )}
      onClose={onClose}
    />
  );
}

function ReturnSheet({ shipment, onClose }) {
  const [atHome] = useState(() => piecesAtHome(shipment));
  const [chosenIds, setChosenIds] = useState(atHome.map((piece) => piece.itemId));
  const send = () => shipmentsApi.startReturn(shipment.id, chosenIds);

  return (
    <ConfirmSheet
      title="What’s going back?"
      action={`Return ${counted(chosenIds.length, 'piece')}`}
      disabled={chosenIds.length === 0}
      change={useStep(send, 'Return started', onClose)}
      onClose={onClose}
    >
      {atHome.map(({ itemId, item, size }) => (
        <ItemLineWithCheck
          key={itemId}
          item={item}
          detail={`Size ${size}`}
          isChecked={chosenIds.includes(itemId)}
          onToggle={() => setChosenIds(toggled(chosenIds, itemId))}
        />
      ))}
      <CoveredNote />
    </ConfirmSheet>
  );
}

function WithdrawSheet({ shipment, onClose }) {
  const [returnId] = useState(() => returnWithStatus(shipment, 'started').id);
  return (
    <ConfirmSheet
      title="Take back this return?"
      message="Do this only if you haven’t sent the pieces yet. They stay with you."
      action="Keep the pieces"
      change={useStep(() => shipmentsApi.withdrawReturn(returnId), 'Return taken back', onClose)}
      onClose={onClose}
    />
  );
}

function actionFor(shipment) {
  if (shipment.status === 'queued')
    return { label: 'Cancel box', kind: 'danger', Sheet: CancelSheet };
  if (shipment.status === 'shipped') return { label: 'It’s arrived', Sheet: ArrivalSheet };
  if (canStartReturn(shipment)) return { label: 'Start a return', Sheet: ReturnSheet };
  if (!returnWithStatus(shipment, 'started')) return null;
  return { label: 'Take back this return', kind: 'secondary', Sheet: WithdrawSheet };
}

/** The one thing that she can do with this shipment now. */
export function MemberAction({ shipment }) {
  // The open sheet outlives the action, so that a refusal can still be read.
  const [opened, setOpened] = useState(null);
  const action = actionFor(shipment);
  return (
    <>
      {action && (
        <Button label={action.label} kind={action.kind} onPress={() => setOpened(action)} />
      )}
      {opened && <opened.Sheet shipment={shipment} onClose={() => setOpened(null)} />}
    </>
  );
}
