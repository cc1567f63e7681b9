// What every request passes before it reaches its route.
import cors from 'cors';
import helmet from 'helmet';
import { noteUntrustedProxy } from '../services/operations/index.js';
import { Refusal } from '../utils/errors.js';
import { isOlderThan } from '../utils/versions.js';

/** Logs each request by its route's pattern, since a real path or query can hold a phone or a code. */
function logRequests(log) {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () =>
      log.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        ms: Math.round(performance.now() - startedAt),
        memberId: request.member?.id,
      }),
    );
    next();
  };
}

const PROXY_HEADERS = ['x-forwarded-for', 'forwarded', 'x-real-ip'];

/** Notices a proxy in front of a server that has not been told of one. */
const noticeProxy = (context) => (request, _response, next) => {
  const isProxied = PROXY_HEADERS.some((name) => name in request.headers);
  if (isProxied && context.settings.TRUST_PROXY === 0) noteUntrustedProxy(context);
  next();
};

const CONTENT_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  workerSrc: ["'self'"],
  manifestSrc: ["'self'"],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // Photos need the bearer token, so the app fetches them and shows them from memory.
  imgSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

/** The headers that tell a browser what the web app may load, and which other sites may call. */
function browserRules({ PUBLIC_URL, CORS_ORIGINS }) {
  // Over plain http, as on a LAN, a browser ignores these headers and complains of them.
  const isHttps = /^https:/i.test(PUBLIC_URL ?? '');
  const headers = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    xFrameOptions: { action: 'deny' },
  });
  if (!CORS_ORIGINS) return [headers];
  return [headers, cors({ origin: CORS_ORIGINS, exposedHeaders: ['Retry-After'], maxAge: 600 })];
}

// What a refused app needs to say where its update is, and to sign out.
const ALWAYS_OPEN = ['/health', '/operator', '/auth/logout'];

/** Tells an app that is older than the operator allows to update. A caller that names no version passes. */
const refuseOldApps =
  ({ MIN_APP_VERSION }) =>
  (request, _response, next) => {
    const isTooOld = isOlderThan(request.get('App-Version'), MIN_APP_VERSION);
    if (isTooOld && !ALWAYS_OPEN.includes(request.path)) throw new Refusal('update_required');
    next();
  };

export const forEveryRequest = (context) => [
  logRequests(context.log),
  noticeProxy(context),
  browserRules(context.settings),
  refuseOldApps(context.settings),
];
