import { ChipGroup } from '../../Components/controls/Chips';
import { Segments } from '../../Components/controls/Segments';
import { Page, Toolbar } from '../../Components/layout/Page';
import { BoxQueues } from '../../Components/staff/BoxQueues';
import { REPORT_KINDS, Reports } from '../../Components/staff/Reports';
import { useReported } from '../../hooks/data/useStaffData';

const KINDS = Object.keys(REPORT_KINDS);

const withCount = (label, count) => (count ? `${label} ${count}` : label);

export function InboxScreen({ navigation, route }) {
  const lists = {
    looks: useReported('looks'),
    comments: useReported('comments'),
    reviews: useReported('reviews'),
  };
  const waiting = (kind) => lists[kind].firstPage?.total ?? 0;
  const total = KINDS.reduce((sum, kind) => sum + waiting(kind), 0);
  const view = route.params?.view === 'reports' ? 'reports' : 'shipments';
  const kind = KINDS.includes(route.params?.kind) ? route.params.kind : KINDS[0];
  const show = (next) => navigation.setParams({ view: next, kind: KINDS.find(waiting) });

  const views = { shipments: 'Shipments', reports: withCount('Reported', total) };

  return (
    <Page title="Inbox">
      <Toolbar>
        <Segments label="Show" options={views} value={view} onChange={show} />
        {view === 'reports' && (
          <ChipGroup
            label="Reported"
            options={KINDS}
            labelOf={(name) => withCount(REPORT_KINDS[name].label, waiting(name))}
            value={kind}
            onChange={(next) => navigation.setParams({ kind: next })}
          />
        )}
      </Toolbar>
      {view === 'shipments' ? (
        <BoxQueues />
      ) : (
        <Reports
          key={kind}
          kind={kind}
          list={lists[kind]}
          onSeeShipments={() => show('shipments')}
        />
      )}
    </Page>
  );
}
