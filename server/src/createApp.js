// The Express app: the API at the root and the web app under /app/.
import compression from 'compression';
import express from 'express';
import { logRequests } from './middleware/logRequests.js';
import { refuseUnknownRoute, sendRefusal } from './middleware/refusals.js';
import { serveWebApp } from './middleware/webApp.js';
import { ROUTES } from './routes/index.js';
import { mountRoutes } from './routes/mountRoutes.js';

export function createApp(context) {
  const app = express();
  app.set('etag', false);
  app.use(logRequests(context.log), compression());
  mountRoutes(app, context, ROUTES);
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use('/app', serveWebApp(context.settings.WEB_DIR));
  app.use(refuseUnknownRoute, sendRefusal(context.log));
  return app;
}
