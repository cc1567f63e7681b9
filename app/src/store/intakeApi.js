// Sellers' threads and what staff do to them, refreshed whenever the server says that something changed.
import { ENDPOINTS } from '../config/endpoints';
import { baseApi, pagedQuery } from './baseApi';
import { serverEventReceived } from './events';
import { startListening } from './listeners';

// One text sets off several events: stored, answered, sent. They share one refresh.
const EVENT_BURST_MS = 200;

const THREAD_REQUESTS = {
  claim: (phone) => ({ method: 'PUT', url: ENDPOINTS.threadClaim(phone) }),
  release: (phone) => ({ method: 'DELETE', url: ENDPOINTS.threadClaim(phone) }),
  resolve: (phone) => ({ method: 'POST', url: ENDPOINTS.threadResolve(phone) }),
  close: (phone) => ({ method: 'POST', url: ENDPOINTS.threadClose(phone) }),
  startEnquiry: (phone) => ({ method: 'POST', url: ENDPOINTS.threadEnquiries(phone) }),
};

/** Shows the thread that a change answers with, so that its buttons change with the reply. */
async function showAnsweredThread(_change, { dispatch, queryFulfilled }) {
  const answer = await queryFulfilled.catch(() => null);
  if (!answer) return;
  dispatch(intakeApi.util.updateQueryData('intakeThread', answer.data.phone, () => answer.data));
}

const changingThread = (build, query) =>
  build.mutation({ query, onQueryStarted: showAnsweredThread, invalidatesTags: ['Thread'] });

const changingListing = (build, urlOf) =>
  build.mutation({
    query: (key) => ({ method: 'POST', url: urlOf(key) }),
    invalidatesTags: ['Thread', 'StaffListing'],
  });

export const intakeApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Thread', 'StaffListing'] })
  .injectEndpoints({
    endpoints: (build) => ({
      intakeStatus: build.query({ query: () => ENDPOINTS.staffStatus }),
      intakeThreads: pagedQuery(build, ENDPOINTS.threads, { providesTags: ['Thread'] }),
      intakeThread: build.query({ query: ENDPOINTS.thread, providesTags: ['Thread'] }),

      intakeAction: changingThread(build, ({ action, phone }) => THREAD_REQUESTS[action](phone)),
      intakeReply: changingThread(build, ({ phone, ...data }) => ({
        method: 'POST',
        url: ENDPOINTS.threadMessages(phone),
        data,
      })),
      intakePracticeText: changingThread(build, (data) => ({
        method: 'POST',
        url: ENDPOINTS.practiceTexts,
        data,
      })),

      intakeDraft: changingListing(build, ENDPOINTS.threadDraft),
      intakePictures: changingListing(build, (id) => ENDPOINTS.staffListingAction(id, 'pictures')),
      intakeDismissChoice: changingListing(build, (id) =>
        ENDPOINTS.staffListingAction(id, 'dismiss-choice'),
      ),
    }),
  });

export const { useIntakeStatusQuery, useIntakeThreadsInfiniteQuery, useIntakeThreadQuery } =
  intakeApi;

startListening({
  actionCreator: serverEventReceived,
  async effect(_event, { dispatch, delay, subscribe, unsubscribe }) {
    unsubscribe();
    await delay(EVENT_BURST_MS);
    subscribe();
    dispatch(intakeApi.util.invalidateTags(['Thread']));
  },
});
