import { http, pagesOf, sendOnce, sendWithKey } from './client';

export const feedApi = {
  looks: (params) => pagesOf('/looks', params),
  look: (lookId) => http.get(`/looks/${lookId}`).then((reply) => reply.look),
  postLook: (key, look) => sendWithKey(key, 'post', '/looks', look),
  deleteLook: (lookId) => http.delete(`/looks/${lookId}`),
  setLike: (lookId, isLiked) => http[isLiked ? 'put' : 'delete'](`/looks/${lookId}/like`),
  report: (lookId) => http.post(`/looks/${lookId}/reports`),
  rentedItems: pagesOf('/members/me/rented-items'),

  comments: (lookId) => pagesOf(`/looks/${lookId}/comments`, { limit: 100 }),
  postComment: (lookId, comment) =>
    sendOnce('post', `/looks/${lookId}/comments`, comment).then((reply) => reply.comment),
  deleteComment: ({ lookId, id }) => http.delete(`/looks/${lookId}/comments/${id}`),
  reportComment: ({ lookId, id }) => http.post(`/looks/${lookId}/comments/${id}/reports`),

  blocked: pagesOf('/blocks'),
  block: (memberId) => http.put(`/blocks/${memberId}`),
  unblock: (memberId) => http.delete(`/blocks/${memberId}`),
};
