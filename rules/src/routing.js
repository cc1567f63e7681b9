// Which dealerships a listing goes to, and the buying profile that decides it.
import { choiceField, readField, textField } from './fields.js';
import { STATE_CODES, findState } from './states.js';
import { spellingKey } from './typed.js';
import { BODY_TYPES, findBodyType, tidyMake } from './vehicles.js';

export function isMatch(listing, { status, states, bodyTypes, makes }) {
  return (
    status === 'active' &&
    states.includes(listing.state) &&
    bodyTypes.includes(listing.bodyType) &&
    (makes.length === 0 || makes.map(spellingKey).includes(spellingKey(listing.make)))
  );
}

const listField = (label, item, emptyMessage) => ({
  label,
  read(typedItems) {
    const results = typedItems.map((typed) => readField({ ...item, required: true }, typed));
    const error = results.length ? results.find((result) => result.error)?.error : emptyMessage;
    return error ? { error } : { value: [...new Set(results.map(({ value }) => value))] };
  },
});

export const PROFILE_FIELDS = {
  states: listField(
    'States',
    choiceField('State', STATE_CODES, findState),
    'Choose at least one state',
  ),
  bodyTypes: listField(
    'Body types',
    choiceField('Body type', BODY_TYPES, findBodyType),
    'Choose at least one body type',
  ),
  makes: listField('Makes', textField('Make', { tidy: tidyMake })),
};
