// The operator's report, the audit trail, and erasing a seller.
import { ENDPOINTS } from '../config/endpoints';
import { baseApi, pagedQuery } from './baseApi';

export const oversightApi = baseApi.enhanceEndpoints({ addTagTypes: ['Account'] }).injectEndpoints({
  endpoints: (build) => ({
    report: build.query({ query: (params) => ({ url: ENDPOINTS.report, params }) }),
    auditTrail: pagedQuery(build, ENDPOINTS.auditTrail, { providesTags: ['Account'] }),
    holdings: build.query({
      query: (phone) => ({ method: 'POST', url: ENDPOINTS.previewErasure, data: { phone } }),
      keepUnusedDataFor: 0,
    }),
    eraseSeller: build.mutation({
      query: (data) => ({
        method: 'POST',
        url: ENDPOINTS.eraseSeller,
        data,
        action: { subject: 'erasure', what: 'the erasure' },
      }),
    }),
  }),
});
