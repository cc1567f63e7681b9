// A buying profile as a form holds it, and in words.
import { STATE_CODES } from '@dealer-car-buying/rules/states';
import { BODY_TYPES } from '@dealer-car-buying/rules/vehicles';

/** Moves a make that was typed but not yet added into `makes`, so that saving does not lose it. */
export const withTypedMake = ({ otherMake, ...values }) => ({
  ...values,
  makes: otherMake.trim() ? [...values.makes, otherMake] : values.makes,
});

export const describeProfile = ({ states, bodyTypes, makes }) => ({
  states: states.length === STATE_CODES.length ? 'All states' : states.join(', '),
  bodyTypes: bodyTypes.length === BODY_TYPES.length ? 'All body types' : bodyTypes.join(', '),
  makes: makes.join(', ') || 'Any make',
});
