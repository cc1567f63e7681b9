// What others have changed in a draft while it was on screen. It must be read before Verify or Publish.
import { useState } from 'react';
import { FORM_FIELDS, isEditable, storedValue } from '../../utils/listingForm';

// The server fills the postcode in by itself.
const WATCHED_KEYS = Object.keys(FORM_FIELDS).filter((key) => key !== 'postcode');

const valuesOf = (listing) =>
  WATCHED_KEYS.map((key) => ({ key, value: storedValue(listing, key) }));

const byKey = (fields) => Object.fromEntries(fields.map(({ key, value }) => [key, value]));

/** `markSeen` takes `[{ key, value }]`, and `unseen` is `[{ key, from, to }]`. */
export function useUnseenChanges(id, listing) {
  const [seen, setSeen] = useState(id ? null : byKey(valuesOf(undefined)));
  if (!seen && listing) setSeen(byKey(valuesOf(listing)));

  const unseen = (seen && listing && isEditable(listing, 'vin') ? valuesOf(listing) : [])
    .map(({ key, value }) => ({ key, from: seen[key], to: value }))
    .filter(({ from, to }) => from !== to);

  return { unseen, markSeen: (fields) => setSeen((before) => ({ ...before, ...byKey(fields) })) };
}
