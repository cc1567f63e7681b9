// What Verify and Publish need, and what an edit may change afterwards.
import { isBlank } from './fields.js';
import { PHOTO_COUNT } from './limits.js';
import { SELLER_FIELDS, VEHICLE_FIELDS } from './listingFields.js';

/** The facts that Verify vouches for. Changing one makes the listing a draft again. */
export const VERIFIED_FIELDS = ['registration', 'state', 'vin'];

/** The seller's fields that may still change once dealers have priced the car. */
export const SELLER_FIELDS_AFTER_PUBLISH = ['name', 'phone'];

const fieldItem = (key, { label }, value) => ({ key, label, done: !isBlank(value) });

export const verifyChecklist = (listing) =>
  VERIFIED_FIELDS.map((name) => fieldItem(name, VEHICLE_FIELDS[name], listing[name]));

/** Everything but Verify that Publish needs, as `{ key, label, done }`, from clean values. */
export function publishChecklist(listing, seller, photoCount) {
  return [
    ...Object.entries(VEHICLE_FIELDS).map(([name, field]) => fieldItem(name, field, listing[name])),
    ...Object.entries(SELLER_FIELDS).map(([name, field]) =>
      fieldItem(`seller.${name}`, field, seller?.[name]),
    ),
    {
      key: 'photos',
      label: `At least ${PHOTO_COUNT.min} photos`,
      done: photoCount >= PHOTO_COUNT.min,
    },
    ...(listing.ppsrResult
      ? [fieldItem('ppsrDate', { label: 'PPSR search date' }, listing.ppsrDate)]
      : []),
  ];
}
