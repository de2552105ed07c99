import { returnWithStatus } from '@clothing-rental/rules/shipmentSteps';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMessages } from '../../Context/MessagesContext';
import { useShipmentChange } from '../../hooks/data/useShipments';
import { staffApi } from '../../services/api/staff';
import { Button } from '../controls/Button';
import { boxName } from '../shipments/shipmentWording';
import { TrackingSheet } from './TrackingSheet';

/** The button that moves a shipment out of `queue`. */
export function NextAction({ shipment, queue }) {
  const navigation = useNavigation();
  const { confirm, showError } = useMessages();
  const [isAskingCode, setIsAskingCode] = useState(false);
  const step = useShipmentChange(({ send }) => send(), {
    onSuccess: (_reply, { outcome }) => confirm(`${boxName(shipment)} ${outcome}`),
    onError: showError,
  });

  const take = (outcome, send) => () => step.mutate({ outcome, send });
  const moveTo = (status) => () => staffApi.moveShipment(shipment.id, { status });
  const clean = () => staffApi.cleanReturn(returnWithStatus(shipment, 'received').id);
  const open = (screen) => () => navigation.navigate(screen, { shipmentId: shipment.id });
  const ACTIONS = {
    queued: ['Start packing', take('is being packed', moveTo('packing'))],
    packing: ['Add tracking and ship', () => setIsAskingCode(true)],
    shipped: ['Mark delivered', take('is delivered', moveTo('delivered'))],
    returning: ['Check in return', open('CheckIn')],
    cleaning: ['Mark cleaned', take('is cleaned and restocked', clean)],
    kept: ['Settle missing pieces', open('ShipmentDetail')],
  };
  const [label, onPress] = ACTIONS[queue];

  return (
    <>
      <Button small label={label} isBusy={step.isPending} onPress={onPress} />
      {isAskingCode && <TrackingSheet shipment={shipment} onClose={() => setIsAskingCode(false)} />}
    </>
  );
}
