import { shipmentsApi } from '../../services/api/shipments';
import { useChange, usePages, useRecord } from './useServerData';

export function useShipmentList(current) {
  return usePages(['shipments', current], shipmentsApi.list({ current }), 'shipments');
}

export function useShipment(shipmentId, options) {
  return useRecord(['shipment', shipmentId], () => shipmentsApi.read(shipmentId), options);
}

export function useShipmentChange(change, handlers) {
  const refreshes = ['shipment', 'shipments', 'closet', 'subscription', 'unreviewedItems', 'staff'];
  return useChange(change, { refreshes, ...handlers });
}
