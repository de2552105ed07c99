import { isOnItsWayBack, returnWithStatus } from '@clothing-rental/rules/shipmentSteps';
import { counted } from '@clothing-rental/rules/text';
import { useState } from 'react';
import { Button } from '../../Components/controls/Button';
import { Page, Scroll } from '../../Components/layout/Page';
import { Text } from '../../Components/layout/Text';
import { boxName } from '../../Components/shipments/shipmentWording';
import { PieceCheck, UNDAMAGED } from '../../Components/staff/PieceCheck';
import { EmptyState } from '../../Components/status/EmptyState';
import { Loaded } from '../../Components/status/Loaded';
import { ErrorNote } from '../../Components/status/Notes';
import { useShipment, useShipmentChange } from '../../hooks/data/useShipments';
import { useFinish } from '../../hooks/forms/useFinish';
import { staffApi } from '../../services/api/staff';

export function CheckInScreen({ navigation, route }) {
  const finish = useFinish();
  const query = useShipment(route.params.shipmentId);
  const shipment = query.data;
  const [checks, setChecks] = useState({});
  const pieces = shipment?.items.filter((piece) => isOnItsWayBack(shipment, piece)) ?? [];
  const checkOf = ({ itemId }) => ({ itemId, ...(checks[itemId] ?? UNDAMAGED) });

  const receive = useShipmentChange(
    () => staffApi.receiveReturn(returnWithStatus(shipment, 'started').id, pieces.map(checkOf)),
    { onSuccess: () => finish(`${boxName(shipment)} is checked in`) },
  );

  const footer = pieces.length > 0 && (
    <>
      <ErrorNote error={receive.error} />
      <Button
        label={`Check in ${counted(pieces.length, 'piece')}`}
        isBusy={receive.isPending}
        onPress={receive.mutate}
      />
    </>
  );

  const renderPieces = () => (
    <Scroll>
      <Text tone="secondary">
        {`${boxName(shipment)} from ${shipment.memberName}. Damage is flagged and never charged.`}
      </Text>
      {pieces.map((piece) => (
        <PieceCheck
          key={piece.itemId}
          piece={piece}
          check={checkOf(piece)}
          onChange={(check) => setChecks({ ...checks, [piece.itemId]: check })}
        />
      ))}
    </Scroll>
  );
  const renderNone = () => (
    <EmptyState
      icon="check"
      message="No return from this box is waiting."
      action="Back to the inbox"
      onPress={navigation.goBack}
    />
  );

  return (
    <Page title="Check in" footer={footer}>
      <Loaded query={query}>{pieces.length > 0 ? renderPieces : renderNone}</Loaded>
    </Page>
  );
}
