import { formatMoney } from '@clothing-rental/rules/money';
import { canBuy } from '@clothing-rental/rules/shipmentSteps';
import { TestCardPanel } from '../../Components/billing/TestCard';
import { Prices } from '../../Components/catalog/ItemFacts';
import { ItemLine } from '../../Components/catalog/ItemLine';
import { Button } from '../../Components/controls/Button';
import { Card } from '../../Components/layout/Boxes';
import { Page, Scroll } from '../../Components/layout/Page';
import { EmptyState } from '../../Components/status/EmptyState';
import { Loaded } from '../../Components/status/Loaded';
import { ErrorNote, Note } from '../../Components/status/Notes';
import { useShipment, useShipmentChange } from '../../hooks/data/useShipments';
import { createPaymentService } from '../../services/payment/PaymentService';

export function PurchaseScreen({ navigation, route }) {
  const { shipmentId, itemId } = route.params;
  const query = useShipment(shipmentId);
  const piece = query.data?.items.find((candidate) => candidate.itemId === itemId);
  const showReceipt = (purchaseId) =>
    navigation.isFocused() && navigation.replace('Receipt', { purchaseId });

  const pay = useShipmentChange((price) => createPaymentService(shipmentId).charge(itemId, price), {
    onSuccess: ({ status, purchase }) => status === 'paid' && showReceipt(purchase.id),
  });
  const failure = pay.error ?? (pay.data?.status === 'failed' && pay.data);

  function renderFooter() {
    // A payment whose reply was lost shows up here once the shipment is read again.
    if (piece.purchaseId && !pay.isPending) {
      return (
        <Button label="It’s yours. See the receipt" onPress={() => showReceipt(piece.purchaseId)} />
      );
    }
    const { purchasePrice } = piece.item;
    return (
      <>
        <ErrorNote error={failure} />
        <Button
          label={`Pay ${formatMoney(purchasePrice)}`}
          disabled={!pay.isPending && !canBuy(query.data, piece)}
          isBusy={pay.isPending}
          onPress={() => pay.mutate(purchasePrice)}
        />
      </>
    );
  }

  return (
    <Page title="Make it yours" footer={piece && renderFooter()}>
      <Loaded query={query}>
        {() =>
          piece ? (
            <Scroll>
              <Card>
                <ItemLine item={piece.item} photoWidth={120} detail={`Size ${piece.size}`} />
              </Card>
              <Prices item={piece.item} />
              <Note text="You keep the piece you have, and it no longer takes one of your slots." />
              <TestCardPanel />
            </Scroll>
          ) : (
            <EmptyState
              isProblem
              icon="eye-off-outline"
              message="We couldn’t find that piece in this box."
            />
          )
        }
      </Loaded>
    </Page>
  );
}
