import { Router } from 'express';
import { opsOnly, signedIn } from '../middleware/access.js';
import { jsonBodies } from '../middleware/input.js';
import { rateLimit } from '../middleware/rateLimits.js';
import { accountRoutes } from './account.js';
import { billingRoutes, planRoutes } from './billing.js';
import { blockRoutes } from './blocks.js';
import { catalogRoutes } from './catalog.js';
import { closetRoutes } from './closet.js';
import { commentRoutes } from './comments.js';
import { favoriteRoutes } from './favorites.js';
import { feedRoutes } from './feed.js';
import { photoRoutes, uploadRoutes } from './media.js';
import { notificationRoutes } from './notifications.js';
import { previewRoutes } from './previews.js';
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

const PUBLIC_ROUTES = [serviceRoutes, signInRoutes, photoRoutes, planRoutes];

// Express tries them in turn, so the busiest come first.
const SIGNED_IN_ROUTES = [
  catalogRoutes,
  closetRoutes,
  feedRoutes,
  shipmentRoutes,
  favoriteRoutes,
  previewRoutes,
  accountRoutes,
  billingRoutes,
  notificationRoutes,
  commentRoutes,
  blockRoutes,
  reviewRoutes,
  chatRoutes,
  stylistRoutes,
  uploadRoutes,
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
  for (const addRoutes of PUBLIC_ROUTES) addRoutes(api, context);
  api.use(signedIn(context), rateLimit(context, 'writes'));
  api.use('/staff', opsOnly);
  for (const addRoutes of SIGNED_IN_ROUTES) addRoutes(api, context);
  return api;
}
