// Refuses requests past a minute's limit.
import { MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import { countRequest } from '../services/operations/index.js';
import { addressOf } from '../utils/addresses.js';
import { Refusal } from '../utils/errors.js';

const byCaller = (request) => request.member?.id ?? addressOf(request);

const LIMITS = {
  requests: { setting: 'REQUESTS_PER_MINUTE', keyOf: byCaller },
  uploads: { setting: 'UPLOADS_PER_MINUTE', keyOf: byCaller },
  quotes: { setting: 'QUOTES_PER_MINUTE', keyOf: byCaller },
  texts: { setting: 'INBOUND_TEXTS_PER_MINUTE', keyOf: () => 'gateway' },
};

/** `kind` is a key of LIMITS. */
export function limitRate(context, kind) {
  const { setting, keyOf } = LIMITS[kind];
  const limit = context.settings[setting];
  return (request, response, next) => {
    if (countRequest(context, `${kind} ${keyOf(request)}`) <= limit) return next();
    response.set('Retry-After', Math.ceil((MINUTE - (context.clock.now() % MINUTE)) / SECOND));
    throw new Refusal('too_many_requests', `The limit is ${limit} ${kind} a minute. Wait a little`);
  };
}

/** Counts only the requests that an earlier step has refused. */
export function limitRefused(context, kind) {
  const limit = limitRate(context, kind);
  return (refusal, request, response, next) => limit(request, response, () => next(refusal));
}
