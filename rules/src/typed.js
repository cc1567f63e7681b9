// Turns what people type into clean values.

/** Text on one line, with single spaces and no control characters. */
export const tidyLine = (typed) =>
  String(typed)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** What two spellings share once case, accents, spaces and punctuation are ignored. */
export const spellingKey = (typed) =>
  String(typed)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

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
  String(typed)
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

export const parseKilometres = (typed) =>
  parseWholeNumber(tidyLine(typed).replace(/(?:kl?ms?|kilomet(?:re|er)s?)\.?$/i, ''));

const DAY_FIRST = /^(?<day>\d\d?)[/. -](?<month>\d\d?)[/. -](?<year>(?:\d\d)?\d\d)$/;
const YEAR_FIRST = /^(?<year>\d{4})-(?<month>\d\d?)-(?<day>\d\d?)$/;

/** An Australian `14/3/2027` or an ISO date as `2027-03-14`; null if there is no such day. */
export function parseDay(typed) {
  const text = tidyLine(typed);
  const parts = (YEAR_FIRST.exec(text) ?? DAY_FIRST.exec(text))?.groups;
  if (!parts) return null;
  const date = new Date(Date.UTC(parts.year.padStart(4, '20'), parts.month - 1, parts.day));
  const exists = date.getUTCMonth() === parts.month - 1 && date.getUTCFullYear() >= 2000;
  return exists ? date.toISOString().slice(0, 10) : null;
}

// Dates, distances, prices and VINs are digits that a note may hold.
const HARMLESS_DIGITS =
  /\b(?:[0-3]?\d[/.-][01]?\d[/.-](?:19|20)?\d\d|(?:19|20)\d\d-[01]\d-[0-3]\d|(?:19|20)\d\d ?[-/] ?(?:19|20)\d\d|\d{1,3}(?:,\d{3})+|[A-Z\d]{17})\b(?![/.-]\d)/g;
const PHONE_NUMBER =
  /(?:^|\D)(?:(?:\+?61[\W_]{0,3}0?|0)[\W_]{0,3}[2-578](?:[\W_]{0,3}\d){8}|4(?:[ .-]?\d){8}|[2-9]\d{3}[ .-]?\d{4})(?!\d)/;

/** Whether text holds an Australian phone number, however it is spaced. */
export function holdsPhoneNumber(typed) {
  const text = tidyLine(typed)
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\bo(?=\d)|(?<=\d ?)o(?= ?\d)/gi, '0');
  return PHONE_NUMBER.test(text.replace(HARMLESS_DIGITS, 'n'));
}
