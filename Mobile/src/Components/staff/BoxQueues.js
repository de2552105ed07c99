import { piecesIn, queuesOf } from '@clothing-rental/rules/shipmentSteps';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { POLLING, useStaffSearch, useWorkCounts } from '../../hooks/data/useStaffData';
import { staffApi } from '../../services/api/staff';
import { formatAge } from '../../services/timeFormats';
import { SearchBox } from '../controls/SearchBox';
import { SectionHeading } from '../layout/Boxes';
import { Toolbar } from '../layout/Page';
import { PagedList } from '../layout/PagedList';
import { ShipmentCard } from '../shipments/ShipmentCard';
import { boxName, STEPS } from '../shipments/shipmentWording';
import { EmptyState } from '../status/EmptyState';
import { CountTiles, QUEUE_LABELS } from './CountTiles';
import { NextAction } from './NextAction';

export function BoxQueues() {
  const navigation = useNavigation();
  const counts = useWorkCounts().data;
  const [queue, setQueue] = useState('queued');
  // Someone looking for a box does not know which queue it is in.
  const filtersFor = (q) => ({ queue: q ? 'all' : queue });
  const { list, params, searchBox } = useStaffSearch(
    'shipments',
    staffApi.queue,
    filtersFor,
    POLLING,
  );

  function openQueue(name) {
    searchBox.onChange('');
    setQueue(name);
  }

  function renderRow(shipment) {
    const queues = queuesOf(shipment);
    const next = queues.includes(params.queue) ? params.queue : queues[0];
    const { step, createdAt } = shipment.events.at(-1);
    const lastStep = `${STEPS[step].title}: ${formatAge(createdAt)}`;
    const facts = [boxName(shipment), shipment.trackingCode];
    return (
      <ShipmentCard
        shipment={shipment}
        pieces={piecesIn(shipment, next)}
        title={shipment.memberName}
        subtitle={facts.filter(Boolean).join(' · ')}
        summary={lastStep}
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
    <>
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
    </>
  );
}
