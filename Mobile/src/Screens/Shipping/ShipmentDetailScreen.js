import { formatMoney } from '@clothing-rental/rules/money';
import { canBuy } from '@clothing-rental/rules/shipmentSteps';
import { Button } from '../../Components/controls/Button';
import { Card, Section } from '../../Components/layout/Boxes';
import { Text } from '../../Components/layout/Text';
import { PushInvitation } from '../../Components/notifications/PushInvitation';
import { MemberAction } from '../../Components/shipments/MemberActions';
import { ShipmentHeading } from '../../Components/shipments/ShipmentCard';
import { ShipmentPage } from '../../Components/shipments/ShipmentPage';
import { CoveredNote, PieceLine, TrackingCode } from '../../Components/shipments/ShipmentParts';
import { nextStepOf, STEPS } from '../../Components/shipments/shipmentWording';

function Piece({ shipment, piece, navigation }) {
  const { itemId, item, size, purchaseId } = piece;
  const isForSale = canBuy(shipment, piece);
  const label = purchaseId ? 'Receipt' : 'Buy';
  const open = () =>
    purchaseId
      ? navigation.navigate('Receipt', { purchaseId })
      : navigation.navigate('Purchase', { shipmentId: shipment.id, itemId });

  return (
    <PieceLine
      shipment={shipment}
      piece={piece}
      role="link"
      detail={isForSale ? `Size ${size} · ${formatMoney(item.purchasePrice)} to keep` : undefined}
      onPress={() => navigation.push('ItemDetail', { itemId })}
      trailing={
        (isForSale || purchaseId) && (
          <Button
            kind="secondary"
            small
            label={label}
            fullLabel={`${label}: ${item.name}`}
            onPress={open}
          />
        )
      }
    />
  );
}

export function ShipmentDetailScreen({ navigation, route }) {
  return (
    <ShipmentPage shipmentId={route.params.shipmentId}>
      {(shipment) => (
        <>
          <Card>
            <ShipmentHeading shipment={shipment} title={STEPS[shipment.status].title} />
            <Text>{nextStepOf(shipment)}</Text>
            <TrackingCode code={shipment.trackingCode} />
            <MemberAction shipment={shipment} />
          </Card>
          {shipment.isCurrent && <PushInvitation reason="Want to hear when this box moves?" />}
          <Section title="Pieces">
            <Card>
              {shipment.items.map((piece) => (
                <Piece
                  key={piece.itemId}
                  shipment={shipment}
                  piece={piece}
                  navigation={navigation}
                />
              ))}
            </Card>
            {shipment.isCurrent && <CoveredNote />}
          </Section>
        </>
      )}
    </ShipmentPage>
  );
}
