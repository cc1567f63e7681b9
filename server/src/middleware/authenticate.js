// Finds the member behind a bearer token and checks that their role allows the route.
import { can } from '@dealer-car-buying/rules/roles';
import { memberForToken } from '../services/accounts/sessions.js';
import { Refusal } from '../utils/errors.js';

const bearerTokenOf = (request) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

export function authenticate(context, { access, line = 'calls' }) {
  const capabilities = [access].flat();
  return async (request, _response, next) => {
    const member = await memberForToken(context, bearerTokenOf(request), line);
    if (!capabilities.some((capability) => can(member.role, capability))) {
      throw new Refusal('forbidden');
    }
    request.member = member;
    next();
  };
}
