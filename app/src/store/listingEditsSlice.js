// What staff have typed but not saved, by listing, so that another thread or a reload loses nothing.
import { createSlice } from '@reduxjs/toolkit';
import { unsentWorkRestored } from './events';

export const UNSAVED_LISTING = 'new';
const NO_EDITS = {};

const isEmpty = (edits) => Object.keys(edits).length === 0;

/** Each edit is { typed, base }, where `base` is what was stored when the typing began. */
export const listingEditsSlice = createSlice({
  name: 'listingEdits',
  initialState: {},
  reducers: {
    fieldEdited(state, { payload: { id = UNSAVED_LISTING, key, typed, base } }) {
      state[id] = { ...state[id], [key]: { typed, base } };
    },
    editsDropped(state, { payload: { id = UNSAVED_LISTING, keys } }) {
      const edits = state[id] ?? {};
      (keys ?? Object.keys(edits)).forEach((key) => delete edits[key]);
      if (isEmpty(edits)) delete state[id];
    },
    /** `firstSave` is { retryKey, sent }, kept with the new listing until its outcome is known. */
    firstSaveNoted(state, { payload: firstSave }) {
      const { firstSave: _earlier, ...edits } = state[UNSAVED_LISTING] ?? {};
      state[UNSAVED_LISTING] = { ...edits, ...(firstSave && { firstSave }) };
      if (isEmpty(state[UNSAVED_LISTING])) delete state[UNSAVED_LISTING];
    },
    /** A field that was typed in again while it was being saved stays an edit. */
    editsSaved(state, { payload: { id = UNSAVED_LISTING, savedId, sent } }) {
      const { firstSave, ...edits } = state[id] ?? {};
      for (const { key, typed, value } of sent) {
        if (edits[key]?.typed === typed) delete edits[key];
        else if (edits[key]) edits[key] = { ...edits[key], base: value };
        // The field was emptied after the first Save, and emptying it recorded no edit at the time.
        else if (firstSave) edits[key] = { typed: '', base: value };
      }
      delete state[id];
      if (!isEmpty(edits)) state[savedId] = edits;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(unsentWorkRestored, (state, { payload }) => ({
      ...payload.listingEdits,
      ...state,
    })),
  selectors: { selectEdits: (state, id = UNSAVED_LISTING) => state[id] ?? NO_EDITS },
});

export const { fieldEdited, editsDropped, firstSaveNoted, editsSaved } = listingEditsSlice.actions;
export const { selectEdits } = listingEditsSlice.selectors;
