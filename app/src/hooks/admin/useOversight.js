// An admin's oversight: the report, the audit trail, deleting accounts and erasing sellers.
import { accountApi } from '../../store/accountApi';
import { oversightApi } from '../../store/oversightApi';
import { usePagedList } from '../usePagedList';

export const useAuditTrail = (filters) =>
  usePagedList(oversightApi.useAuditTrailInfiniteQuery(filters));

export function useReport(days) {
  const { currentData: report, error, isFetching, refetch } = oversightApi.useReportQuery(days);
  return { report, error, isFetching, refetch };
}

export function useDeletionRequests() {
  // Nothing tells an open screen of a new request, and none is pressing.
  const { data } = accountApi.useDeletionRequestsQuery(undefined, { pollingInterval: 60_000 });
  const [deleteAccount] = accountApi.useDeleteAccountMutation();
  return { requests: data?.items ?? [], onDelete: (id) => deleteAccount(id).unwrap() };
}

/** What is held on a seller's phone number, and the call that erases it. */
export function useEraseSeller(phone) {
  const { data: holdings, error, refetch } = oversightApi.useHoldingsQuery(phone);
  const [erase] = oversightApi.useEraseSellerMutation();
  return {
    holdings,
    error,
    refetch,
    erase: () => erase({ phone, version: holdings.version }).unwrap(),
  };
}
