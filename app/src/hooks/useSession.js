// Who is signed in, what they may do, and the ways in and out.
import { can, roleOf } from '@dealer-car-buying/rules/roles';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ENDPOINTS } from '../config/endpoints';
import { selectEndedBecause, selectMe, selectRestored, selectToken } from '../store/sessionSlice';
import { authenticate, signOut } from '../store/sessionThunks';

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
