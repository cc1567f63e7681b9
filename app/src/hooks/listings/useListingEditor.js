// Saves, verifies and publishes the listing in the editor. Verify and Publish save first.
import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../../services/toast';
import { editsSaved } from '../../store/listingEditsSlice';
import { staffListingApi } from '../../store/staffListingApi';
import { changesFrom, FORM_FIELDS, storedValue, toListingValues } from '../../utils/listingForm';
import { useListingForm } from './useListingForm';
import { useStaffListing } from './useStaffListing';

const DONE_MESSAGES = { save: 'Saved', verify: 'Verified', publish: 'Published' };

const notSaved = (fields) => ({
  message: 'Not saved',
  detail: fields
    .map(({ label, error }) => (error.includes(label) ? error : `${label}: ${error}`))
    .join('\n'),
});

function findFormProblem({ changed, contested }) {
  const invalid = changed.filter(({ error }) => error);
  if (invalid.length) return notSaved(invalid);
  return contested.length ? { message: 'Choose which change to keep' } : null;
}

export function useListingEditor(id, onCreated) {
  const dispatch = useDispatch();
  const { listing, error, refetch } = useStaffListing(id);
  const form = useListingForm(id, listing);
  const [saveListing] = staffListingApi.useSaveListingMutation();
  const [actOnListing] = staffListingApi.useActOnListingMutation();
  const [busyWith, setBusyWith] = useState(null);
  const [failure, setFailure] = useState(null);
  // State changes too late to stop a second press in the same frame.
  const running = useRef(false);
  const creation = useRef(null);
  const retryKey = useRef(null);

  const patch = ({ id, editVersion }, fields) =>
    saveListing({ id, editVersion, ...toListingValues(fields) }).unwrap();

  async function post(fields) {
    const isRetry = Boolean(retryKey.current);
    retryKey.current ??= nanoid();
    const values = toListingValues(fields);
    const draft = await saveListing({ retryKey: retryKey.current, ...values }).unwrap();
    // An attempt whose reply was lost may have made the draft, from what was typed then.
    return isRetry && fields.length ? patch(draft, form.fields) : draft;
  }

  /** Saves `fields` to `target`, or with no target creates the listing. */
  async function send(fields, target) {
    const saved = await (target ? patch(target, fields) : post(fields));
    const sent = fields.map(({ key, text }) => ({
      key,
      typed: text,
      stored: storedValue(saved, key),
    }));
    dispatch(editsSaved({ id: target?.id, savedId: saved.id, sent }));
    if (!target) onCreated(saved.id);
    return saved;
  }

  /** Creates the draft once, whether Save or a photo asks first. */
  function create(fields) {
    creation.current ??= send(fields).catch((refusal) => {
      creation.current = null;
      throw refusal;
    });
    return creation.current;
  }

  async function explain(refusal, action) {
    form.showErrors(refusal.fields);
    if (refusal.code === 'edit_conflict') {
      const { data: latest = listing } = await refetch();
      return { ...refusal, action, missed: changesFrom(listing, latest) };
    }
    const invalid = Object.entries(refusal.code === 'invalid' ? (refusal.fields ?? {}) : {})
      .filter(([key]) => key in FORM_FIELDS)
      .map(([key, message]) => ({ label: FORM_FIELDS[key].label, error: message }));
    return invalid.length ? notSaved(invalid) : { ...refusal, action };
  }

  /** `action` is save, verify or publish. */
  async function run(action) {
    if (running.current) return;
    const problem = findFormProblem(form);
    form.showErrors();
    setFailure(problem);
    if (problem) return;

    running.current = true;
    setBusyWith(action);
    try {
      let saved = listing ?? (await creation.current);
      if (!saved) saved = await create(form.changed);
      else if (form.changed.length) saved = await send(form.changed, saved);
      if (action !== 'save') {
        await actOnListing({ id: saved.id, action, editVersion: saved.editVersion }).unwrap();
      }
      showToast(DONE_MESSAGES[action]);
    } catch (refusal) {
      setFailure(await explain(refusal, action));
    } finally {
      running.current = false;
      setBusyWith(null);
    }
  }

  const clearingFailure =
    (handler) =>
    (...values) => {
      setFailure(null);
      handler(...values);
    };

  return {
    listing,
    error,
    refetch,
    run,
    busyWith,
    failure,
    form: {
      ...form,
      keepMine: clearingFailure(form.keepMine),
      drop: clearingFailure(form.drop),
      field(key) {
        const props = form.field(key);
        return { ...props, onChange: clearingFailure(props.onChange) };
      },
    },
    /** A photo needs a listing to belong to. What was typed stays unsaved, so it cannot be refused. */
    requireId: async () => id ?? (await create([])).id,
  };
}
