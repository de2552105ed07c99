import { formatMoney } from '@clothing-rental/rules/money';
import { REVIEWABLE_STATES } from '@clothing-rental/rules/reviews';
import { canBuy } from '@clothing-rental/rules/shipmentSteps';
import { Button } from '../../Components/controls/Button';
import { Card, Section } from '../../Components/layout/Boxes';
import { Text } from '../../Components/layout/Text';
import { PushInvitation } from '../../Components/notifications/PushInvitation';
import { ReviewButton } from '../../Components/reviews/ReviewInvitation';
import { ChooseAgain, MemberAction } from '../../Components/shipments/MemberActions';
import { ShipmentHeading } from '../../Components/shipments/ShipmentCard';
import { ShipmentPage } from '../../Components/shipments/ShipmentPage';
import { CoveredNote, PieceLine, TrackingCode } from '../../Components/shipments/ShipmentParts';
import { headlineOf, nextStepOf } from '../../Components/shipments/shipmentWording';
import { useMarkReadOnView } from '../../hooks/useMarkReadOnView';

function PieceButton({ shipment, piece, navigation }) {
  const { itemId, item, purchaseId } = piece;
  const opening = (label, ...route) => (
    <Button
      kind="secondary"
      small
      label={label}
      fullLabel={`${label}: ${item.name}`}
      onPress={() => navigation.navigate(...route)}
    />
  );
  if (purchaseId) return opening('Receipt', 'Receipt', { purchaseId });
  if (canBuy(shipment, piece))
    return opening('Buy', 'Purchase', { shipmentId: shipment.id, itemId });
  return REVIEWABLE_STATES.includes(piece.state) && <ReviewButton item={item} />;
}

function Piece({ shipment, piece, navigation }) {
  const { itemId, item, size } = piece;
  const price = `Size ${size} · ${formatMoney(item.purchasePrice)} to keep`;
  return (
    <PieceLine
      shipment={shipment}
      piece={piece}
      role="link"
      detail={canBuy(shipment, piece) ? price : undefined}
      onPress={() => navigation.push('ItemDetail', { itemId })}
      trailing={<PieceButton shipment={shipment} piece={piece} navigation={navigation} />}
    />
  );
}

export function ShipmentDetailScreen({ navigation, route }) {
  const { shipmentId } = route.params;
  useMarkReadOnView(({ data }) => data.shipmentId === shipmentId);

  return (
    <ShipmentPage shipmentId={shipmentId}>
      {(shipment) => (
        <>
          <Card>
            <ShipmentHeading shipment={shipment} title={headlineOf(shipment)} />
            <Text>{nextStepOf(shipment)}</Text>
            <TrackingCode code={shipment.trackingCode} />
            <MemberAction shipment={shipment} />
            {shipment.status === 'lost' && <ChooseAgain shipment={shipment} />}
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
