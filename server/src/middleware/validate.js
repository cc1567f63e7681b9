// Checks a request's parts against its route's schemas.
import { Refusal, refuseFields } from '../utils/errors.js';

const REQUEST_PARTS = ['params', 'query', 'headers', 'body'];

// zod's own messages do not say which field they are about.
function nameTheField(issue) {
  const name = issue.path?.join('.') || 'The body';
  if (issue.input === undefined) return `${name} is required`;
  if (issue.code === 'invalid_type') return `${name} must be of type ${issue.expected}`;
  if (issue.code === 'invalid_value') return `${name} must be one of: ${issue.values.join(', ')}`;
  if (issue.code === 'too_big') return `${name} is over its limit of ${issue.maximum}`;
  if (issue.code === 'too_small') return `${name} is under its minimum of ${issue.minimum}`;
  return `${name} is not valid`;
}

/** The clean `{ params, query, headers, body }` for which the route has schemas. */
export function validate(route, request) {
  const input = {};
  for (const part of REQUEST_PARTS) {
    if (!route[part]) continue;
    const { data, error } = route[part].safeParse(request[part] ?? {}, { error: nameTheField });
    if (error && part === 'params') throw new Refusal('not_found');
    if (error) {
      const entries = error.issues.map((issue) => [issue.path.join('.') || part, issue.message]);
      refuseFields(Object.fromEntries(entries));
    }
    input[part] = data;
  }
  return input;
}
