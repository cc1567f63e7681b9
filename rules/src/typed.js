// Turns what people type into clean values.
import { MONTH_NAMES } from './localTime.js';

// Zero-width spaces and direction marks come along when a number is pasted from a phone.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

/** Text on one line, with single spaces and no control characters. */
export const tidyLine = (typed) =>
  String(typed)
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** What two spellings share once case, accents, spaces and punctuation are ignored. */
export const spellingKey = (typed) =>
  String(typed)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

/** Whether two words differ by one letter that was missed, added, changed or swapped with the next. */
export function isOneSlipFrom(typed, word) {
  if (typed === word || Math.abs(typed.length - word.length) > 1) return false;
  let at = 0;
  while (typed[at] === word[at]) at += 1;
  const restAgrees = (skipTyped, skipWord) =>
    typed.slice(at + skipTyped) === word.slice(at + skipWord);
  const isSwap = typed[at] === word[at + 1] && typed[at + 1] === word[at] && restAgrees(2, 2);
  return isSwap || restAgrees(1, 1) || restAgrees(1, 0) || restAgrees(0, 1);
}

/** Makes a function that finds the listed name for any spelling of it or of its aliases. */
export function spellingLookup(names, aliases = {}) {
  const byKey = new Map(
    names.flatMap((name) =>
      [name, ...(aliases[name] ?? [])].map((spelling) => [spellingKey(spelling), name]),
    ),
  );
  return (typed) => byKey.get(spellingKey(typed));
}

/** A plate or VIN in upper case, without the spaces, dots and dashes that people add. */
export const tidyCode = (typed) =>
  tidyLine(typed)
    .toUpperCase()
    .replace(/[\s.·•\p{Pd}]/gu, '');

const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.00?)?$/;
const THOUSANDS = /^(\d+(?:\.\d{1,3})?) ?k$/i;

/** `18,500`, `18 500`, `18500.00` or `18.5k` as a number; null for `18,50` or `18.500`. */
export function parseWholeNumber(typed) {
  const text = tidyLine(typed);
  const thousands = THOUSANDS.exec(text);
  // "85000k" means kilometres, not 85 million.
  if (thousands) return thousands[1] <= 2000 ? Math.round(thousands[1] * 1000) : null;
  const whole = WHOLE_NUMBER.exec(text);
  return whole ? Number(whole[1].replace(/\D/g, '')) : null;
}

export const parseDollars = (typed) =>
  parseWholeNumber(tidyLine(typed).replace(/^(?:aud ?\$?|au?\$|\$)|(?:\$|aud)$/gi, ''));

// After five digits or a thousands comma, a bare "k" can only be the unit.
const DISTANCE_UNIT = /(?:kl?ms?|kilomet(?:re|er)s?|(?<=(?:\d{5}|,\d{3}) ?)ks?)\.?$/i;

export const parseKilometres = (typed) =>
  parseWholeNumber(tidyLine(typed).replace(DISTANCE_UNIT, ''));

const DAY_FIRST =
  /^(?<day>\d\d?)(?:st|nd|rd|th)?[/. -](?<month>\d\d?|[a-z]{3,}),?[/. -](?<year>(?:\d\d)?\d\d)$/;
const YEAR_FIRST = /^(?<year>\d{4})-(?<month>\d\d?)-(?<day>\d\d?)$/;

const monthIndexOf = (month) =>
  /\d/.test(month)
    ? month - 1
    : MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(month));

/** `14/3/2027`, `14 March 2027` or an ISO date as `2027-03-14`; null if there is no such day. */
export function parseDay(typed) {
  const text = tidyLine(typed).toLowerCase();
  const parts = (YEAR_FIRST.exec(text) ?? DAY_FIRST.exec(text))?.groups;
  if (!parts) return null;
  const month = monthIndexOf(parts.month);
  const date = new Date(Date.UTC(parts.year.padStart(4, '20'), month, parts.day));
  const exists = date.getUTCMonth() === month && date.getUTCFullYear() >= 2000;
  return exists ? date.toISOString().slice(0, 10) : null;
}
