// Dealerships as staff see them.
import { request } from '../api/client';
import { ENDPOINTS } from '../config/endpoints';
import { baseApi, pagedQuery } from './baseApi';
import { serverEventReceived } from './events';
import { startListening } from './listeners';

const DEALERSHIP_DEALS = { type: 'Dealership', id: 'deals' };
const BURST_MS = 500;

// Thousands of dealerships are saved a few at a time, so that other calls are not held up.
const BULK_TIMEOUT_MS = 180_000;

// So after a lost reply, "saved" proves only that the first few were.
const allOrPartOf = (work) => `all or part of ${work}`;

/** The subject of the actions that add to the list, or concern many of its dealerships. */
export const ALL_DEALERSHIPS = 'dealerships';

const changing = (build, method, pathOf, what) =>
  build.mutation({
    query: ({ id, ...data }) => ({
      method,
      url: pathOf(id),
      data,
      action: { subject: `dealership:${id}`, what },
    }),
    invalidatesTags: ['Dealership', 'StaffListing'],
  });

const adding = (build, config, whatOf) =>
  build.mutation({
    query: (data) => ({
      method: 'POST',
      data,
      ...config,
      action: { subject: ALL_DEALERSHIPS, what: whatOf(data) },
    }),
    invalidatesTags: ['Dealership'],
  });

export const dealershipsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Account', 'Dealership', 'StaffListing'] })
  .injectEndpoints({
    endpoints: (build) => ({
      dealerships: pagedQuery(build, ENDPOINTS.dealerships, { providesTags: ['Dealership'] }),
      dealership: build.query({
        query: ENDPOINTS.dealership,
        providesTags: [DEALERSHIP_DEALS, 'Account'],
      }),
      awaitedOwners: build.query({
        query: () => ENDPOINTS.awaitedOwners,
        providesTags: ['Dealership'],
      }),
      createDealership: adding(
        build,
        { url: ENDPOINTS.dealerships },
        ({ name }) => `the dealership ${name}`,
      ),
      resendInvitations: adding(
        build,
        { url: ENDPOINTS.awaitedOwners, timeout: BULK_TIMEOUT_MS },
        () => allOrPartOf('the resending of invitations'),
      ),
      editDealership: changing(build, 'PATCH', ENDPOINTS.dealership, 'the change of details'),
      setDealershipStatus: changing(
        build,
        'PUT',
        ENDPOINTS.dealershipStatus,
        'the change of status',
      ),
    }),
  });

/** A file's bytes are too large for the store, so this is not a mutation. A hint reloads the list. */
export const sendDealershipFile = (bytes, { preview }) =>
  request({
    method: 'POST',
    url: ENDPOINTS.dealershipImport,
    params: { preview },
    headers: { 'Content-Type': 'text/csv' },
    data: bytes,
    timeout: BULK_TIMEOUT_MS,
    action: preview ? undefined : { subject: ALL_DEALERSHIPS, what: allOrPartOf('the import') },
  });

// A dealership's open quotes and unfinished deals change with its listings.
startListening({
  actionCreator: serverEventReceived,
  effect({ payload }, { dispatch }) {
    const isNews = payload.topic === 'listing' && !payload.isRaise;
    if (isNews) dispatch(baseApi.util.invalidateTags([DEALERSHIP_DEALS]));
  },
});

// Lists follow what colleagues and invitees do, and catch up after a gap in the stream.
startListening({
  predicate: (action) =>
    serverEventReceived.match(action) && ['members', 'connected'].includes(action.payload.topic),
  async effect(_event, { dispatch, delay, subscribe, unsubscribe }) {
    unsubscribe();
    await delay(BURST_MS);
    subscribe();
    dispatch(baseApi.util.invalidateTags(['Account', 'Dealership']));
  },
});
