import { addressLines } from '@clothing-rental/rules/address';
import { counted } from '@clothing-rental/rules/text';
import { useState } from 'react';
import { useCloset } from '../../Context/ClosetContext';
import { useMember } from '../../Context/SessionContext';
import { useShipmentChange } from '../../hooks/data/useShipments';
import { shipmentsApi } from '../../services/api/shipments';
import { AddressFields, useAddressForm } from '../account/AddressFields';
import { ItemLine } from '../catalog/ItemLine';
import { Button } from '../controls/Button';
import { SubmitButton } from '../forms/Fields';
import { Section } from '../layout/Boxes';
import { Sheet } from '../layout/Sheet';
import { Text } from '../layout/Text';
import { ErrorNote, Pill } from '../status/Notes';

function Pieces({ pieces, refusedIds }) {
  return (
    <Section title={counted(pieces.length, 'piece')}>
      {pieces.map(({ itemId, item, size }) => (
        <ItemLine key={itemId} item={item} detail={`Size ${size}`}>
          {refusedIds.includes(itemId) && <Pill tone="danger" label="No longer available" />}
        </ItemLine>
      ))}
    </Section>
  );
}

/** Stays mounted while closed, so an address that the member has half typed is still there. */
export function ShipSheet({ pieces, onClose, onShipped }) {
  const { shippingAddress } = useMember();
  const { query } = useCloset();
  const [isChangingAddress, setIsChangingAddress] = useState(false);
  const addressForm = useAddressForm(() => setIsChangingAddress(false));
  const ship = useShipmentChange(shipmentsApi.ship, { onSuccess: onShipped });
  if (!pieces) return null;

  const needsAddress = !shippingAddress || isChangingAddress;
  const refusedIds = ship.error?.details?.unavailable?.map(({ itemId }) => itemId) ?? [];
  const gone = pieces.filter(({ itemId }) => refusedIds.includes(itemId));
  const isRefused = ship.error?.status === 409;

  function close() {
    ship.reset();
    query.refetch();
    onClose();
  }

  const shipButton = isRefused ? (
    <Button label="Back to my closet" onPress={close} />
  ) : (
    <Button
      icon="truck-outline"
      label="Confirm and ship"
      isBusy={ship.isPending}
      onPress={() => ship.mutate(pieces.map(({ itemId, size }) => ({ itemId, size })))}
    />
  );

  const footer = needsAddress ? (
    <SubmitButton form={addressForm} label="Use this address" />
  ) : (
    <>
      <ErrorNote error={ship.error}>
        {gone.map(({ itemId, item }) => (
          <Text key={itemId} variant="label" tone="danger">
            {item.name}
          </Text>
        ))}
      </ErrorNote>
      {shipButton}
    </>
  );

  const changeAddress = (
    <Button
      kind="text"
      label="Change"
      fullLabel="Change address"
      onPress={() => setIsChangingAddress(true)}
    />
  );

  return (
    <Sheet title="Ship your box" onClose={close} isBusy={ship.isPending} footer={footer}>
      <Section title="Ship to" action={!needsAddress && changeAddress}>
        {needsAddress ? (
          <AddressFields form={addressForm} />
        ) : (
          <Text variant="small">{addressLines(shippingAddress).join('\n')}</Text>
        )}
      </Section>
      <Pieces pieces={pieces} refusedIds={refusedIds} />
    </Sheet>
  );
}
