// Pieces that the descriptions of several replies share.
import { LISTING_STATUSES } from '@dealer-car-buying/rules/lifecycle';
import { z } from 'zod';

/** The shapes that /openapi.json lists once, under their names. */
export const NAMED = z.registry();
export const named = (id, shape) => z.object(shape).register(NAMED, { id });

export const text = z.string();
export const flag = z.boolean();
export const whole = z.int();
export const id = z.string().meta({ format: 'uuid' });
export const time = z.string().meta({ format: 'date-time' });

const each = (change) => (shape) =>
  Object.fromEntries(Object.entries(shape).map(([name, schema]) => [name, change(schema)]));
export const orNull = each((schema) => schema.nullable());
export const ifAny = each((schema) => schema.optional());

/** Gives each of the fields that `names` lists, with spaces between, the same schema. */
export const all = (schema, names) =>
  Object.fromEntries(names.split(' ').map((name) => [name, schema]));

export const pageOf = (item, more = {}) =>
  z.object({ items: z.array(item), nextCursor: text.nullable(), ...more });

/** A reply that is not JSON. */
export const file = (mediaType) => ({ mediaType });

export const NOTHING = named('Nothing', {});
export const listingStatus = z.enum(LISTING_STATUSES);
export const quoteStatus = z.enum(['active', 'accepted', 'lost', 'expired', 'withdrawn']);

export const VEHICLE = {
  ...all(text, 'registration state vin make model bodyType'),
  ...all(whole, 'year odometerKm askingPrice'),
};

export const DETAILS = orNull({
  ...all(text, 'variant transmission fuel colour serviceHistory regoExpiry conditionNotes'),
  ...all(text, 'ppsrResult ppsrDate sellerConditionWords'),
  ...all(flag, 'financeOwing writtenOff'),
  keyCount: whole,
});

export const PHOTO = named('Photo', {
  id,
  ...all(whole, 'width height'),
  ...all(text, 'url cardUrl'),
});

export const REVISION = { amount: whole, memberName: text, at: time };

export const REQUEST = named('DealerRequest', {
  id,
  kind: z.enum(['problem', 'withdrawal']),
  memberName: text,
  at: time,
  ...orNull({ ...all(text, 'reason note outcome answer'), amount: whole, resolvedAt: time }),
});

export const DEAL_TIMES = { acceptedAt: time, ...orNull(all(time, 'completedAt fellThroughAt')) };

export const CHANGE = named('Change', { field: text, from: z.unknown(), to: z.unknown() });
export const WARNING = named('Warning', all(text, 'kind message'));

export const FILTER = named('Filter', {
  ...orNull({
    ...all(whole, 'yearFrom kmTo priceTo withinKm'),
    near: text,
    bodyTypes: z.array(text),
  }),
  limitsAlerts: flag,
});
