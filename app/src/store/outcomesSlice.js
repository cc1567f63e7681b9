// Actions that were sent and not answered, and those that then turned out not to have been saved.
import { createSlice } from '@reduxjs/toolkit';

const MOST_KEPT = 50;

/** An action is { id, subject, what, sentAt, status }. Its status is sent, unknown or notSaved. */
export const outcomesSlice = createSlice({
  name: 'outcomes',
  initialState: { actions: [] },
  reducers: {
    actionSent(state, { payload: action }) {
      const isSuperseded = ({ subject, status }) =>
        status === 'notSaved' && subject === action.subject;
      const others = state.actions.filter((earlier) => !isSuperseded(earlier));
      state.actions = [...others, { ...action, status: 'sent' }].slice(-MOST_KEPT);
    },
    actionMarked(state, { payload: { id, status } }) {
      const action = state.actions.find((kept) => kept.id === id);
      if (action) action.status = status;
    },
    actionForgotten(state, { payload: id }) {
      state.actions = state.actions.filter((kept) => kept.id !== id);
    },
  },
  selectors: { selectActions: (outcomes) => outcomes.actions },
});

export const { actionSent, actionMarked, actionForgotten } = outcomesSlice.actions;
export const { selectActions } = outcomesSlice.selectors;
