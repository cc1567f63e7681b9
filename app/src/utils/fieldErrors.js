// Checks a form with the same field rules that the server applies.
import { readFields } from '@dealer-car-buying/rules/fields';

/** Gives a `validate` for useForm's `submit`. */
export const checkWith = (fields) => (values) => readFields(fields, values).errors;
