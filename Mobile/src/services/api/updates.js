import { http, pagesOf } from './client';

export const updatesApi = {
  list: pagesOf('/notifications'),
  latest: () => http.get('/notifications', { params: { limit: 10 } }),
  markRead: (notificationId) => http.post(`/notifications/${notificationId}/read`),
  markAllRead: (upToId) => http.post('/notifications/read', { upToId }),
};
