import { useQueryClient } from '@tanstack/react-query';
import { shipmentsApi } from '../../services/api/shipments';
import { markRankingStale } from '../../services/latestStock';
import * as queryKeys from '../../services/queryKeys';
import { useChange, usePages, useRecord } from './useServerData';

export function useShipmentList(current) {
  return usePages(queryKeys.shipments(current), shipmentsApi.list({ current }), 'shipments');
}

export function useShipment(shipmentId, options) {
  return useRecord(queryKeys.shipment(shipmentId), () => shipmentsApi.read(shipmentId), options);
}

export function useShipmentChange(change, handlers) {
  const client = useQueryClient();
  // Shipping and cancelling move stock.
  const changeAndRerank = (input) => change(input).finally(() => markRankingStale(client));
  return useChange(changeAndRerank, { refreshes: queryKeys.afterShipmentChange, ...handlers });
}
