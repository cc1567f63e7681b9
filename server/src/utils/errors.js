// The two kinds of expected failure: one told to an API caller, one told to the operator.
import { REFUSALS } from '@dealer-car-buying/rules/refusals';

/** Thrown anywhere in a request; it rolls the transaction back and becomes the reply. */
export class Refusal extends Error {
  constructor(code, message = REFUSALS[code].message, fields = undefined) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

/** Refuses bad fields, given as `{ name: message }`, if there are any. */
export function refuseFields(fields) {
  const [message] = Object.values(fields);
  if (message) throw new Refusal('invalid', message, fields);
}

/** Passes on what a look-up found, or refuses with 404. */
export function found(value, noun) {
  if (!value) throw new Refusal('not_found', `${noun} not found`);
  return value;
}

/** Refuses an action if a value has changed since its sender saw it. `seen` may be left out. */
export function requireSeen(seen, current, message = undefined) {
  if (seen !== undefined && seen !== current) throw new Refusal('edit_conflict', message);
}

/** Stops a command with a message, and no stack, that tells the operator what to put right. */
export class OperatorError extends Error {}
