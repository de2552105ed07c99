import { trackingSchema } from '@clothing-rental/rules/schemas/shipping';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useShipmentChange } from '../../hooks/data/useShipments';
import { staffApi } from '../../services/api/staff';
import { SubmitButton, TextField } from '../forms/Fields';
import { Sheet } from '../layout/Sheet';
import { boxName } from '../shipments/shipmentWording';

/** Ships a packed box with its tracking code, or corrects the code of one that has left. */
export function TrackingSheet({ shipment, onClose }) {
  const isShipping = shipment.status === 'packing';
  const save = useShipmentChange((step) => staffApi.moveShipment(shipment.id, step), {
    onSuccess: onClose,
  });
  const form = useSchemaForm(
    trackingSchema,
    { trackingCode: shipment.trackingCode ?? '' },
    (step) => save.mutateAsync(isShipping ? { ...step, status: 'shipped' } : step),
  );

  return (
    <Sheet
      title={`${boxName(shipment)} for ${shipment.memberName}`}
      onClose={onClose}
      footer={<SubmitButton form={form} label={isShipping ? 'Mark shipped' : 'Save code'} />}
    >
      <TextField
        form={form}
        name="trackingCode"
        label="Tracking code"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => form.submit()}
      />
    </Sheet>
  );
}
