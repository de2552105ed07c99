import { http } from './client';

const memberOf = (reply) => reply.member;

export const accountApi = {
  signUp: (account) => http.post('/auth/signup', account),
  signIn: (credentials) => http.post('/auth/login', credentials),
  signOut: () => http.post('/auth/logout'),
  read: () => http.get('/members/me').then(memberOf),
  update: (changes) => http.patch('/members/me', changes).then(memberOf),
  setNeverSend: (entry, listed) =>
    http.patch('/members/me/never-send', { entry, listed }).then(memberOf),
  setPushToken: (pushToken) => http.put('/members/me/push-token', { pushToken }),
};
