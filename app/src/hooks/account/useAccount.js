// What members do to their own account. Each call rejects with the refusal.
import { useDispatch } from 'react-redux';
import { localPushChannel } from '../../services/push/localPushChannel';
import {
  useEditMeMutation,
  useRecoverPasswordMutation,
  useReplacePasswordMutation,
} from '../../store/accountApi';
import { meReceived } from '../../store/sessionSlice';

export function useAccount() {
  const dispatch = useDispatch();
  const [editMe] = useEditMeMutation();
  const [recoverPassword] = useRecoverPasswordMutation();
  const [replacePassword] = useReplacePasswordMutation();

  return {
    editMe: async (changes) => dispatch(meReceived(await editMe(changes).unwrap())),
    recoverPassword: (values) => recoverPassword(values).unwrap(),
    replacePassword: (values) => replacePassword(values).unwrap(),
    fireTestNotification: localPushChannel.fire,
  };
}
