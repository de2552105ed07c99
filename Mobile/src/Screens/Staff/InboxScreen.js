import { ViewSwitch } from '../../Components/controls/ViewSwitch';
import { Page } from '../../Components/layout/Page';
import { BoxQueues } from '../../Components/staff/BoxQueues';
import { ReportedLooks } from '../../Components/staff/ReportedLooks';
import { useReportedLooks } from '../../hooks/data/useStaffData';

export function InboxScreen({ navigation, route }) {
  const view = route.params?.view === 'reports' ? 'reports' : 'shipments';
  const show = (next) => navigation.setParams({ view: next });
  const reported = useReportedLooks();
  const count = reported.firstPage?.total;
  const views = {
    shipments: 'Shipments',
    reports: count ? `Reported Looks · ${count}` : 'Reported Looks',
  };

  return (
    <Page title="Inbox">
      <ViewSwitch options={views} value={view} onChange={show} />
      {view === 'shipments' ? (
        <BoxQueues />
      ) : (
        <ReportedLooks list={reported} onSeeShipments={() => show('shipments')} />
      )}
    </Page>
  );
}
