// Turns whatever a request threw into the one refusal format.
import { REFUSALS } from '@dealer-car-buying/rules/refusals';
import { Refusal } from '../utils/errors.js';
import { isOutage } from '../utils/outages.js';

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return new Refusal('too_large', 'The request body is too large');
  if (error.type === 'entity.parse.failed')
    return new Refusal('invalid', 'The body is not valid JSON');
  // Express and its parsers mark a malformed request with a 4xx status.
  if (error.status < 500) return new Refusal('invalid', `Malformed request: ${error.message}`);
  return null;
}

export function refuseUnknownRoute() {
  throw new Refusal('not_found', 'There is no such call');
}

export function sendRefusal(log) {
  return (error, request, response, _next) => {
    const refusal = toRefusal(error);
    if (!refusal) log.error({ route: request.route?.path, err: error }, 'a request failed');
    if (response.headersSent) return response.destroy();
    response.type('json').set('Cache-Control', 'no-store');
    if (!refusal && !isOutage(error)) {
      return response
        .status(500)
        .json({ code: 'server_error', message: 'Something went wrong on our side' });
    }
    const { code, message, fields } = refusal ?? new Refusal('unavailable');
    return response.status(REFUSALS[code].status).json({ code, message, fields });
  };
}
