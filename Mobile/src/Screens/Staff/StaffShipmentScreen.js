import { Card, Column, Section } from '../../Components/layout/Boxes';
import { Page, Scroll } from '../../Components/layout/Page';
import { ShipmentHeading } from '../../Components/shipments/ShipmentCard';
import { PieceLine, ShippingAddress, TrackingCode } from '../../Components/shipments/ShipmentParts';
import { boxName } from '../../Components/shipments/shipmentWording';
import { Timeline } from '../../Components/shipments/Timeline';
import { NextAction, queuesOf } from '../../Components/staff/NextAction';
import { SettleKeptPiece, ShipmentTools } from '../../Components/staff/ShipmentTools';
import { Loaded } from '../../Components/status/Loaded';
import { useShipment } from '../../hooks/data/useShipments';

export function StaffShipmentScreen({ navigation, route }) {
  const query = useShipment(route.params.shipmentId);
  return (
    <Page title={query.data ? boxName(query.data) : 'Shipment'}>
      <Loaded query={query}>
        {(shipment) => (
          <Scroll query={query}>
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
            <Timeline shipment={shipment} />
            <ShippingAddress address={shipment.address} />
          </Scroll>
        )}
      </Loaded>
    </Page>
  );
}
