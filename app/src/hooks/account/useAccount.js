// What members do to their own account and buying profile. Each call rejects with the refusal.
import { useDispatch } from 'react-redux';
import { localPushChannel } from '../../services/push/localPushChannel';
import { accountApi } from '../../store/accountApi';
import { baseApi } from '../../store/baseApi';
import { meReceived } from '../../store/sessionSlice';

export function useAccount() {
  const dispatch = useDispatch();
  const [editMe] = accountApi.useEditMeMutation();
  const [recoverPassword] = accountApi.useRecoverPasswordMutation();
  const [replacePassword] = accountApi.useReplacePasswordMutation();

  return {
    editMe: async (changes) => dispatch(meReceived(await editMe(changes).unwrap())),
    recoverPassword: (values) => recoverPassword(values).unwrap(),
    replacePassword: (values) => replacePassword(values).unwrap(),
    fireTestNotification: localPushChannel.fire,
  };
}

/** The dealership's buying profile, and the call that replaces it. */
export function useBuyingProfile() {
  const dispatch = useDispatch();
  const { data, error, refetch } = accountApi.useBuyingProfileQuery();
  const [replace] = accountApi.useReplaceBuyingProfileMutation();

  async function save(profile) {
    const saved = await replace(profile).unwrap();
    dispatch(baseApi.util.updateQueryData('buyingProfile', undefined, () => saved));
  }
  return { profile: data, error, refetch, save };
}

/** Gives `setAsked(isAsked)`, which asks for the member's own deletion or takes that back. */
export function useOwnDeletion() {
  const dispatch = useDispatch();
  const [setAsked] = accountApi.useSetDeletionAskedMutation();
  return async (isAsked) => dispatch(meReceived(await setAsked(isAsked).unwrap()));
}
