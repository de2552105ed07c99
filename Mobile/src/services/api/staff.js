import { http, pagesOf, sendOnce } from './client';

const itemOf = (reply) => reply.item;

export const staffApi = {
  counts: () => http.get('/staff/counts').then((reply) => reply.counts),
  queue: (params) => pagesOf('/staff/shipments', params),
  moveShipment: (shipmentId, step) => http.patch(`/staff/shipments/${shipmentId}`, step),
  settlePiece: ({ shipmentId, itemId }, state) =>
    http.patch(`/staff/shipments/${shipmentId}/items/${itemId}`, { state }),
  packingSlip: (shipmentId) =>
    http.get(`/staff/shipments/${shipmentId}/packing-slip`, { responseType: 'arraybuffer' }),
  receiveReturn: (returnId, items) => http.post(`/staff/returns/${returnId}/receive`, { items }),
  cleanReturn: (returnId) => http.post(`/staff/returns/${returnId}/clean`),

  items: (params) => pagesOf('/staff/items', params),
  item: (itemId) => http.get(`/staff/items/${itemId}`).then(itemOf),
  createItem: (item) => sendOnce('post', '/staff/items', item).then(itemOf),
  updateItem: (itemId, changes) => http.patch(`/staff/items/${itemId}`, changes).then(itemOf),
  setStock: (itemId, count) => http.put(`/staff/items/${itemId}/stock`, count),
  ledger: (itemId) => pagesOf(`/staff/items/${itemId}/ledger`),
  damage: (itemId) => pagesOf(`/staff/items/${itemId}/damage`),

  /** @param kind 'looks', 'comments' or 'reviews' */
  reported: (kind) => pagesOf(`/staff/${kind}`),
  moderate: (kind, id, status) => http.patch(`/staff/${kind}/${id}`, { status }),

  members: (params) => pagesOf('/staff/members', params),
  member: (memberId) => http.get(`/staff/members/${memberId}`),
  charges: (memberId) => pagesOf(`/staff/members/${memberId}/charges`),
  events: (memberId) => pagesOf(`/staff/members/${memberId}/events`),
  correctEmail: (memberId, change) => http.put(`/staff/members/${memberId}/email`, change),
  issueResetCode: (memberId) =>
    http.post(`/staff/members/${memberId}/reset-code`).then((reply) => reply.resetCode),
  cancelPlan: (memberId) => http.delete(`/staff/members/${memberId}/subscription`),
  keepPlan: (memberId) => http.post(`/staff/members/${memberId}/subscription/resume`),
  announce: (announcement) => sendOnce('post', '/staff/announcements', announcement),

  team: () => http.get('/staff/team').then((reply) => reply.staff),
  updateStaff: (staffId, changes) => http.patch(`/staff/team/${staffId}`, changes),
  giveNewPassword: (staffId) => http.post(`/staff/team/${staffId}/password`),
};
