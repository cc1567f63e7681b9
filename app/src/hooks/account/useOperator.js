// The operator's public details, or an empty object until they have loaded.
import { ENDPOINTS } from '../../config/endpoints';
import { baseApi } from '../../store/baseApi';

const { useOperatorQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({ operator: build.query({ query: () => ENDPOINTS.operator }) }),
});

export const useOperator = () => useOperatorQuery().data ?? {};
