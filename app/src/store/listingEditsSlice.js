// What staff have typed but not saved, by listing, so that another thread or a reload loses nothing.
import { createSlice } from '@reduxjs/toolkit';

const UNSAVED_LISTING = 'new';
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
    /** A field that was typed in again while it was being saved stays an edit. */
    editsSaved(state, { payload: { id = UNSAVED_LISTING, savedId, sent } }) {
      const edits = state[id] ?? {};
      for (const { key, typed, stored } of sent) {
        if (edits[key]?.typed === typed) delete edits[key];
        else if (edits[key]) edits[key].base = stored;
      }
      delete state[id];
      if (!isEmpty(edits)) state[savedId] = edits;
    },
  },
  selectors: { selectEdits: (state, id = UNSAVED_LISTING) => state[id] ?? NO_EDITS },
});

export const { fieldEdited, editsDropped, editsSaved } = listingEditsSlice.actions;
export const { selectEdits } = listingEditsSlice.selectors;
