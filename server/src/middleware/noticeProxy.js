// Notices a proxy in front of a server that has not been told of one.
import { noteUntrustedProxy } from '../services/operations/serverState.js';

const PROXY_HEADERS = ['x-forwarded-for', 'forwarded', 'x-real-ip'];

export const noticeProxy = (context) => (request, _response, next) => {
  const isProxied = PROXY_HEADERS.some((name) => name in request.headers);
  if (isProxied && context.settings.TRUST_PROXY === 0) noteUntrustedProxy(context);
  next();
};
