// Wires the route table into Express, so that every route passes the same checks in one order.
import { handleWithAction } from '../controllers/actionController.js';
import { authenticate } from '../middleware/authenticate.js';
import { readJson } from '../middleware/bodies.js';
import { limitRate, limitRefused } from '../middleware/limitRate.js';
import { validate } from '../middleware/validate.js';
import { sendJson } from '../tuning/sendJson.js';

/**
 * A route is `{ method, path, summary, access, handler }`, with optional zod schemas (`params`,
 * `query`, `headers`, `body`), `guards` (functions from the context to middleware), `limit` (a kind
 * of rate limit, counted after the guards) and `readBody` (middleware in place of the JSON reader).
 * `recordsItsAction` marks a use case that shares its transaction, and so records an Action-Id itself.
 * `takesPhotos` tells the OpenAPI description of a multipart body.
 * `access` is `public` or a capability. The handler gets
 * `(context, { member, request, response, ...validated })` and returns the reply, or sends its own.
 */
export function mountRoutes(app, context, routes) {
  for (const route of routes) {
    const answer = async (request, response) => {
      const input = { ...validate(route, request), member: request.member, request, response };
      const reply = await handleWithAction(context, route, input);
      if (!response.headersSent) sendJson(request, response, reply ?? {});
    };
    const isWebhook = route.access === 'public' && Boolean(route.guards);
    const steps = [
      route.access !== 'public' && authenticate(context, route.access),
      // A gateway may share a proxy's address with anyone, so only its refused calls are counted.
      !isWebhook && limitRate(context, 'requests'),
      ...(route.guards ?? []).map((guard) => guard(context)),
      isWebhook && limitRefused(context, 'requests'),
      route.limit && limitRate(context, route.limit),
      route.readBody ?? (route.body && readJson),
      answer,
    ];
    app[route.method](route.path, ...steps.filter(Boolean));
  }
}

/** Routes that share their `access` and any other settings. */
export const routesWith = (shared, routes) => routes.map((route) => ({ ...shared, ...route }));
