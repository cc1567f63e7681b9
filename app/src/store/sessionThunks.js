// Starts, restores and ends the session.
import { reloadAppAsync } from 'expo';
import { request } from '../api/client';
import { ENDPOINTS } from '../config/endpoints';
import { forgetSavedFiles } from '../services/paperwork';
import { forgetPhotos } from '../services/photoCache';
import { hideToast } from '../services/toast';
import { eraseToken, readToken, writeToken } from '../services/tokenStore';
import { baseApi } from './baseApi';
import { sessionEnded } from './events';
import {
  meReceived,
  selectMe,
  selectToken,
  sessionStarted,
  tokenReadFailed,
  tokenRestored,
} from './sessionSlice';
import { finishSignOuts, rememberSignOut } from './signOuts';
import { clearStorage } from './unsentWork';

/** Wipes the account from memory and storage. `refusal` is what the sign-in screen then says. */
const endSession =
  ({ refusal, isSignOut = false } = {}) =>
  async (dispatch) => {
    hideToast();
    dispatch(sessionEnded(refusal));
    dispatch(baseApi.util.resetApiState());
    await Promise.allSettled([
      eraseToken(),
      clearStorage({ isSignOut }),
      forgetPhotos(),
      forgetSavedFiles(),
    ]);
  };

/** The server refused the token. If another browser tab has signed in since, this one joins it. */
export const loseSession = (refusal) => async (dispatch, getState) => {
  const stored = await readToken().catch(() => null);
  const own = selectToken(getState());
  if (own && stored && stored !== own) await reloadAppAsync();
  else await dispatch(endSession({ refusal }));
};

/** Takes the { token, me } of a sign-in, an activation or the first admin's setup. */
const startSession =
  ({ token, me }) =>
  async (dispatch, getState) => {
    if (selectToken(getState())) await dispatch(signOut());
    // If the secure store fails, the sign-in still lasts until the app is closed.
    await writeToken(token).catch(() => {});
    dispatch(sessionStarted({ token, me }));
  };

/** Posts to an endpoint that answers as signing in does, and starts that session. */
export const authenticate = (url, data) => async (dispatch) =>
  dispatch(startSession(await request({ method: 'POST', url, data })));

/** Does not wait for the server, so that signing out works offline too. */
export const signOut = () => async (dispatch, getState) => {
  const signOutKey = selectMe(getState())?.signOutKey;
  request({ method: 'POST', url: ENDPOINTS.signOut }).catch(() => {});
  await Promise.allSettled([
    signOutKey && rememberSignOut(signOutKey),
    dispatch(endSession({ isSignOut: true })),
  ]);
  finishSignOuts();
};

/** A failure needs no handling here: the store has already marked it offline or signed out. */
export const refreshMe = () => async (dispatch, getState) => {
  const me = await request({ url: ENDPOINTS.me }).catch(() => null);
  if (!me) return;
  // Browser tabs share their storage, so the cache can belong to someone other than the token.
  if (me.id === selectMe(getState()).id) dispatch(meReceived(me));
  else await dispatch(endSession());
};

/**
 * A token without its account, or the reverse, is what a reinstall or a cut-off sign-out leaves.
 * A secure store that fails has not said that there is no token, so nothing is wiped for that.
 */
export const restoreSession = () => async (dispatch, getState) => {
  let token;
  try {
    token = selectMe(getState()) && (await readToken());
  } catch {
    return dispatch(tokenReadFailed());
  }
  return dispatch(token ? tokenRestored(token) : endSession());
};
