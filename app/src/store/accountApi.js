// The member's own account, the buying profile, and the lists of members that owners and admins keep.
import { ENDPOINTS } from '../config/endpoints';
import { baseApi, pagedQuery } from './baseApi';

const posting = (url) => ({ query: (data) => ({ method: 'POST', url, data }) });

export const {
  useRecoverPasswordMutation,
  useReplacePasswordMutation,
  useEditMeMutation,
  useBuyingProfileQuery,
  useReplaceBuyingProfileMutation,
  useTeamInfiniteQuery,
  useStaffAccountsInfiniteQuery,
  useChangeMemberMutation,
} = baseApi.enhanceEndpoints({ addTagTypes: ['Account'] }).injectEndpoints({
  endpoints: (build) => ({
    recoverPassword: build.mutation(posting(ENDPOINTS.recoverPassword)),
    replacePassword: build.mutation(posting(ENDPOINTS.myPassword)),
    editMe: build.mutation({ query: (data) => ({ method: 'PATCH', url: ENDPOINTS.me, data }) }),

    // A form starts from this, so it must never be an old copy.
    buyingProfile: build.query({ query: () => ENDPOINTS.buyingProfile, keepUnusedDataFor: 0 }),
    replaceBuyingProfile: build.mutation({
      query: (data) => ({ method: 'PUT', url: ENDPOINTS.buyingProfile, data }),
    }),

    team: pagedQuery(build, ENDPOINTS.team, { providesTags: ['Account'] }),
    staffAccounts: pagedQuery(build, ENDPOINTS.accounts, { providesTags: ['Account'] }),
    changeMember: build.mutation({ query: (call) => call, invalidatesTags: ['Account'] }),
  }),
});
