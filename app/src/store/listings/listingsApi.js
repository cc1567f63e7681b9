// Every call that the three tabs make. RTK Query sends, pages and reloads them, and each reply is
// handed to the snapshot, which the screens read.
import { carTitle, formatDollars } from '@dealer-car-buying/rules/formats';
import { ENDPOINTS } from '../../config/endpoints';
import { isConnectionFailure, subjectOfListing } from '../../utils/failures';
import { baseApi } from '../baseApi';
import { listingTag, listTag, nextSequence, receiveBadge, receiveListing } from './receiving';
import { snapshotActions } from './snapshotSlice';
import { paramsOf } from './views';

/** These reload through followServer.js, once and with jitter, and not the moment signal returns. */
export const NOT_ON_RECONNECT = { refetchOnReconnect: false };

// Whoever sent the request shows its failure.
const outcomeOf = ({ queryFulfilled }) => queryFulfilled.catch(({ error }) => ({ error }));

const about = ({ id }, what) => ({ subject: subjectOfListing(id), what });

/** Loads one listing. A load that is under way may predate the reason for this one. */
export const loadListing = (id) => async (dispatch) => {
  await dispatch(baseApi.util.getRunningQueryThunk('listing', id));
  dispatch(listingsApi.endpoints.listing.initiate(id, { subscribe: false, forceRefetch: true }));
};

/** A change to `listing` that the server answers with it. `shown` gives fields to show at once. */
const change = (build, query, shown = () => ({})) =>
  build.mutation({
    query,
    async onQueryStarted(argument, { dispatch, ...lifecycle }) {
      const { listing } = argument;
      const names = Object.keys(shown(argument));
      const showFrom = (source) => {
        const fields = Object.fromEntries(names.map((name) => [name, source[name]]));
        if (!names.length) return;
        dispatch(
          snapshotActions.carPatched({ id: listing.id, ...fields, sequence: nextSequence() }),
        );
      };
      showFrom(shown(argument));
      const { data, error } = await outcomeOf(lifecycle);
      showFrom(error ? listing : shown(argument));
      if (data?.id) dispatch(receiveListing(data, nextSequence()));
      else if (data) dispatch(receiveBadge(data.badge, nextSequence()));
      // After a refusal, or a save whose reply was lost, the listing is not as it was shown.
      else if (await (error.settled ?? error.status)) dispatch(loadListing(listing.id));
    },
  });

const changeOfNew = (build, query) =>
  build.mutation({ query, invalidatesTags: (reply) => (reply ? [listTag('new')] : []) });

export const listingsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['DealerList', 'DealerListing'] })
  .injectEndpoints({
    endpoints: (build) => ({
      cars: build.infiniteQuery({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (page) => page.nextCursor,
          refetchCachedPages: false,
        },
        query: ({ queryArg, pageParam }) => ({
          url: ENDPOINTS.listings,
          params: { ...paramsOf(queryArg), cursor: pageParam },
        }),
        serializeQueryArgs: ({ queryArgs }) => paramsOf(queryArgs),
        providesTags: (_pages, _error, { tab }) => [listTag(tab)],
        async onQueryStarted(view, { dispatch, ...lifecycle }) {
          const sequence = nextSequence();
          const { data } = await outcomeOf(lifecycle);
          if (!data) return;
          const page = data.pages.at(-1);
          const after = data.pages.at(-2)?.items.at(-1);
          dispatch(snapshotActions.pageReceived({ view, page, after, sequence }));
          dispatch(receiveBadge(page.badge, sequence));
        },
      }),

      listing: build.query({
        query: ENDPOINTS.listing,
        providesTags: (_listing, _error, id) => [listingTag(id)],
        keepUnusedDataFor: 0,
        async onQueryStarted(id, { dispatch, ...lifecycle }) {
          const sequence = nextSequence();
          const { data, error } = await outcomeOf(lifecycle);
          if (data) dispatch(receiveListing(data, sequence));
          else if (error.code === 'not_found') dispatch(snapshotActions.carForgotten(id));
        },
      }),

      read: build.mutation({
        query: (id) => ({ method: 'POST', url: ENDPOINTS.listingRead(id) }),
        async onQueryStarted(id, { dispatch, ...lifecycle }) {
          const { data, error } = await outcomeOf(lifecycle);
          if (isConnectionFailure(error)) return;
          dispatch(snapshotActions.readSent(id));
          dispatch(receiveBadge(data?.badge, nextSequence()));
        },
      }),

      pass: change(
        build,
        ({ listing, passed }) => ({
          method: passed ? 'PUT' : 'DELETE',
          url: ENDPOINTS.listingPass(listing.id),
          action: about(listing, `${passed ? 'passing on' : 'restoring'} the ${carTitle(listing)}`),
        }),
        ({ passed }) => ({ passed, unread: false }),
      ),
      star: change(
        build,
        ({ listing, starred }) => ({
          method: starred ? 'PUT' : 'DELETE',
          url: ENDPOINTS.listingStar(listing.id),
          action: about(listing, 'your change to the shortlist'),
        }),
        ({ starred }) => ({ starred }),
      ),
      quote: change(build, ({ listing, amount }) => ({
        method: 'PUT',
        url: ENDPOINTS.listingQuote(listing.id),
        data: { amount },
        action: about(listing, `your ${formatDollars(amount)} quote`),
      })),
      askToWithdraw: change(build, ({ listing, note }) => ({
        method: 'POST',
        url: ENDPOINTS.withdrawalRequest(listing.id),
        data: { note, amount: listing.myQuote.amount },
        action: about(listing, 'your request to withdraw'),
      })),
      addNote: change(build, ({ listing, body }) => ({
        method: 'POST',
        url: ENDPOINTS.listingNotes(listing.id),
        data: { body },
        action: about(listing, 'your note'),
      })),
      deleteNote: change(build, ({ listing, noteId }) => ({
        method: 'DELETE',
        url: `${ENDPOINTS.listingNotes(listing.id)}/${noteId}`,
        action: about(listing, 'deleting the note'),
      })),
      completeDeal: change(build, ({ listing, ...data }) => ({
        method: 'POST',
        url: ENDPOINTS.completeDeal(listing.deal.id),
        data,
        action: about(listing, 'the completed deal'),
      })),
      reportProblem: change(build, ({ listing, ...data }) => ({
        method: 'POST',
        url: ENDPOINTS.dealProblems(listing.deal.id),
        data,
        action: about(listing, 'your problem report'),
      })),

      saveFilter: build.mutation({
        query: (data) => ({
          method: 'PUT',
          url: ENDPOINTS.myFilter,
          data,
          action: { subject: 'filter', what: 'your filter' },
        }),
      }),
      passRest: changeOfNew(build, (data) => ({
        method: 'POST',
        url: ENDPOINTS.passRest,
        data,
        action: { subject: 'passRest', what: 'passing on the rest' },
      })),
      undoPassRest: changeOfNew(build, (passId) => ({
        method: 'DELETE',
        url: `${ENDPOINTS.passRest}/${passId}`,
        action: { subject: 'passRest', what: 'bringing the cars back' },
      })),
    }),
  });

/** Sends one of the changes above. Resolves to the reply, or rejects with the refusal. */
export const sendChange = (name, argument) => (dispatch) =>
  dispatch(listingsApi.endpoints[name].initiate(argument, { track: false })).unwrap();
