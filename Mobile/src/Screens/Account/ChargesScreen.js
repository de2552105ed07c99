import { ChargeCard } from '../../Components/billing/Charges';
import { SimulatedCaption } from '../../Components/billing/TestCard';
import { Page } from '../../Components/layout/Page';
import { PagedList } from '../../Components/layout/PagedList';
import { EmptyState } from '../../Components/status/EmptyState';
import { usePages } from '../../hooks/data/useServerData';
import { chargesApi } from '../../services/api/charges';
import * as queryKeys from '../../services/queryKeys';

export function ChargesScreen({ navigation }) {
  return (
    <Page title="Charges">
      <PagedList
        list={usePages(queryKeys.charges(), chargesApi.list, 'charges')}
        header={<SimulatedCaption />}
        renderRow={(charge) => <ChargeCard charge={charge} />}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            message="You haven’t been charged anything."
            action="See plans"
            onPress={() => navigation.navigate('Plans')}
          />
        }
      />
    </Page>
  );
}
