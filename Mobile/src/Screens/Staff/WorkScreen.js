import { useState } from 'react';
import { SearchBox } from '../../Components/controls/SearchBox';
import { SectionHeading } from '../../Components/layout/Boxes';
import { Page, Toolbar } from '../../Components/layout/Page';
import { PagedList } from '../../Components/layout/PagedList';
import { ShipmentCard } from '../../Components/shipments/ShipmentCard';
import { boxName } from '../../Components/shipments/shipmentWording';
import { CountTiles, QUEUE_LABELS } from '../../Components/staff/CountTiles';
import { NextAction, piecesIn, queuesOf } from '../../Components/staff/NextAction';
import { EmptyState } from '../../Components/status/EmptyState';
import { KEPT_CURRENT, useStaffSearch, useWorkCounts } from '../../hooks/data/useStaffData';
import { staffApi } from '../../services/api/staff';
import { formatAge } from '../../services/timeFormats';

export function WorkScreen({ navigation }) {
  const counts = useWorkCounts().data;
  const [queue, setQueue] = useState('queued');
  // Someone looking for a box does not know which queue it is in.
  const filtersFor = (q) => ({ queue: q ? 'all' : queue });
  const { list, params, searchBox } = useStaffSearch(
    'shipments',
    staffApi.queue,
    filtersFor,
    KEPT_CURRENT,
  );

  function openQueue(name) {
    searchBox.onChange('');
    setQueue(name);
  }

  function renderRow(shipment) {
    const queues = queuesOf(shipment);
    const next = queues.includes(params.queue) ? params.queue : queues[0];
    const facts = [boxName(shipment), formatAge(shipment.createdAt), shipment.trackingCode];
    return (
      <ShipmentCard
        shipment={shipment}
        pieces={piecesIn(shipment, next)}
        title={shipment.memberName}
        subtitle={facts.filter(Boolean).join(' · ')}
        photoWidth={40}
        onOpen={() => navigation.navigate('ShipmentDetail', { shipmentId: shipment.id })}
      >
        {next && <NextAction key={shipment.id} shipment={shipment} queue={next} />}
      </ShipmentCard>
    );
  }

  const busyQueue = Object.keys(QUEUE_LABELS).find(
    (name) => name !== params.queue && counts?.[name] > 0,
  );
  return (
    <Page title="Work">
      <Toolbar>
        <SearchBox label="Member, box or tracking code" {...searchBox} />
      </Toolbar>
      <PagedList
        list={list}
        header={
          <>
            <CountTiles counts={counts} value={params.queue} onChange={openQueue} />
            <SectionHeading>
              {params.q ? 'All matching boxes' : `${QUEUE_LABELS[queue]}, oldest first`}
            </SectionHeading>
          </>
        }
        renderRow={renderRow}
        empty={
          <EmptyState
            icon={params.q ? 'magnify' : 'check'}
            message={params.q ? 'No box matches that.' : 'Nothing is waiting here.'}
            action={busyQueue && `Go to “${QUEUE_LABELS[busyQueue]}”`}
            onPress={() => openQueue(busyQueue)}
          />
        }
      />
    </Page>
  );
}
