// Which dealerships a listing goes to, and the buying profile that decides it.
import { textField } from './fields.js';
import { STATE_CODES, findState } from './states.js';
import { spellingKey, tidyLine } from './typed.js';
import { BODY_TYPES, findBodyType, findMake, tidyMake } from './vehicles.js';

export const MAX_CHOICES = 200;

export function isMatch(listing, { status, states, bodyTypes, makes }) {
  return (
    status === 'active' &&
    states.includes(listing.state) &&
    bodyTypes.includes(listing.bodyType) &&
    (makes.length === 0 || makes.map(spellingKey).includes(spellingKey(listing.make)))
  );
}

const EVERYTHING = /^(?:all|any)(?: (?:states?|body ?types?|types?|makes?))?$/i;

/**
 * The entries of "VW, Merc", "VIC/NSW" or "Ute and Van". A space or "and" may be part of a name, so
 * those separate only names that are listed.
 */
function splitEntries(typed, find) {
  const splitWords = (entry) => {
    const words = entry.split(/ ?[&+] ?| and | /i);
    return !find(entry) && words.every(find) ? words : [entry];
  };
  return typed
    .split(/[,;|\r\n]/)
    .flatMap((entry) => (find(entry) ? [entry] : entry.split('/')))
    .map(tidyLine)
    .filter(Boolean)
    .flatMap(splitWords);
}

/** `readEntry` gives `{ value }` or `{ error }`. "All" stands for `all`. */
const listField = (label, { find, readEntry, all, emptyMessage }) => ({
  label,
  read(typedItems) {
    const entries = typedItems.flatMap((typed) => splitEntries(typed, find));
    if (entries.some((entry) => EVERYTHING.test(entry))) return { value: all };
    if (entries.length > MAX_CHOICES) return { error: `${label} can be at most ${MAX_CHOICES}` };
    const results = entries.map(readEntry);
    const error = results.length ? results.find((result) => result.error)?.error : emptyMessage;
    if (error) return { error };
    const bySpelling = new Map(results.map(({ value }) => [spellingKey(value) || value, value]));
    return { value: [...bySpelling.values()] };
  },
});

function choicesField(label, noun, all, find) {
  const readEntry = (entry) =>
    find(entry)
      ? { value: find(entry) }
      : { error: `"${entry.slice(0, 30)}" is not a ${noun}. Choose from ${all.join(', ')}` };
  return listField(label, { find, readEntry, all, emptyMessage: `Choose at least one ${noun}` });
}

export const PROFILE_FIELDS = {
  states: choicesField('States', 'state', STATE_CODES, findState),
  bodyTypes: choicesField('Body types', 'body type', BODY_TYPES, findBodyType),
  makes: listField('Makes', {
    find: findMake,
    readEntry: textField('Make', { tidy: tidyMake }).read,
    all: [],
  }),
};
