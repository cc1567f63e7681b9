// Who is signed in, what they may do, and the ways in and out.
import { can, roleOf } from '@dealer-car-buying/rules/roles';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ENDPOINTS } from '../config/endpoints';
import { selectNeedsUpdate, updateNeedChanged } from '../store/connectionSlice';
import {
  selectBadge,
  selectEndedBecause,
  selectMe,
  selectRestored,
  selectToken,
  selectTokenUnreadable,
} from '../store/sessionSlice';
import { authenticate, loseSession, restoreSession, signOut } from '../store/sessionThunks';

export function useSession() {
  const dispatch = useDispatch();
  const me = useSelector(selectMe);
  const token = useSelector(selectToken);
  const restored = useSelector(selectRestored);
  const endedBecause = useSelector(selectEndedBecause);

  return useMemo(() => {
    const role = me && roleOf(me);
    return {
      me,
      role,
      token,
      restored,
      endedBecause,
      can: (capability) => Boolean(role) && can(role, capability),
      signIn: (credentials) => dispatch(authenticate(ENDPOINTS.signIn, credentials)),
      activate: (invitation) => dispatch(authenticate(ENDPOINTS.activate, invitation)),
      createFirstAdmin: (admin) => dispatch(authenticate(ENDPOINTS.firstAdmin, admin)),
      signOut: () => dispatch(signOut()),
    };
  }, [dispatch, me, token, restored, endedBecause]);
}

/** How many new cars the member has not read. */
export const useBadge = () => useSelector(selectBadge);

/**
 * What stops the whole app, if anything does, with the ways past it. Gives null, or the props of
 * BlockedScreen.
 */
export function useBlock() {
  const dispatch = useDispatch();
  const needsUpdate = useSelector(selectNeedsUpdate);
  const tokenUnreadable = useSelector(selectTokenUnreadable);

  if (needsUpdate) return { needsUpdate, retry: () => dispatch(updateNeedChanged(false)) };
  if (!tokenUnreadable) return null;
  return {
    retry: () => dispatch(restoreSession()),
    signInAgain: () => dispatch(loseSession({ code: 'signed_out', message: 'Sign in again' })),
  };
}
