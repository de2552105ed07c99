import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { replyWithError, unknownRoute } from './middleware/errors.js';
import { logRequests } from './middleware/logRequests.js';
import { serveWebBuild } from './middleware/webBuild.js';
import { apiRoutes } from './routes/index.js';

const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      // The demo is plain HTTP; a deployment's proxy does the upgrading.
      upgradeInsecureRequests: null,
    },
  },
});

export function createApp(context, extraRoutes) {
  const { corsOrigins, trustedProxies, webRoot } = context.settings;
  const app = express();
  app.set('trust proxy', trustedProxies);
  app.set('etag', false);

  app.use(logRequests(context.log), securityHeaders);
  if (corsOrigins.length > 0) app.use(cors({ origin: corsOrigins, maxAge: 7200 }));
  if (extraRoutes) app.use('/api', extraRoutes);
  app.use('/api', apiRoutes(context), unknownRoute);
  if (webRoot) app.use(compression(), serveWebBuild(webRoot));
  app.use(unknownRoute, replyWithError(context.log));
  return app;
}
