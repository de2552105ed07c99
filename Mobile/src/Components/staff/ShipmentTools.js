import { canMove, isOnItsWayBack } from '@clothing-rental/rules/shipmentSteps';
import { useState } from 'react';
import { useMessages } from '../../Context/MessagesContext';
import { useChange } from '../../hooks/data/useServerData';
import { useShipmentChange } from '../../hooks/data/useShipments';
import { staffApi } from '../../services/api/staff';
import { openPdf } from '../../services/device/openPdf';
import { Button } from '../controls/Button';
import { MenuCard, MenuRow } from '../controls/MenuRows';
import { Row } from '../layout/Boxes';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { TrackingSheet } from './TrackingSheet';

const ENDINGS = {
  canceled: {
    icon: 'close',
    action: 'Cancel box',
    message:
      'Its pieces go back on the shelf and into her closet, and she gets this shipment back.',
  },
  lost: {
    icon: 'map-marker-question-outline',
    action: 'Mark lost',
    message: 'Its pieces are written off. She pays nothing and gets this shipment back.',
  },
};

function FinalStepSheet({ action, message, send, onClose }) {
  const change = useShipmentChange(send, { onSuccess: onClose });
  return (
    <ConfirmSheet
      title={`${action}?`}
      message={`${message} This can’t be undone.`}
      action={action}
      kind="danger"
      change={change}
      onClose={onClose}
    />
  );
}

export function ShipmentTools({ shipment, onOpenMember }) {
  const { showError } = useMessages();
  const [openSheet, setOpenSheet] = useState(null);
  const close = () => setOpenSheet(null);
  const print = useChange(
    async () =>
      openPdf(await staffApi.packingSlip(shipment.id), `packing-slip-${shipment.seq}.pdf`),
    { onError: showError },
  );
  const endings = Object.keys(ENDINGS).filter((status) => canMove('ops', shipment.status, status));

  return (
    <>
      <MenuCard>
        <MenuRow icon="printer-outline" title="Packing slip (PDF)" onPress={() => print.mutate()} />
        {shipment.address && (
          <MenuRow icon="account-outline" title="Her plan and charges" onPress={onOpenMember} />
        )}
        {shipment.shippedAt && (
          <MenuRow
            icon="pencil-outline"
            title="Correct tracking code"
            onPress={() => setOpenSheet('tracking')}
          />
        )}
        {endings.map((status) => (
          <MenuRow
            key={status}
            icon={ENDINGS[status].icon}
            title={ENDINGS[status].action}
            isDestructive
            onPress={() => setOpenSheet(status)}
          />
        ))}
      </MenuCard>
      {openSheet === 'tracking' && <TrackingSheet shipment={shipment} onClose={close} />}
      {openSheet in ENDINGS && (
        <FinalStepSheet
          {...ENDINGS[openSheet]}
          send={() => staffApi.moveShipment(shipment.id, { status: openSheet })}
          onClose={close}
        />
      )}
    </>
  );
}

export function SettleKeptPiece({ shipment, piece }) {
  const { showError } = useMessages();
  const [isWritingOff, setIsWritingOff] = useState(false);
  const stillOut = useShipmentChange(() => staffApi.settlePiece(piece, 'out'), {
    onError: showError,
  });
  if (piece.state !== 'kept' || isOnItsWayBack(shipment, piece)) return null;

  return (
    <Row>
      <Button
        kind="secondary"
        small
        grow
        label="She still has it"
        isBusy={stillOut.isPending}
        onPress={stillOut.mutate}
      />
      <Button kind="danger" small grow label="Write off" onPress={() => setIsWritingOff(true)} />
      {isWritingOff && (
        <FinalStepSheet
          action="Write it off"
          message={`${piece.item.name} stops counting as out, and she isn’t charged.`}
          send={() => staffApi.settlePiece(piece, 'written_off')}
          onClose={() => setIsWritingOff(false)}
        />
      )}
    </Row>
  );
}
