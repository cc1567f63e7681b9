// Building blocks for the zod schemas that validate requests and settings.
import { readField } from '@dealer-car-buying/rules/fields';
import { MAX_SEARCH_LENGTH } from '@dealer-car-buying/rules/limits';
import { tidyLine } from '@dealer-car-buying/rules/typed';
import { z } from 'zod';
import { toSender } from './phones.js';

export const id = z.guid().toLowerCase();

export const idParams = z.object({ id });

/** A request that is sent again with the same key takes effect once. An empty key counts as none. */
export const retryHeaders = z.object({
  'idempotency-key': z
    .string()
    .max(200)
    .transform((key) => key || undefined)
    .optional(),
});

/** A field's value as a form sends it, before a rule has read it. */
export const typedValue = z.union([z.string(), z.number(), z.null()], 'Must be text or a number');
export const typedFlag = z.union([z.boolean(), typedValue], 'Must be true or false');

/** A schema that reads its value with a field from the rules. */
export function fromField(field, shape = z.string(`${field.label} must be given as text`)) {
  return (field.required ? shape : shape.nullable()).transform((typed, check) => {
    const { value, error } = readField(field, typed);
    if (error) check.issues.push({ code: 'custom', message: error, input: typed });
    return value;
  });
}

/** An object shape with the schema that `toSchema` gives for each field of a table. */
export const shapeOf = (fields, toSchema) =>
  Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, toSchema(field)]));

export const searchText = z.string().max(MAX_SEARCH_LENGTH).transform(tidyLine).optional();

/** A string that is safe to bind: PostgreSQL refuses NUL. */
export const storableText = z.string().regex(/^[^\0]*$/, 'Must not hold a NUL character');

/** A phone number or a sender's name, as its thread is keyed. */
export const sender = z
  .string()
  .max(64)
  .transform((typed) => toSender(tidyLine(typed.toWellFormed())))
  .refine(Boolean, 'The sender is required');

export const encodeCursor = (position) =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

/** A `?cursor=`, decoded to the sort value and the key of the last row of the previous page. */
export const cursorOf = (sortValue = z.int(), key = id) => {
  const position = z.tuple([sortValue, key]);
  return z
    .string()
    .transform((cursor, check) => {
      try {
        return position.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
      } catch {
        check.issues.push({
          code: 'custom',
          message: 'Not a cursor from this list',
          input: cursor,
        });
        return z.NEVER;
      }
    })
    .optional();
};

export const photoSize = z.enum(['card', 'large']);
