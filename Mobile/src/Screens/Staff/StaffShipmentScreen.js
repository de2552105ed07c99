import { queuesOf } from '@clothing-rental/rules/shipmentSteps';
import { Card, Column, Section } from '../../Components/layout/Boxes';
import { ShipmentHeading } from '../../Components/shipments/ShipmentCard';
import { ShipmentPage } from '../../Components/shipments/ShipmentPage';
import { PieceLine, TrackingCode } from '../../Components/shipments/ShipmentParts';
import { NextAction } from '../../Components/staff/NextAction';
import { SettleKeptPiece, ShipmentTools } from '../../Components/staff/ShipmentTools';

export function StaffShipmentScreen({ navigation, route }) {
  return (
    <ShipmentPage shipmentId={route.params.shipmentId}>
      {(shipment) => (
        <>
          <Card>
            <ShipmentHeading shipment={shipment} title={shipment.memberName} />
            <TrackingCode code={shipment.trackingCode} />
            {queuesOf(shipment)
              .filter((queue) => queue !== 'kept')
              .map((queue) => (
                <NextAction key={queue} shipment={shipment} queue={queue} />
              ))}
          </Card>
          <Section title="Pieces">
            <Card>
              {shipment.items.map((piece) => (
                <Column key={piece.itemId}>
                  <PieceLine
                    shipment={shipment}
                    piece={piece}
                    role="link"
                    detail={[`Size ${piece.size}`, piece.item.styleCode]
                      .filter(Boolean)
                      .join(' · ')}
                    onPress={() => navigation.navigate('StockItem', { itemId: piece.itemId })}
                  />
                  <SettleKeptPiece shipment={shipment} piece={piece} />
                </Column>
              ))}
            </Card>
          </Section>
          <ShipmentTools
            shipment={shipment}
            onOpenMember={() => navigation.navigate('Member', { memberId: shipment.memberId })}
          />
        </>
      )}
    </ShipmentPage>
  );
}
