import { useQueryClient } from '@tanstack/react-query';
import { shipmentsApi } from '../../services/api/shipments';
import { rankAgainLater } from '../../services/latestStock';
import { useChange, usePages, useRecord } from './useServerData';

export function useShipmentList(current) {
  return usePages(['shipments', current], shipmentsApi.list({ current }), 'shipments');
}

export function useShipment(shipmentId, options) {
  return useRecord(['shipment', shipmentId], () => shipmentsApi.read(shipmentId), options);
}

export function useShipmentChange(change, handlers) {
  const refreshes = [
    'shipment',
    'shipments',
    'closet',
    'subscription',
    'heldPieces',
    'unreviewedItems',
    'staff',
  ];
  const client = useQueryClient();
  // Shipping and cancelling move stock.
  const changeAndRerank = (input) => change(input).finally(() => rankAgainLater(client));
  return useChange(changeAndRerank, { refreshes, ...handlers });
}
