import { ChargeLines } from '../../Components/billing/Charges';
import { SimulatedCaption } from '../../Components/billing/TestCard';
import { ItemLine } from '../../Components/catalog/ItemLine';
import { Button } from '../../Components/controls/Button';
import { Card, Fact } from '../../Components/layout/Boxes';
import { Page, Scroll } from '../../Components/layout/Page';
import { Text } from '../../Components/layout/Text';
import { ReviewButton } from '../../Components/reviews/ReviewInvitation';
import { Loaded } from '../../Components/status/Loaded';
import { Pill } from '../../Components/status/Notes';
import { useRecord } from '../../hooks/data/useServerData';
import { shipmentsApi } from '../../services/api/shipments';
import * as queryKeys from '../../services/queryKeys';
import { formatDate } from '../../services/timeFormats';

export function ReceiptScreen({ navigation, route }) {
  const { purchaseId } = route.params;
  const query = useRecord(queryKeys.receipt(purchaseId), () => shipmentsApi.receipt(purchaseId));

  return (
    <Page title="Receipt" footer={<Button label="Done" onPress={navigation.goBack} />}>
      <Loaded query={query}>
        {(purchase) => (
          <Scroll>
            <Text variant="display" center>
              It’s yours
            </Text>
            <Card>
              <ItemLine item={purchase.item} photoWidth={120}>
                <Pill tone="success" label="Owned" />
              </ItemLine>
              <ReviewButton item={purchase.item} />
            </Card>
            <Card>
              <ChargeLines lines={purchase.lines} total={purchase.price} totalLabel="Paid" />
              <Fact label="Date" value={formatDate(purchase.createdAt)} />
              <Fact label="Reference" value={purchase.externalRef.slice(0, 8).toUpperCase()} />
            </Card>
            <SimulatedCaption />
          </Scroll>
        )}
      </Loaded>
    </Page>
  );
}
