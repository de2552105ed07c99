import { AddressFields, useAddressForm } from '../../Components/account/AddressFields';
import { SubmitButton } from '../../Components/forms/Fields';
import { UnsavedGuard } from '../../Components/forms/UnsavedGuard';
import { Card } from '../../Components/layout/Boxes';
import { Page, Scroll } from '../../Components/layout/Page';
import { Text } from '../../Components/layout/Text';
import { useFinish } from '../../hooks/forms/useFinish';

export function AddressScreen() {
  const finish = useFinish();
  const form = useAddressForm(() => finish('Address saved'));

  return (
    <Page title="Shipping address" footer={<SubmitButton form={form} isLong label="Save" />}>
      <Scroll>
        <Text tone="secondary">A box that you have already ordered keeps its address.</Text>
        <Card>
          <AddressFields form={form} />
        </Card>
      </Scroll>
      <UnsavedGuard form={form} />
    </Page>
  );
}
