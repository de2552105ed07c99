import { randomUUID } from 'node:crypto';
import { codeIn } from '../../../../testing/mailbox.js';
import { ADDRESS, FIT_PROFILE, PASSWORD } from '../../../../testing/world.js';
import { paged, plain } from './common.js';

const PROFILE = {
  ...FIT_PROFILE,
  displayName: 'Zoë Sample',
  bustCm: 93,
  waistCm: 75,
  hipCm: 101,
  units: 'in',
  neverSend: ['wool'],
  shippingAddress: { ...ADDRESS, line2: 'Apartment 2' },
  notifPrefs: { feed: true, shipments: true, stylist: true, promos: false },
};

const newAccount = ({ world }) => world.member({ plan: null });

export const ACCOUNT_REQUESTS = {
  'GET /health': () => ({ by: null }),
  'GET /service': () => ({ by: null }),

  'POST /auth/signup': ({ newEmail }) => ({
    by: null,
    body: { email: newEmail(), password: PASSWORD, displayName: 'Sample Member' },
  }),

  'POST /auth/login': ({ neighbor }) => ({
    by: null,
    body: { email: neighbor.email, password: PASSWORD },
  }),

  'POST /auth/reset-code': ({ neighbor }) => ({ by: null, body: { email: neighbor.email } }),

  async 'POST /auth/reset-password'(scene) {
    const { id } = await newAccount(scene);
    const { email, code } = (await scene.ops.post(`/staff/members/${id}/reset-code`)).resetCode;
    return { by: null, body: { email, code, password: PASSWORD } };
  },

  'POST /auth/logout': async ({ newOwner }) => ({ by: await newOwner(null) }),
  'DELETE /account': async ({ newOwner }) => ({ by: await newOwner() }),
  'GET /members/me': plain,

  async 'PATCH /members/me'({ newOwner, newPhoto }) {
    const by = await newOwner(null);
    return { by, body: { ...PROFILE, avatarUrl: await newPhoto(by) } };
  },

  'PATCH /members/me/never-send': () => ({ body: { entry: 'wool', listed: true } }),

  'PUT /members/me/push-token': async ({ world, her }) => ({
    by: await world.anotherDevice(her),
    body: { pushToken: randomUUID() },
  }),

  'PUT /members/me/password': async ({ newOwner }) => ({
    by: await newOwner(null),
    body: { currentPassword: PASSWORD, newPassword: 'another sample password' },
  }),

  'PUT /members/me/email': async ({ newOwner, newEmail }) => ({
    by: await newOwner(null),
    body: { email: newEmail(), password: PASSWORD },
  }),

  'DELETE /members/me/pending-email': plain,
  'POST /members/me/email/code': plain,

  async 'POST /members/me/email/confirm'({ newOwner, mailTo }) {
    const by = await newOwner(null);
    return { by, body: { code: codeIn(await mailTo(by.email)) } };
  },

  'GET /notifications': paged,
  'POST /notifications/read': ({ notificationId }) => ({ body: { upToId: `${notificationId}` } }),
  'POST /notifications/:notificationId/read': ({ notificationId }) => ({
    params: { notificationId },
  }),

  'POST /media': ({ photo }) => ({ file: photo }),

  async 'GET /media/:mediaId'({ her, newPhoto }) {
    const mediaId = (await newPhoto(her)).split('/').at(-1);
    return { params: { mediaId }, query: { w: 160 } };
  },
};
