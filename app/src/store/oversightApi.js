// The operator's report and the audit trail.
import { ENDPOINTS } from '../config/endpoints';
import { baseApi, pagedQuery } from './baseApi';

export const { useReportQuery, useAuditTrailInfiniteQuery } = baseApi
  .enhanceEndpoints({ addTagTypes: ['Account'] })
  .injectEndpoints({
    endpoints: (build) => ({
      report: build.query({ query: (params) => ({ url: ENDPOINTS.report, params }) }),
      auditTrail: pagedQuery(build, ENDPOINTS.auditTrail, { providesTags: ['Account'] }),
    }),
  });
