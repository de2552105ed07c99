import { useShipment } from '../../hooks/data/useShipments';
import { Page, Scroll } from '../layout/Page';
import { Loaded } from '../status/Loaded';
import { ShippingAddress } from './ShipmentParts';
import { boxName } from './shipmentWording';
import { Timeline } from './Timeline';

// Both the member and ops change a shipment, and its notifications may be turned off.
const POLLING = { refetchInterval: 5000 };

/** One shipment: what `children` makes of it for this viewer, then its timeline and address. */
export function ShipmentPage({ shipmentId, children }) {
  const query = useShipment(shipmentId, POLLING);
  return (
    <Page title={query.data ? boxName(query.data) : 'Shipment'}>
      <Loaded query={query}>
        {(shipment) => (
          <Scroll query={query}>
            {children(shipment)}
            <Timeline shipment={shipment} />
            <ShippingAddress address={shipment.address} />
          </Scroll>
        )}
      </Loaded>
    </Page>
  );
}
