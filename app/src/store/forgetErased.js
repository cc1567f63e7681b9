// Drops what this device holds of a seller who has been erased, however long it was away. The
// account says how many erasures there have been, so a device asks only when there is another.
import { isAnyOf } from '@reduxjs/toolkit';
import { request } from '../api/client';
import { ENDPOINTS } from '../config/endpoints';
import { forgetPhotos } from '../services/photoCache';
import { baseApi } from './baseApi';
import { serverEventReceived, unsentWorkRestored } from './events';
import { startListening } from './listeners';
import { editsDropped, selectEdits, UNSAVED_LISTING } from './listingEditsSlice';
import { catchUp } from './listings/followServer';
import { selectSnapshot } from './listings/selectors';
import { snapshotActions } from './listings/snapshotSlice';
import {
  erasuresChecked,
  meReceived,
  selectErasuresChecked,
  selectMe,
  sessionStarted,
} from './sessionSlice';
import { refreshMe } from './sessionThunks';
import { replyTyped, selectUnsentReplies } from './unsentRepliesSlice';

const MOST_ASKED = 500;

/** Resolves to the parts of `held` that were erased. */
async function askAbout(held) {
  const holdsAny = held.phone || held.listingIds.length || held.messageIds?.length;
  return holdsAny ? request({ method: 'POST', url: ENDPOINTS.findErased, data: held }) : {};
}

async function forgetAsDealer({ dispatch, getState }) {
  const ended = Object.values(selectSnapshot(getState()).cars).filter(
    (car) => car.status !== 'open',
  );
  const { listingIds = [] } = await askAbout({
    listingIds: ended.slice(-MOST_ASKED).map(({ id }) => id),
  });
  listingIds.forEach((id) => dispatch(snapshotActions.carForgotten(id)));
  // Saved photos outlast their car's place in the snapshot, so any of them may be that seller's.
  await forgetPhotos();
  dispatch(catchUp());
}

/** An unsent reply is checked by the text that it answers, as its phone may have a new thread. */
async function forgetAsStaff({ dispatch, getState }, isNews) {
  const state = getState();
  const replies = Object.entries(selectUnsentReplies(state)).map(([phone, { reading }]) => ({
    phone,
    messageId: reading?.lastMessageId,
  }));
  const erased = await askAbout({
    listingIds: Object.keys(state.listingEdits).filter((id) => id !== UNSAVED_LISTING),
    messageIds: replies.map(({ messageId }) => messageId).filter(Boolean),
    phone: selectEdits(state)['seller.phone']?.typed.slice(0, 200),
  });
  erased.listingIds?.forEach((id) => dispatch(editsDropped({ id })));
  if (erased.isPhoneErased) dispatch(editsDropped({}));
  for (const { phone, messageId } of replies) {
    if (erased.messageIds?.includes(messageId)) dispatch(replyTyped({ phone, body: '' }));
  }
  if (!isNews) return;
  await forgetPhotos();
  dispatch(baseApi.util.invalidateTags(['Thread', 'StaffListing']));
}

// Unsent work outlives a sign-in and is shared between tabs, so it is checked whenever it is read.
let isWorkUnchecked = false;

startListening({
  matcher: isAnyOf(meReceived, sessionStarted, unsentWorkRestored),
  async effect(action, api) {
    isWorkUnchecked ||= unsentWorkRestored.match(action);
    const { erasureCount, dealership } = selectMe(api.getState());
    const isNews = Boolean(erasureCount) && erasureCount !== selectErasuresChecked(api.getState());
    try {
      if (dealership && isNews && !sessionStarted.match(action)) await forgetAsDealer(api);
      if (!dealership && (isNews || isWorkUnchecked)) await forgetAsStaff(api, isNews);
    } catch {
      // The check runs again when the account is next read, at the next connection.
      return;
    }
    isWorkUnchecked = false;
    if (isNews) api.dispatch(erasuresChecked(erasureCount));
  },
});

startListening({
  actionCreator: serverEventReceived,
  effect({ payload: { topic } }, { dispatch }) {
    if (topic === 'erasure') dispatch(refreshMe());
  },
});
