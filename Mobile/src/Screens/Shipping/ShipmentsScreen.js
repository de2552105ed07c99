import { isOut } from '@clothing-rental/rules/shipmentSteps';
import { useState } from 'react';
import { ViewSwitch } from '../../Components/controls/ViewSwitch';
import { MemberTab } from '../../Components/layout/MemberTab';
import { PagedList } from '../../Components/layout/PagedList';
import { ReviewInvitation } from '../../Components/reviews/ReviewInvitation';
import { MemberAction } from '../../Components/shipments/MemberActions';
import { ShipmentCard } from '../../Components/shipments/ShipmentCard';
import { nextStepOf } from '../../Components/shipments/shipmentWording';
import { EmptyState } from '../../Components/status/EmptyState';
import { useShipmentList } from '../../hooks/data/useShipments';
import { formatDate } from '../../services/timeFormats';

const VIEWS = { current: 'Current', past: 'Past' };

const EMPTY_MESSAGES = {
  current: 'Nothing is out right now. Fill your closet and ship a box.',
  past: 'Boxes that you have finished with will be kept here.',
};

function subtitleOf({ createdAt, trackingCode }) {
  const ordered = `Ordered ${formatDate(createdAt)}`;
  return trackingCode ? `${ordered}\nTracking ${trackingCode}` : ordered;
}

export function ShipmentsScreen({ navigation }) {
  const [view, setView] = useState('current');
  const list = useShipmentList(view === 'current');

  const renderRow = (shipment) => (
    <ShipmentCard
      key={shipment.id}
      shipment={shipment}
      pieces={shipment.isCurrent ? shipment.items.filter(isOut) : shipment.items}
      photoWidth={60}
      subtitle={subtitleOf(shipment)}
      summary={nextStepOf(shipment)}
      onOpen={() => navigation.navigate('ShipmentDetail', { shipmentId: shipment.id })}
    >
      {shipment.status !== 'queued' && <MemberAction shipment={shipment} />}
    </ShipmentCard>
  );

  return (
    <MemberTab title="Shipments">
      <ViewSwitch options={VIEWS} value={view} onChange={setView} />
      <PagedList
        list={list}
        topKey={view}
        renderRow={renderRow}
        footer={<ReviewInvitation />}
        empty={
          <EmptyState
            icon="package-variant-closed"
            message={EMPTY_MESSAGES[view]}
            action="Go to my closet"
            onPress={() => navigation.navigate('Closet', { view: 'closet' })}
          />
        }
      />
    </MemberTab>
  );
}
