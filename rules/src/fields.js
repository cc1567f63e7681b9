// Kinds of form field. Each has a label and a `read` that gives `{ value }` or `{ error }`.
import { formatDollars, formatNumber } from './formats.js';
import { AMOUNT, MAX_NAME_LENGTH, isWithin } from './limits.js';
import { parseDay, parseDollars, spellingLookup, tidyCode, tidyLine } from './typed.js';

export const isBlank = (typed) =>
  typeof typed === 'string' ? tidyLine(typed) === '' : (typed ?? null) === null;

export const textField = (label, { maxLength = MAX_NAME_LENGTH, tidy = tidyLine } = {}) => ({
  label,
  read(typed) {
    const value = tidy(typed);
    return value.length > maxLength
      ? { error: `${label} can be at most ${formatNumber(maxLength)} characters` }
      : { value };
  },
});

export const choiceField = (label, options, find = spellingLookup(options)) => ({
  label,
  options,
  read(typed) {
    const value = find(typed);
    return value ? { value } : { error: `${label} must be one of: ${options.join(', ')}` };
  },
});

const FLAG_WORDS = { yes: true, true: true, 1: true, no: false, false: false, 0: false };

/** Yes or no, read as true or false. */
export const flagField = (label) => ({
  label,
  options: ['Yes', 'No'],
  read(typed) {
    const value = FLAG_WORDS[tidyLine(String(typed)).toLowerCase()];
    return typeof value === 'boolean' ? { value } : { error: `${label} must be Yes or No` };
  },
});

export const numberField = (label, range, { parse, format = formatNumber }) => ({
  label,
  read(typed) {
    const value = parse(typed);
    return isWithin(value, range)
      ? { value }
      : {
          error: `${label} must be a whole number from ${format(range.min)} to ${format(range.max)}`,
        };
  },
});

export const dollarsField = (label, range = AMOUNT) =>
  numberField(label, range, { parse: parseDollars, format: formatDollars });

export const dayField = (label) => ({
  label,
  read(typed) {
    const value = parseDay(typed);
    return value ? { value } : { error: `${label} must be a date such as 14/03/2027` };
  },
});

/** A field that also refuses any value for which `findProblem` gives a message. */
export const checkedField = (field, findProblem) => ({
  ...field,
  read(typed, now) {
    const result = field.read(typed, now);
    const error = result.error ?? findProblem(result.value, now);
    return error ? { error } : result;
  },
});

// A spreadsheet or a JSON number drops the zero from Darwin's 0800.
const tidyPostcode = (typed) => tidyCode(typed).replace(/^[89]\d\d$/, '0$&');

export const POSTCODE_FIELD = checkedField(
  textField('Postcode', { tidy: tidyPostcode }),
  (postcode) => !/^\d{4}$/.test(postcode) && 'A postcode has four digits',
);

/** Reads one field. A blank is null, unless the field is `required`. */
export function readField(field, typed, now) {
  if (!isBlank(typed)) return field.read(typed, now);
  return field.required ? { error: `${field.label} is required` } : { value: null };
}

/** Reads the fields that `typed` holds into `{ values, errors }`, both keyed by field name. */
export function readFields(fields, typed, now) {
  const values = {};
  const errors = {};
  for (const [name, field] of Object.entries(fields)) {
    if (typed[name] === undefined) continue;
    const { value, error } = readField(field, typed[name], now);
    if (error) errors[name] = error;
    else values[name] = value;
  }
  return { values, errors };
}
