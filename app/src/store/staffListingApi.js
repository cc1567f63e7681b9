// Listings as staff see and change them, kept fresh by the server's events.
import { request } from '../api/client';
import { ENDPOINTS } from '../config/endpoints';
import { baseApi, pagedQuery } from './baseApi';
import { serverEventReceived } from './events';
import { startListening } from './listeners';

const UPLOAD_TIMEOUT_MS = 90_000;

const tagOf = (id) => ({ type: 'StaffListing', id });
const OVERVIEW = tagOf('overview');

/** A mutation that answers with the listing. A refusal refetches too: it may have moved on. */
const listingChange = (build, query) =>
  build.mutation({
    query,
    invalidatesTags: (_listing, _error, { id }) => [OVERVIEW, 'Thread', id && tagOf(id)],
    onQueryStarted: (_argument, { dispatch, queryFulfilled }) =>
      queryFulfilled.then(
        ({ data }) =>
          dispatch(
            baseApi.util.upsertQueryEntries([
              { endpointName: 'staffListing', arg: data.id, value: data },
            ]),
          ),
        // Whoever sent the change shows its refusal.
        () => {},
      ),
  });

export const staffListingApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['StaffListing', 'Thread', 'Dealership'] })
  .injectEndpoints({
    endpoints: (build) => ({
      staffListings: pagedQuery(build, ENDPOINTS.staffListings, {
        providesTags: [OVERVIEW, 'Dealership'],
      }),
      staffListingCounts: build.query({
        query: () => ENDPOINTS.staffListingCounts,
        providesTags: [OVERVIEW, 'Dealership'],
      }),
      staffListing: build.query({
        query: ENDPOINTS.staffListing,
        providesTags: (listing, _error, id) => [
          tagOf(id),
          listing?.seller?.phone && tagOf(listing.seller.phone),
          'Dealership',
        ],
      }),
      routingPreview: build.query({
        query: (params) => ({ url: ENDPOINTS.routingPreview, params }),
        providesTags: ['Dealership'],
      }),
      saveListing: listingChange(build, ({ id, retryKey, ...data }) =>
        id
          ? { method: 'PATCH', url: ENDPOINTS.staffListing(id), data }
          : {
              method: 'POST',
              url: ENDPOINTS.staffListings,
              data,
              headers: { 'Idempotency-Key': retryKey },
            },
      ),
      actOnListing: listingChange(build, ({ id, action, quoteId, ...data }) => ({
        method: 'POST',
        url: quoteId
          ? ENDPOINTS.withdrawQuote(id, quoteId)
          : ENDPOINTS.staffListingAction(id, action),
        data,
      })),
      removeListingPhoto: listingChange(build, ({ id, photoId }) => ({
        method: 'DELETE',
        url: ENDPOINTS.listingPhoto(id, photoId),
      })),
      orderListingPhotos: listingChange(build, ({ id, photoIds }) => ({
        method: 'PUT',
        url: ENDPOINTS.photoOrder(id),
        data: { photoIds },
      })),
    }),
  });

/** Not a mutation, since the cache holds back every refetch while one of those is pending. */
export const uploadListingPhoto =
  (id, file, { retryKey, signal, onProgress }) =>
  async (dispatch) => {
    const data = new FormData();
    data.append('photo', file);
    const photo = await request({
      method: 'POST',
      url: ENDPOINTS.uploadPhoto(id),
      data,
      headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': retryKey },
      signal,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    dispatch(
      baseApi.util.updateQueryData('staffListing', id, ({ photos }) => {
        if (!photos.some((known) => known.id === photo.id)) photos.push(photo);
      }),
    );
    dispatch(baseApi.util.invalidateTags([OVERVIEW, tagOf(id)]));
  };

function tagsTouchedBy({ topic, listingId, phone }) {
  if (topic === 'thread') return [tagOf(phone)];
  return listingId ? [OVERVIEW, tagOf(listingId)] : ['StaffListing'];
}

startListening({
  actionCreator: serverEventReceived,
  effect: ({ payload }, { dispatch }) => {
    dispatch(baseApi.util.invalidateTags(tagsTouchedBy(payload)));
  },
});
