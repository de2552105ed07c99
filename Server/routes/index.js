import { Router } from 'express';
import { opsOnly, signedIn } from '../middleware/access.js';
import { jsonBodies } from '../middleware/input.js';
import { rateLimit } from '../middleware/rateLimits.js';
import { accountRoutes } from './account.js';
import { billingRoutes, planRoutes } from './billing.js';
import { catalogRoutes, itemRoutes } from './catalog.js';
import { closetRoutes } from './closet.js';
import { feedRoutes } from './feed.js';
import { healthRoutes } from './health.js';
import { photoRoutes, uploadRoutes } from './media.js';
import { notificationRoutes } from './notifications.js';
import { reviewRoutes } from './reviews.js';
import { serviceRoutes } from './service.js';
import { shipmentRoutes } from './shipments.js';
import { signInRoutes } from './signIn.js';
import { staffItemRoutes } from './staff/items.js';
import { staffMemberRoutes } from './staff/members.js';
import { moderationRoutes } from './staff/moderation.js';
import { staffShipmentRoutes } from './staff/shipments.js';
import { supportRoutes } from './staff/support.js';
import { teamRoutes } from './staff/team.js';
import { chatRoutes } from './stylist/chat.js';
import { stylistRoutes } from './stylist/clients.js';

const SIGNED_IN_ROUTES = [
  catalogRoutes,
  closetRoutes,
  accountRoutes,
  shipmentRoutes,
  billingRoutes,
  notificationRoutes,
  feedRoutes,
  reviewRoutes,
  chatRoutes,
  stylistRoutes,
  uploadRoutes,
];

const STAFF_ROUTES = [
  staffShipmentRoutes,
  staffItemRoutes,
  staffMemberRoutes,
  supportRoutes,
  teamRoutes,
  moderationRoutes,
];

function neverCached(_request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** Each routes file is a function that adds its routes to the router. */
export function apiRoutes(context) {
  const api = Router();
  api.use(neverCached, jsonBodies);
  healthRoutes(api, context);
  serviceRoutes(api, context);
  itemRoutes(api, context);
  signInRoutes(api, context);
  photoRoutes(api, context);
  planRoutes(api, context);

  api.use(signedIn(context), rateLimit(context, 'writes'));
  for (const addRoutes of SIGNED_IN_ROUTES) addRoutes(api, context);

  api.use('/staff', opsOnly);
  for (const addRoutes of STAFF_ROUTES) addRoutes(api, context);
  return api;
}
