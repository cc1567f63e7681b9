// A member's request to be deleted, and the admin's list of them.
import { ENDPOINTS } from '../config/endpoints';
import { baseApi } from './baseApi';

export const deletionApi = baseApi.enhanceEndpoints({ addTagTypes: ['Account'] }).injectEndpoints({
  endpoints: (build) => ({
    setDeletionAsked: build.mutation({
      query: (isAsked) => ({
        method: isAsked ? 'PUT' : 'DELETE',
        url: ENDPOINTS.myDeletionRequest,
        action: { subject: 'deletion', what: 'your request' },
      }),
      invalidatesTags: ['Account'],
    }),
    deletionRequests: build.query({
      query: () => ENDPOINTS.deletionRequests,
      providesTags: ['Account'],
    }),
    deleteAccount: build.mutation({
      query: (id) => ({
        method: 'POST',
        url: ENDPOINTS.completeDeletion(id),
        action: { subject: `member:${id}`, what: 'the deletion of the account' },
      }),
      invalidatesTags: ['Account'],
    }),
  }),
});
