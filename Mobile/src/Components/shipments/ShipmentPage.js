import { useShipment } from '../../hooks/data/useShipments';
import { Page, Scroll } from '../layout/Page';
import { Loaded } from '../status/Loaded';
import { ShippingAddress } from './ShipmentParts';
import { boxName } from './shipmentWording';
import { Timeline } from './Timeline';

// The member and ops both move a box, and a toggle may be keeping its notices from her.
const LOOK_AGAIN = { refetchInterval: 5000 };

/** One shipment: what `children` makes of it for this viewer, then its timeline and address. */
export function ShipmentPage({ shipmentId, children }) {
  const query = useShipment(shipmentId, LOOK_AGAIN);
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
