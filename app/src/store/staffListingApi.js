// Listings as staff see and change them, kept fresh by the server's events.
import { request } from '../api/client';
import { ENDPOINTS } from '../config/endpoints';
import { subjectOfListing } from '../utils/failures';
import { baseApi, pagedQuery } from './baseApi';
import { serverEventReceived } from './events';
import { startListening } from './listeners';

const UPLOAD_TIMEOUT_MS = 90_000;
const RECOUNT_GAP_MS = 2000;

const tagOf = (id) => ({ type: 'StaffListing', id });
const LIST = tagOf('list');
const COUNTS = tagOf('counts');

/** Describes a change, so that a lost reply to it is followed up. */
const actionOn = (id, what) => ({ subject: subjectOfListing(id), what });

/** A mutation that answers with the listing. A refusal refetches too: it may have moved on. */
const listingChange = (build, query) =>
  build.mutation({
    query,
    invalidatesTags: (_listing, _error, { id }) => [LIST, COUNTS, 'Thread', id && tagOf(id)],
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
      staffListings: pagedQuery(build, ENDPOINTS.staffListings, { providesTags: [LIST] }),
      staffListingCounts: build.query({
        query: () => ENDPOINTS.staffListingCounts,
        providesTags: [COUNTS],
      }),
      staffListing: build.query({
        query: ENDPOINTS.staffListing,
        providesTags: (_listing, _error, id) => [tagOf(id)],
      }),
      // The server looks suburbs up, which keeps their table out of the app.
      places: build.query({ query: (params) => ({ url: ENDPOINTS.places, params }) }),
      routingPreview: build.query({
        query: (params) => ({ url: ENDPOINTS.routingPreview, params }),
        providesTags: ['Dealership'],
      }),
      saveListing: listingChange(build, ({ id, retryKey, ...data }) =>
        id
          ? {
              method: 'PATCH',
              url: ENDPOINTS.staffListing(id),
              data,
              action: actionOn(id, 'your edit'),
            }
          : {
              method: 'POST',
              url: ENDPOINTS.staffListings,
              data,
              headers: { 'Idempotency-Key': retryKey },
              action: actionOn(id, 'the new listing'),
            },
      ),
      actOnListing: listingChange(build, ({ id, path, what, data }) => ({
        method: 'POST',
        url: ENDPOINTS.staffListingAction(id, path),
        data,
        action: actionOn(id, what),
      })),
      removeListingPhoto: listingChange(build, ({ id, photoId }) => ({
        method: 'DELETE',
        url: ENDPOINTS.listingPhoto(id, photoId),
        action: actionOn(id, 'the deletion of the photo'),
      })),
      orderListingPhotos: listingChange(build, ({ id, ...data }) => ({
        method: 'PUT',
        url: ENDPOINTS.photoOrder(id),
        data,
        action: actionOn(id, 'the order of the photos'),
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
      action: { subject: `upload:${retryKey}`, what: 'the photo' },
      signal,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    dispatch(
      baseApi.util.updateQueryData('staffListing', id, ({ photos }) => {
        if (!photos.some((known) => known.id === photo.id)) photos.push(photo);
      }),
    );
    dispatch(baseApi.util.invalidateTags([LIST, tagOf(id)]));
  };

/** Resolves to `{ listing, texts }`, fresh from the server. */
export async function fetchListingRecord(id) {
  const [listing, { items: texts }] = await Promise.all([
    request({ url: ENDPOINTS.staffListing(id) }),
    request({ url: ENDPOINTS.staffListingAction(id, 'texts') }),
  ]);
  return { listing, texts };
}

const mayChangeCounts = (action) =>
  serverEventReceived.match(action) && action.payload.topic !== 'thread' && !action.payload.isRaise;

// The navigation always shows a count, which no raise or text changes. A busy market costs one
// recount in each gap, and one's own actions recount at once. Screens reload their own data.
startListening({
  predicate: mayChangeCounts,
  async effect(_event, { dispatch, condition, delay, subscribe, unsubscribe }) {
    unsubscribe();
    for (let isOutdated = true; isOutdated;) {
      dispatch(baseApi.util.invalidateTags([COUNTS]));
      const gapEndsAt = Date.now() + RECOUNT_GAP_MS;
      isOutdated = await condition(mayChangeCounts, RECOUNT_GAP_MS);
      if (isOutdated) await delay(gapEndsAt - Date.now());
    }
    subscribe();
  },
});
