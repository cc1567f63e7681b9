// What stops the whole app, if anything does, with the ways past it.
import { useDispatch, useSelector } from 'react-redux';
import { selectNeedsUpdate, updateNeedChanged } from '../store/connectionSlice';
import { selectTokenUnreadable } from '../store/sessionSlice';
import { loseSession, restoreSession } from '../store/sessionThunks';

/** Gives null, or the props of BlockedScreen. */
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
