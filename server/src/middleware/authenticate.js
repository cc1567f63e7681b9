// Who is calling: a member, by their bearer token, or the operator's gateway, by its secret.
import { can } from '@dealer-car-buying/rules/roles';
import { memberForToken } from '../services/accounts/index.js';
import { Refusal } from '../utils/errors.js';

const bearerTokenOf = (request) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Finds the member, and checks that their role allows the route. */
export function authenticate(context, { access, queue = 'calls' }) {
  const capabilities = [access].flat();
  return async (request, _response, next) => {
    const member = await memberForToken(context, bearerTokenOf(request), queue);
    if (!capabilities.some((capability) => can(member.role, capability))) {
      throw new Refusal('forbidden');
    }
    request.member = member;
    next();
  };
}

/** A guard from `isGenuine(request, secret)`. With no secret set, it refuses everything. */
export const guard =
  (isGenuine, { challenge } = {}) =>
  ({ settings: { SMS_WEBHOOK_SECRET: secret } }) =>
  (request, response, next) => {
    if (secret && isGenuine(request, secret)) return next();
    if (challenge) response.set('WWW-Authenticate', challenge);
    throw new Refusal('wrong_credentials', 'Wrong or missing webhook secret');
  };
