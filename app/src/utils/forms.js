// What forms share: checking with the field rules that the server applies, and lists of options.
import { readFields } from '@dealer-car-buying/rules/fields';
import { formatMonth, shiftMonth } from '@dealer-car-buying/rules/months';

/** Gives a `validate` for useForm's `submit`. */
export const checkWith = (fields) => (values) => readFields(fields, values).errors;

/** Turns 'VIC' into { value: 'VIC', label: 'VIC' }, and leaves a full option as it is. */
export const toOption = (option) =>
  typeof option === 'string' ? { value: option, label: option } : option;

const MONTHS_OFFERED = 24;

/** The months that deals can be listed for, from `latest` back. */
export const monthOptions = (latest) =>
  Array.from({ length: MONTHS_OFFERED }, (_, age) => shiftMonth(latest, -age)).map((value) => ({
    value,
    label: formatMonth(value),
  }));
