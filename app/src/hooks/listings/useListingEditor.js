// Saves, verifies and publishes the listing in the editor. Verify and Publish save first.
import { allows } from '@dealer-car-buying/rules/lifecycle';
import { publishChecklist, VERIFIED_FIELDS } from '@dealer-car-buying/rules/publishing';
import { useState } from 'react';
import { showToast } from '../../services/toast';
import { staffListingApi } from '../../store/staffListingApi';
import { FORM_FIELDS, isEditable, storedValue } from '../../utils/listingForm';
import { useForm } from '../useForm';
import { useDebounced } from '../useSearch';
import { useListingForm } from './useListingForm';
import { idsOfPhotos } from './useListingPhotos';
import { useListingSaves } from './useListingSaves';
import { useMatches, useStaffListing } from './useStaffListing';

const STEPS = {
  save: { done: 'Saved' },
  verify: { done: 'Verified', what: 'the verification' },
  publish: { done: 'Published', what: 'the publishing' },
};

const COLLEAGUE_CAME_FIRST = {
  code: 'edit_conflict',
  message: 'This draft was saved earlier, and someone else has edited it since',
};

// The server fills the postcode in by itself.
const WATCHED_KEYS = Object.keys(FORM_FIELDS).filter((key) => key !== 'postcode');

const valuesOf = (listing) =>
  WATCHED_KEYS.map((key) => ({ key, value: storedValue(listing, key) }));

const byKey = (fields) => Object.fromEntries(fields.map(({ key, value }) => [key, value]));

/**
 * What others have changed in a draft while it was on screen. It must be read before Verify or
 * Publish. `markSeen` takes `[{ key, value }]`, and `unseen` is `[{ key, from, to }]`.
 */
function useUnseenChanges(id, listing) {
  const [seen, setSeen] = useState(id ? null : byKey(valuesOf(undefined)));
  if (!seen && listing) setSeen(byKey(valuesOf(listing)));

  const unseen = (seen && listing && isEditable(listing, 'vin') ? valuesOf(listing) : [])
    .map(({ key, value }) => ({ key, from: seen[key], to: value }))
    .filter(({ from, to }) => from !== to);

  return { unseen, markSeen: (fields) => setSeen((before) => ({ ...before, ...byKey(fields) })) };
}

const notSaved = (fields) => ({
  message: 'Not saved',
  detail: fields
    .map(({ label, error }) => (error.includes(label) ? error : `${label}: ${error}`))
    .join('\n'),
});

function requireSavable(changed) {
  const invalid = changed.filter(({ error }) => error);
  if (invalid.length) throw notSaved(invalid);
  if (changed.some(({ clashing }) => clashing)) throw { message: 'Choose which change to keep' };
}

function explain(refusal) {
  const invalid = Object.entries(refusal.code === 'invalid' ? (refusal.fields ?? {}) : {})
    .filter(([key]) => key in FORM_FIELDS)
    .map(([key, message]) => ({ label: FORM_FIELDS[key].label, error: message }));
  return invalid.length ? notSaved(invalid) : refusal;
}

export function useListingEditor(id, onCreated) {
  const { listing, error, refetch } = useStaffListing(id);
  const form = useListingForm(id, listing);
  const { unseen, markSeen } = useUnseenChanges(id, listing);
  const saves = useListingSaves({ onCreated, markSeen });
  const [actOnListing] = staffListingApi.useActOnListingMutation();
  const sending = useForm({});
  const [lastAction, setLastAction] = useState(null);

  /** Resolves to the listing once it holds all that was typed. */
  async function save() {
    requireSavable(form.changed);
    if (listing) return form.changed.length ? saves.patch(listing, form.changed) : listing;

    const draft = await saves.create(form.changed);
    if (draft.editVersion > 0) throw COLLEAGUE_CAME_FIRST;
    const left = saves.leftToSave(draft, form.now);
    requireSavable(left);
    return left.length ? saves.patch(draft, left) : draft;
  }

  /** `action` is save, verify or publish. */
  async function run(action) {
    let step = 'save';
    const isDone = await sending.submit(async () => {
      setLastAction(action);
      form.showErrors();
      try {
        const { id: savedId, editVersion } = await save();
        if (action === 'save') return;
        step = action;
        const photos = action === 'publish' && { seenPhotoIds: idsOfPhotos(listing.photos) };
        const { what } = STEPS[action];
        await actOnListing({
          id: savedId,
          path: action,
          what,
          data: { editVersion, ...photos },
        }).unwrap();
      } catch (refusal) {
        form.showErrors(refusal.fields);
        throw explain(refusal);
      }
    });
    if (isDone) showToast(STEPS[step].done);
  }

  const clearFailure = () => sending.failure && sending.reset({});

  function markRead(changes) {
    clearFailure();
    markSeen(changes.map(({ key, to }) => ({ key, value: to })));
  }

  const settlingClash = (choose) => (field) => {
    markRead([{ key: field.key, to: field.stored }]);
    choose(field);
  };

  return {
    listing,
    error,
    refetch,
    run,
    retry: () => run(lastAction),
    busyWith: sending.busy ? lastAction : null,
    failure: sending.failure,
    // One's own save can come back as a live update before its reply does.
    unseen: sending.busy || sending.failure?.settled ? [] : unseen,
    markRead,
    form: {
      ...form,
      keepMine: settlingClash(form.keepMine),
      takeTheirs: settlingClash((field) => form.drop([field])),
      drop(fields) {
        clearFailure();
        form.drop(fields);
      },
      field(key) {
        const props = form.field(key);
        function onChange(typed) {
          clearFailure();
          props.onChange(typed);
        }
        return { ...props, onChange };
      },
    },
    /** A photo needs a listing to belong to. What was typed stays unsaved, so it cannot be refused. */
    requireId: async () => id ?? (await saves.create([])).id,
  };
}

/** How near the listing is to Publish, counting what is typed but not yet saved. */
export function useReadiness(listing, { values, changed }) {
  const isDraft = allows(listing?.status ?? 'draft', 'editFacts');
  const make = useDebounced(values.make);
  const matches = useMatches(isDraft ? { ...values, make } : {});
  const isVerified =
    listing?.status === 'verified' && !changed.some(({ key }) => VERIFIED_FIELDS.includes(key));
  const checklist = [
    ...publishChecklist(values, values.seller, listing?.photos.length ?? 0),
    { key: 'verified', label: 'Verification', done: isVerified },
  ];

  return { isDraft, isVerified, checklist, matches };
}
