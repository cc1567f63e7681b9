// The Listing editor's fields as one flat form, laid over the stored listing.
import { readField } from '@dealer-car-buying/rules/fields';
import {
  formatDay,
  formatDollars,
  formatKilometres,
  formatPhone,
} from '@dealer-car-buying/rules/formats';
import { allows } from '@dealer-car-buying/rules/lifecycle';
import {
  findSellerLeaks,
  LISTING_FIELDS,
  SELLER_FIELDS,
} from '@dealer-car-buying/rules/listingFields';
import { SELLER_FIELDS_AFTER_PUBLISH } from '@dealer-car-buying/rules/publishing';

const SELLER_PREFIX = 'seller.';

/** Keyed as the server keys its errors: `vin`, `seller.phone`. */
export const FORM_FIELDS = {
  ...LISTING_FIELDS,
  ...Object.fromEntries(
    Object.entries(SELLER_FIELDS).map(([name, field]) => [SELLER_PREFIX + name, field]),
  ),
};

const formatFlag = (flag) => (flag ? 'Yes' : 'No');

const FORMATS = {
  financeOwing: formatFlag,
  writtenOff: formatFlag,
  odometerKm: formatKilometres,
  askingPrice: formatDollars,
  regoExpiry: formatDay,
  ppsrDate: formatDay,
  'seller.phone': formatPhone,
};

const sellerNameOf = (key) => key.startsWith(SELLER_PREFIX) && key.slice(SELLER_PREFIX.length);

/** The form's key for a field that the timeline names. */
export const formKeyOf = (name) => (name in SELLER_FIELDS ? SELLER_PREFIX + name : name);

export const storedValue = (listing, key) =>
  (sellerNameOf(key) ? listing?.seller?.[sellerNameOf(key)] : listing?.[key]) ?? null;

/** A clean value as people write it, which its field reads back as the same value. */
export const writeValue = (key, value) => (value === null ? '' : (FORMATS[key] ?? String)(value));

export function isEditable(listing, key) {
  const staysOpen = SELLER_FIELDS_AFTER_PUBLISH.includes(sellerNameOf(key));
  return allows(listing?.status ?? 'draft', staysOpen ? 'editSeller' : 'editFacts');
}

// Only the server judges a phone; this just sees that a stored one was typed again.
const asStoredPhone = (typed) =>
  typed.replace(/[ ().-]/g, '').replace(/^(?:\+?610?|0)(4\d{8})$/, '+61$1');

function readTyped(key, typed, now) {
  const result = readField(FORM_FIELDS[key], typed, now);
  return key === 'seller.phone' && result.value ? { value: asStoredPhone(result.value) } : result;
}

const readEachField = (listing, edits, now) =>
  Object.entries(FORM_FIELDS).map(([key, { label }]) => {
    const stored = storedValue(listing, key);
    const edit = edits[key];
    if (!edit) {
      return { key, label, text: writeValue(key, stored), value: stored, stored, base: stored };
    }
    const { value = null, error } = readTyped(key, edit.typed, now);
    const changed = Boolean(error) || value !== stored;
    const base = changed ? edit.base : stored;
    const clashing = base !== stored;
    return { key, label, text: edit.typed, value, error, stored, base, changed, clashing };
  });

/**
 * Every field as `{ key, label, text, value, error, stored, base, changed, clashing }`.
 * A field is clashing when a colleague saved it while it was being typed in here.
 */
export function readForm(listing, edits, now) {
  const fields = readEachField(listing, edits, now);
  const values = toListingValues(fields);
  const leaks = findSellerLeaks(values, values.seller.name);
  return fields.map((field) => ({ ...field, error: field.error ?? leaks[field.key] }));
}

/** Fields as the server takes them, with the seller's nested. */
export function toListingValues(fields) {
  const values = {};
  for (const { key, value } of fields) {
    if (sellerNameOf(key)) values.seller = { ...values.seller, [sellerNameOf(key)]: value };
    else values[key] = value;
  }
  return values;
}

/** The old or new value of a changed field. */
export const writeChangedValue = (key, value) => writeValue(key, value ?? null) || 'blank';
