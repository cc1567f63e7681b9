// The check that Verify and Publish share.
import { Refusal } from '../../utils/errors.js';

/** Refuses with whatever a checklist still lacks. */
export function requireComplete(checklist, action) {
  const missing = checklist.filter(({ done }) => !done);
  if (!missing.length) return;
  throw new Refusal(
    'not_publishable',
    `${action} still needs: ${missing.map(({ label }) => label).join(', ')}`,
    Object.fromEntries(missing.map(({ key, label }) => [key, `${label} needed`])),
  );
}
