// Sends the editor's fields to the server, as a new listing or as changes to a stored one.
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useRef } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { editsSaved, firstSaveNoted, selectEdits } from '../../store/listingEditsSlice';
import { giveNewUploadsTo } from '../../store/photoUploads';
import { staffListingApi } from '../../store/staffListingApi';
import { isEditable, readForm, storedValue, toListingValues } from '../../utils/listingForm';

const asSent = (fields) => fields.map(({ key, text, value }) => ({ key, typed: text, value }));

const asStoredIn = (listing, sent) =>
  sent.map((field) => ({ ...field, value: storedValue(listing, field.key) }));

export function useListingSaves({ onCreated, markSeen }) {
  const dispatch = useDispatch();
  const store = useStore();
  const [saveListing] = staffListingApi.useSaveListingMutation();
  const creation = useRef(null);
  const isShown = useRef(false);

  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  function noteSaved(id, savedId, sent) {
    markSeen(sent);
    dispatch(editsSaved({ id, savedId, sent }));
  }

  async function patch({ id, editVersion }, fields) {
    const sent = asSent(fields);
    try {
      const saved = await saveListing({ id, editVersion, ...toListingValues(sent) }).unwrap();
      noteSaved(id, id, asStoredIn(saved, sent));
      return saved;
    } catch (refusal) {
      refusal.settled?.then((isSaved) => isSaved && noteSaved(id, id, sent));
      throw refusal;
    }
  }

  // After a lost reply the same request is repeated, so the draft's first values are known. A value
  // that differs from them is a colleague's change, and anything typed since stays an edit.
  async function post(fields) {
    const { firstSave = { retryKey: nanoid(), sent: asSent(fields) } } = selectEdits(
      store.getState(),
    );
    const { retryKey, sent } = firstSave;
    dispatch(firstSaveNoted(firstSave));
    const draft = await saveListing({ retryKey, ...toListingValues(sent) }).unwrap();
    noteSaved(undefined, draft.id, draft.editVersion ? sent : asStoredIn(draft, sent));
    giveNewUploadsTo(draft.id);
    if (isShown.current) onCreated(draft.id);
    return draft;
  }

  function followUpFirstSave(isSaved) {
    if (!isSaved) dispatch(firstSaveNoted(undefined));
    // Repeating a request that was saved only fetches its draft. If this fails, Save does it.
    else if (isShown.current) create([]).catch(() => {});
  }

  /** Creates the draft once, whether Save or a photo asks first. */
  function create(fields) {
    creation.current ??= post(fields).catch((refusal) => {
      creation.current = null;
      if (refusal.code === 'invalid') followUpFirstSave(false);
      refusal.settled?.then(followUpFirstSave);
      throw refusal;
    });
    return creation.current;
  }

  /** The fields whose typing the new draft does not hold. */
  const leftToSave = (draft, now) =>
    readForm(draft, selectEdits(store.getState(), draft.id), now).filter(
      ({ key, changed }) => changed && isEditable(draft, key),
    );

  return { create, patch, leftToSave };
}
