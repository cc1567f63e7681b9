// Dealerships as staff see them, and the changes that staff make. Each call rejects with the refusal.
import { dealershipsApi } from '../../store/dealershipsApi';
import { usePagedList } from '../usePagedList';

export { ALL_DEALERSHIPS } from '../../store/dealershipsApi';

export const useDealerships = (filters) =>
  usePagedList(dealershipsApi.useDealershipsInfiniteQuery(filters));

export function useCreateDealership() {
  const [create] = dealershipsApi.useCreateDealershipMutation();
  return (values) => create(values).unwrap();
}

/** How many invited owners have never signed in, and the call that invites them all again. */
export function useAwaitedOwners() {
  const { data } = dealershipsApi.useAwaitedOwnersQuery();
  const [resend] = dealershipsApi.useResendInvitationsMutation();
  return { count: data?.count ?? 0, resend: (count) => resend({ count }).unwrap() };
}

export function useDealership(id) {
  const { currentData: dealership, error, refetch } = dealershipsApi.useDealershipQuery(id);
  const [edit] = dealershipsApi.useEditDealershipMutation();
  const [setStatus] = dealershipsApi.useSetDealershipStatusMutation();

  return {
    dealership,
    error,
    refetch,
    edit: (details) => edit({ id, ...details }).unwrap(),
    setStatus: (status, seenStatus) => setStatus({ id, status, seenStatus }).unwrap(),
  };
}
