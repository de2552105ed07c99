import { http, pagesOf, sendOnce } from './client';

const shipmentOf = (reply) => reply.shipment;

export const shipmentsApi = {
  list: (params) => pagesOf('/shipments', params),
  read: (shipmentId) => http.get(`/shipments/${shipmentId}`).then(shipmentOf),
  heldPieces: () => http.get('/members/me/pieces').then((reply) => reply.pieces),
  ship: (items) => sendOnce('post', '/shipments', { items }).then(shipmentOf),
  cancel: (shipmentId) => sendOnce('post', `/shipments/${shipmentId}/cancel`),
  confirmDelivery: (shipmentId) => sendOnce('post', `/shipments/${shipmentId}/confirm-delivery`),
  startReturn: (shipmentId, itemIds) =>
    sendOnce('post', `/shipments/${shipmentId}/returns`, { itemIds }),
  withdrawReturn: (returnId) => sendOnce('delete', `/returns/${returnId}`),
  receipt: (purchaseId) => http.get(`/purchases/${purchaseId}`).then((reply) => reply.purchase),
};
