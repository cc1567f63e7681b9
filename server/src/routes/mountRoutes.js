// Wires the route table into Express, so that every route passes the same checks in one order.
import { handleWithAction } from '../controllers/actionController.js';
import { authenticate } from '../middleware/authenticate.js';
import { readJson } from '../middleware/bodies.js';
import { limitRate, limitRefused } from '../middleware/limitRate.js';
import { validate } from '../middleware/validate.js';
import { sendJson } from '../tuning/sendJson.js';

/**
 * A row of the route table. It may also have zod schemas: `params`, `query`, `headers` and `body`.
 *
 * @typedef {object} Route
 * @property {string} method With `path` and `summary`.
 * @property {string|string[]} access `public`, or the capabilities of which the member needs one.
 * @property {Function} handler Takes `(context, { member, request, response, ...validated })`, and
 *   returns the reply or sends its own.
 * @property {Function[]} [guards] Each makes middleware from the context.
 * @property {string} [limit] A kind of rate limit, counted after the guards.
 * @property {string} [queue] Names a queue of its own, so that a flood of it holds up no other call.
 * @property {Function} [readBody] Middleware in place of the JSON reader.
 * @property {boolean} [recordsItsAction] The handler is given the action, and records it itself.
 * @property {boolean} [takesPhotos] Like `takesCsv`, tells /openapi.json what the body is.
 */

export function mountRoutes(app, context, routes) {
  for (const route of routes) {
    const answer = async (request, response) => {
      const input = { member: request.member, request, response, ...validate(route, request) };
      const reply = await handleWithAction(context, route, input);
      if (!response.headersSent) sendJson(request, response, reply ?? {});
    };
    const isWebhook = route.access === 'public' && Boolean(route.guards);
    const steps = [
      route.access !== 'public' && authenticate(context, route),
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
