import { authHeaders, http } from './client';

const memberOf = (reply) => reply.member;

export const accountApi = {
  signUp: (account) => http.post('/auth/signup', account),
  signIn: (credentials) => http.post('/auth/login', credentials),
  signOut: (token) => http.post('/auth/logout', undefined, { headers: authHeaders(token) }),
  mailResetCode: (request) => http.post('/auth/reset-code', request),
  resetPassword: (reset) => http.post('/auth/reset-password', reset),
  changePassword: (passwords) => http.put('/members/me/password', passwords),
  changeEmail: (change) => http.put('/members/me/email', change).then(memberOf),
  cancelEmailChange: () => http.delete('/members/me/pending-email').then(memberOf),
  mailConfirmCode: () => http.post('/members/me/email/code'),
  confirmEmail: (typed) => http.post('/members/me/email/confirm', typed).then(memberOf),
  remove: () => http.delete('/account'),
  read: () => http.get('/members/me').then(memberOf),
  update: (changes) => http.patch('/members/me', changes).then(memberOf),
  setNeverSend: (entry, listed) =>
    http.patch('/members/me/never-send', { entry, listed }).then(memberOf),
  setPushToken: (pushToken) => http.put('/members/me/push-token', { pushToken }),
};
