// Asking for one's own account to be deleted, and deleting those of others who asked.
import { useDispatch } from 'react-redux';
import { deletionApi } from '../../store/deletionApi';
import { meReceived } from '../../store/sessionSlice';

/** Gives `setAsked(isAsked)`, which rejects with the refusal. */
export function useOwnDeletion() {
  const dispatch = useDispatch();
  const [setAsked] = deletionApi.useSetDeletionAskedMutation();
  return async (isAsked) => dispatch(meReceived(await setAsked(isAsked).unwrap()));
}

export function useDeletionRequests() {
  // Nothing tells an open screen of a new request, and none is pressing.
  const { data } = deletionApi.useDeletionRequestsQuery(undefined, { pollingInterval: 60_000 });
  const [deleteAccount] = deletionApi.useDeleteAccountMutation();
  return { requests: data?.items ?? [], onDelete: (id) => deleteAccount(id).unwrap() };
}
