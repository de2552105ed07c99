import { returnWithdrawalBlock } from '@clothing-rental/rules/billing/unpaidPieces';
import {
  canStartReturn,
  piecesAtHome,
  returnWithStatus,
} from '@clothing-rental/rules/shipmentSteps';
import { counted } from '@clothing-rental/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCloset } from '../../Context/ClosetContext';
import { useMessages } from '../../Context/MessagesContext';
import { useShipmentChange } from '../../hooks/data/useShipments';
import { shipmentsApi } from '../../services/api/shipments';
import { ItemLineWithCheck } from '../catalog/ItemLine';
import { Button } from '../controls/Button';
import { toggled } from '../controls/Chips';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { Note } from '../status/Notes';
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
  const outcome = shipment.wasOwed
    ? 'we’ll still owe you this box'
    : 'it won’t count as your shipment';
  return (
    <ConfirmSheet
      title="Cancel this box?"
      message={`Its pieces go back to your closet, and ${outcome}.`}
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
  const isMonthly = useCloset().standing?.subscription?.cadence === 'monthly';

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
      {isMonthly && chosenIds.length < atHome.length && (
        <Note tone="warning" text="Your next box ships once every piece is back or bought." />
      )}
      <CoveredNote />
    </ConfirmSheet>
  );
}

function useWithdrawalBlock() {
  const subscription = useCloset().standing?.subscription;
  return subscription ? returnWithdrawalBlock(subscription) : null;
}

function WithdrawSheet({ shipment, onClose }) {
  const [returnId] = useState(() => returnWithStatus(shipment, 'started').id);
  const change = useStep(() => shipmentsApi.withdrawReturn(returnId), 'Return taken back', onClose);
  return (
    <ConfirmSheet
      title="Take back this return?"
      message="Do this only if you haven’t sent the pieces yet. They stay with you."
      action="Keep the pieces"
      disabled={change.error?.code === 'billing'}
      change={change}
      onClose={onClose}
    />
  );
}

function WithdrawalBlockNote({ block }) {
  const navigation = useNavigation();
  return (
    <>
      <Note tone="warning" text={block.message} />
      <Button
        kind="secondary"
        label="See my membership"
        onPress={() => navigation.navigate('Membership')}
      />
    </>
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

/** The one thing that the member can do with this shipment now. */
export function MemberAction({ shipment }) {
  // The open sheet outlives the action, so that a refusal can still be read.
  const [opened, setOpened] = useState(null);
  const action = actionFor(shipment);
  const withdrawalBlock = useWithdrawalBlock();
  const block = action?.Sheet === WithdrawSheet && withdrawalBlock;
  return (
    <>
      {block && <WithdrawalBlockNote block={block} />}
      {action && !block && (
        <Button label={action.label} kind={action.kind} onPress={() => setOpened(action)} />
      )}
      {opened && <opened.Sheet shipment={shipment} onClose={() => setOpened(null)} />}
    </>
  );
}

/** Puts a lost box's pieces back in the member's closet. */
export function ChooseAgain({ shipment }) {
  const navigation = useNavigation();
  const { edit } = useCloset();
  const pieces = shipment.items.filter(({ item }) => item.status === 'live');
  if (pieces.length === 0) return null;

  function putBack() {
    for (const { item, size } of pieces) edit({ type: 'put', item, size });
    navigation.popTo('Tabs', { screen: 'Closet', params: { view: 'closet' } });
  }
  return <Button label="Put these back in my closet" onPress={putBack} />;
}
