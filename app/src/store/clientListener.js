// Keeps the session and the connection in step with how each request ends.
import { request } from '../api/client';
import { ENDPOINTS } from '../config/endpoints';
import {
  clockCompared,
  reachabilityChanged,
  selectClockOffset,
  selectOffline,
  updateNeedChanged,
} from './connectionSlice';
import { screensOutdated } from './events';
import { selectToken } from './sessionSlice';
import { loseSession } from './sessionThunks';

// Smaller differences are the network's delay, not the clock's.
const CLOCK_TOLERANCE_MS = 1000;
const SESSION_ENDERS = ['signed_out', 'dealership_inactive'];

/** Asks whether the server is there. The listener below records the outcome. */
export const probeServer = () => request({ url: ENDPOINTS.health }).catch(() => {});

export function createClientListener({ dispatch, getState }) {
  function noteReachability(answers) {
    if (selectOffline(getState()) === answers) dispatch(reachabilityChanged(answers));
  }

  function noteClock(now) {
    const offset = Date.parse(now) - Date.now();
    const drift = Math.abs(offset - selectClockOffset(getState()));
    if (drift > CLOCK_TOLERANCE_MS) dispatch(clockCompared(offset));
  }

  return {
    getToken: () => selectToken(getState()),

    onReply(body) {
      noteReachability(true);
      if (body.now) noteClock(body.now);
    },

    onFailure({ code, message }, { url, signedIn }) {
      if (code === 'cancelled') return;
      // One slow request does not prove that the server is gone; a slow probe does.
      if (code === 'timeout' && url !== ENDPOINTS.health) probeServer();
      else noteReachability(code !== 'timeout' && code !== 'unreachable');

      if (code === 'update_required') dispatch(updateNeedChanged(true));
      if (code === 'edit_conflict') dispatch(screensOutdated());
      if (signedIn && SESSION_ENDERS.includes(code)) dispatch(loseSession({ code, message }));
    },
  };
}
