import { http, sendOnce } from '../api/client';

const change = (method, path, body) =>
  sendOnce(method, `/subscription${path}`, body).then((reply) => reply.subscription);

/**
 * The version that the app runs on, as only the server can enforce slots. Each change resolves to
 * the subscription, or rejects with a Refusal and leaves the plan as it was.
 */
export const BillingService = {
  getPlans: () => http.get('/plans').then((reply) => reply.plans),
  getStatus: () => http.get('/subscription').then((reply) => reply.subscription),
  getQuote: (planId, when) =>
    http.get('/subscription/quote', { params: { planId, when } }).then((reply) => reply.quote),
  subscribe: (planId, terms) => change('post', '', { planId, ...terms }),
  changePlan: (planId, terms) => change('patch', '', { planId, ...terms }),
  cancel: () => change('delete', ''),
  pause: () => change('post', '/pause'),
  resume: (terms) => change('post', '/resume', terms),
  payNow: (terms) => change('post', '/pay', terms),
};
