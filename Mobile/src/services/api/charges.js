import { http, pagesOf } from './client';

export const chargesApi = {
  list: pagesOf('/charges'),
  setTestCard: (testCard) => http.put('/payment-method', { testCard }),
};
