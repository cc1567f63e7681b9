// The Express app: the API at the root and the web app under /app/.
import compression from 'compression';
import express from 'express';
import { forEveryRequest } from './middleware/everyRequest.js';
import { refuseUnknownRoute, sendRefusal } from './middleware/refusals.js';
import { serveWebApp } from './middleware/webApp.js';
import { ROUTES } from './routes/index.js';
import { mountRoutes } from './routes/mountRoutes.js';

export function createApp(context) {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', context.settings.TRUST_PROXY);
  app.disable('x-powered-by');
  app.locals.routes = ROUTES;
  app.locals.spool = context.spool;
  app.use(forEveryRequest(context));
  mountRoutes(app, context, ROUTES);
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use('/app', compression(), serveWebApp(context.settings.WEB_DIR));
  app.use(refuseUnknownRoute, sendRefusal(context.log));
  return app;
}
