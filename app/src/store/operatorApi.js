// What anyone may know of the operator, before signing in.
import { ENDPOINTS } from '../config/endpoints';
import { baseApi } from './baseApi';

export const { useOperatorQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({ operator: build.query({ query: () => ENDPOINTS.operator }) }),
});
