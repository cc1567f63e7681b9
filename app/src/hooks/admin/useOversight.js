// What admins read about the business: the report and the audit trail.
import { useAuditTrailInfiniteQuery, useReportQuery } from '../../store/oversightApi';
import { usePagedList } from '../usePagedList';

export const useAuditTrail = (filters) => usePagedList(useAuditTrailInfiniteQuery(filters));

export function useReport(days) {
  const { currentData: report, error, isFetching, refetch } = useReportQuery(days);
  return { report, error, isFetching, refetch };
}
