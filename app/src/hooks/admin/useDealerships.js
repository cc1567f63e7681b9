// Dealerships as staff see them, and the changes that staff make. Each call rejects with the refusal.
import {
  useCreateDealershipMutation,
  useDealershipQuery,
  useDealershipsInfiniteQuery,
  useEditDealershipMutation,
  useSetDealershipStatusMutation,
} from '../../store/dealershipsApi';
import { usePagedList } from '../usePagedList';

export const useDealerships = (filters) => usePagedList(useDealershipsInfiniteQuery(filters));

export function useCreateDealership() {
  const [create] = useCreateDealershipMutation();
  return (values) => create(values).unwrap();
}

export function useDealership(id) {
  const { currentData: dealership, error, refetch } = useDealershipQuery(id);
  const [edit] = useEditDealershipMutation();
  const [setStatus] = useSetDealershipStatusMutation();

  return {
    dealership,
    error,
    refetch,
    edit: (details) => edit({ id, ...details }).unwrap(),
    setStatus: (status) => setStatus({ id, status }).unwrap(),
  };
}
