// Remembers each action from before it is sent, and finds out what became of one whose reply was
// lost. It only ever asks: no action is sent again without a press.
import { ACTION_MEMORY } from '@dealer-car-buying/rules/limits';
import { nanoid } from '@reduxjs/toolkit';
import { request } from '../api/client';
import { ENDPOINTS } from '../config/endpoints';
import { showToast } from '../services/toast';
import { leavesOutcomeUnknown, OUTCOME_WORDING } from '../utils/failures';
import { screensOutdated } from './events';
import { actionForgotten, actionMarked, actionSent, selectActions } from './outcomesSlice';

const ASK_EVERY_MS = 2000;

export function createOutcomeTracker({ dispatch, getState }) {
  const isUnknown = (id) =>
    selectActions(getState()).some((action) => action.id === id && action.status === 'unknown');

  function announce({ id, what }, saved) {
    dispatch(saved ? actionForgotten(id) : actionMarked({ id, status: 'notSaved' }));
    dispatch(screensOutdated());
    if (saved) showToast(OUTCOME_WORDING.saved(what));
    else showToast(OUTCOME_WORDING.notSaved(what), { tone: 'error' });
  }

  /** Keeps asking the server. Gives the failure that a form shows meanwhile. */
  function findOut(action, { wasCalledOff = false } = {}) {
    const { id, what } = action;
    let timer, resolveSettled;
    const settled = new Promise((resolve) => (resolveSettled = resolve));

    async function askNow() {
      // The server forgets old actions, and would then wrongly answer that this one was not saved.
      if (Date.now() - action.sentAt > ACTION_MEMORY) dispatch(actionForgotten(id));
      if (!isUnknown(id)) return undefined;
      const url = ENDPOINTS.settleAction(id);
      const reply = await request({ method: 'POST', url }).catch(() => null);
      clearTimeout(timer);
      if (!reply) timer = setTimeout(askNow, ASK_EVERY_MS);
      else if (wasCalledOff && !reply.saved) dispatch(actionForgotten(id));
      else if (isUnknown(id)) announce(action, reply.saved);
      if (reply) resolveSettled(reply.saved);
      return reply?.saved;
    }

    dispatch(actionMarked({ id, status: 'unknown' }));
    askNow();
    const message = OUTCOME_WORDING.unknown(what);
    return { code: 'unknown_outcome', message, actionId: id, what, settled, askNow };
  }

  return {
    /** Calls `send(id)`, and turns a failure that proves nothing into an unknown outcome. */
    async track(described, send) {
      const action = { ...described, id: nanoid(), sentAt: Date.now() };
      dispatch(actionSent(action));
      try {
        const reply = await send(action.id);
        dispatch(actionForgotten(action.id));
        return reply;
      } catch (failure) {
        // A cancelled action is reported only if it was saved all the same.
        const wasCalledOff = failure.code === 'cancelled';
        if (leavesOutcomeUnknown(failure)) throw findOut(action, { wasCalledOff });
        dispatch(actionForgotten(action.id));
        throw failure;
      }
    },

    /** Takes up what was unanswered when the app last stopped, while the server still knows. */
    resume() {
      for (const action of selectActions(getState())) {
        if (Date.now() - action.sentAt > ACTION_MEMORY) dispatch(actionForgotten(action.id));
        else if (action.status !== 'notSaved') findOut(action);
      }
    },
  };
}
