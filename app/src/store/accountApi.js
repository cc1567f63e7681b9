// The member's own account, the buying profile, lists of members, and requests to be deleted.
import { ENDPOINTS } from '../config/endpoints';
import { baseApi, pagedQuery } from './baseApi';

const sending = (method, url, action) => ({ query: (data) => ({ method, url, data, action }) });

export const accountApi = baseApi.enhanceEndpoints({ addTagTypes: ['Account'] }).injectEndpoints({
  endpoints: (build) => ({
    operator: build.query({ query: () => ENDPOINTS.operator }),
    recoverPassword: build.mutation(sending('POST', ENDPOINTS.recoverPassword)),
    replacePassword: build.mutation(
      sending('POST', ENDPOINTS.myPassword, { subject: 'account', what: 'your new password' }),
    ),
    editMe: build.mutation(
      sending('PATCH', ENDPOINTS.me, { subject: 'account', what: 'the change to your account' }),
    ),
    link: build.query({
      query: (code) => ({ method: 'POST', url: ENDPOINTS.checkLink, data: { code } }),
      keepUnusedDataFor: 0,
    }),

    // A form starts from this, so it must never be an old copy.
    buyingProfile: build.query({
      query: () => ENDPOINTS.buyingProfile,
      keepUnusedDataFor: 0,
      providesTags: ['Account'],
    }),
    replaceBuyingProfile: build.mutation(
      sending('PUT', ENDPOINTS.buyingProfile, { subject: 'profile', what: 'the buying profile' }),
    ),

    team: pagedQuery(build, ENDPOINTS.team, { providesTags: ['Account'] }),
    staffAccounts: pagedQuery(build, ENDPOINTS.accounts, { providesTags: ['Account'] }),
    removal: build.query({ query: (url) => url, keepUnusedDataFor: 0, providesTags: ['Account'] }),
    memberQuotes: build.query({ query: ENDPOINTS.teamMemberQuotes, keepUnusedDataFor: 0 }),
    changeMember: build.mutation({ query: (call) => call, invalidatesTags: ['Account'] }),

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
