import { http, pagesOf, sendWithKey } from './client';

export const stylistApi = {
  messages: (threadId) => pagesOf(`/chat/${threadId}/messages`),
  send: (key, threadId, message) =>
    sendWithKey(key, 'post', `/chat/${threadId}/messages`, message).then((reply) => reply.message),
  picks: () => http.get('/picks').then((reply) => reply.items),

  chats: pagesOf('/stylist/chats'),
  client: (memberId) => http.get(`/stylist/members/${memberId}`),
  addPick: (memberId, itemId) => http.put(`/stylist/members/${memberId}/picks/${itemId}`),
  removePick: (memberId, itemId) => http.delete(`/stylist/members/${memberId}/picks/${itemId}`),
};
