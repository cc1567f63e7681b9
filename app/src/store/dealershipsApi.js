// Dealerships as staff see them, and the erasure of a seller.
import { ENDPOINTS } from '../config/endpoints';
import { baseApi, pagedQuery } from './baseApi';
import { serverEventReceived } from './events';
import { startListening } from './listeners';

const DEALERSHIP_DEALS = { type: 'Dealership', id: 'deals' };

export const {
  useDealershipsInfiniteQuery,
  useDealershipQuery,
  useCreateDealershipMutation,
  useEditDealershipMutation,
  useSetDealershipStatusMutation,
  useEraseSellerMutation,
} = baseApi
  .enhanceEndpoints({ addTagTypes: ['Account', 'Dealership', 'StaffListing', 'Thread'] })
  .injectEndpoints({
    endpoints: (build) => ({
      dealerships: pagedQuery(build, ENDPOINTS.dealerships, { providesTags: ['Dealership'] }),
      dealership: build.query({
        query: ENDPOINTS.dealership,
        providesTags: [DEALERSHIP_DEALS, 'Account'],
      }),
      createDealership: build.mutation({
        query: (data) => ({ method: 'POST', url: ENDPOINTS.dealerships, data }),
        invalidatesTags: ['Dealership'],
      }),
      editDealership: build.mutation({
        query: ({ id, ...data }) => ({ method: 'PATCH', url: ENDPOINTS.dealership(id), data }),
        invalidatesTags: ['Dealership', 'StaffListing'],
      }),
      setDealershipStatus: build.mutation({
        query: ({ id, ...data }) => ({ method: 'PUT', url: ENDPOINTS.dealershipStatus(id), data }),
        invalidatesTags: ['Dealership', 'StaffListing'],
      }),
      eraseSeller: build.mutation({
        query: (data) => ({ method: 'POST', url: ENDPOINTS.eraseSeller, data }),
        invalidatesTags: ['StaffListing', 'Thread'],
      }),
    }),
  });

// A dealership's open quotes and unfinished deals change with its listings.
startListening({
  actionCreator: serverEventReceived,
  effect({ payload }, { dispatch }) {
    if (payload.topic === 'listing') dispatch(baseApi.util.invalidateTags([DEALERSHIP_DEALS]));
  },
});
