// Checks that a call under /sms/ comes from the operator's gateway.
import { Refusal } from '../utils/errors.js';

/** A guard from `isGenuine(request, secret)`. With no secret set, it refuses everything. */
export const guard =
  (isGenuine, { challenge } = {}) =>
  ({ settings: { SMS_WEBHOOK_SECRET: secret } }) =>
  (request, response, next) => {
    if (secret && isGenuine(request, secret)) return next();
    if (challenge) response.set('WWW-Authenticate', challenge);
    throw new Refusal('wrong_credentials', 'Wrong or missing webhook secret');
  };
