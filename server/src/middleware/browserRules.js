// The headers that tell a browser what the web app may load, and which other sites may call.
import cors from 'cors';
import helmet from 'helmet';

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

export function browserRules({ PUBLIC_URL, CORS_ORIGINS }) {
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
