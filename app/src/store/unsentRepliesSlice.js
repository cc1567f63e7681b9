// Replies that staff have typed and not yet sent, by phone, each with the texts that it answers.
import { createSlice } from '@reduxjs/toolkit';
import { unsentWorkRestored } from './events';

export const unsentRepliesSlice = createSlice({
  name: 'unsentReplies',
  initialState: { byPhone: {} },
  reducers: {
    replyTyped({ byPhone }, { payload: { phone, body, reading } }) {
      if (body) byPhone[phone] = { reading, ...byPhone[phone], body };
      else delete byPhone[phone];
    },

    /** Whatever was typed while the reply was on its way stays, as the start of the next one. */
    replySent({ byPhone }, { payload: { phone, body, reading } }) {
      const rest = byPhone[phone]?.body.replace(body, '').trimStart();
      if (rest) byPhone[phone] = { reading, body: rest };
      else delete byPhone[phone];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(unsentWorkRestored, ({ byPhone }, { payload }) => ({
      byPhone: { ...payload.unsentReplies, ...byPhone },
    })),
  selectors: { selectUnsentReplies: (state) => state.byPhone },
});

export const { replyTyped, replySent } = unsentRepliesSlice.actions;
export const { selectUnsentReplies } = unsentRepliesSlice.selectors;
