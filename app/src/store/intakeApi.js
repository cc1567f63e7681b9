// Sellers' threads and what staff do to them.
import { ENDPOINTS } from '../config/endpoints';
import { baseApi, pagedQuery } from './baseApi';

/** Shows the thread that a change answers with, so that its buttons change with the reply. */
async function showAnsweredThread(_change, { dispatch, queryFulfilled }) {
  const { data } = await queryFulfilled.catch(() => ({}));
  if (data?.messages)
    dispatch(intakeApi.util.updateQueryData('intakeThread', data.phone, () => data));
}

/** An unknown outcome is kept on the device, where no seller's whole number may stay. */
export const subjectOfThread = ({ phone }) => `thread:${phone.slice(-4)}`;

const threadChange = (build, query) =>
  build.mutation({
    query,
    onQueryStarted: showAnsweredThread,
    invalidatesTags: ['Thread', 'StaffListing'],
  });

export const intakeApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Thread', 'StaffListing', 'Server'] })
  .injectEndpoints({
    endpoints: (build) => ({
      intakeStatus: build.query({ query: () => ENDPOINTS.staffStatus }),
      serverState: build.query({ query: () => ENDPOINTS.server, providesTags: ['Server'] }),
      releaseHold: build.mutation({
        query: () => ({
          method: 'POST',
          url: ENDPOINTS.releaseHold,
          action: { subject: 'server', what: 'the release' },
        }),
        invalidatesTags: ['Server'],
      }),

      intakeThreads: pagedQuery(build, ENDPOINTS.threads, { providesTags: ['Thread'] }),
      intakeThread: build.query({ query: ENDPOINTS.thread, providesTags: ['Thread'] }),
      olderTexts: build.query({
        query: ({ phone, cursor }) => ({
          url: ENDPOINTS.threadAction(phone, 'messages'),
          params: { cursor },
        }),
        keepUnusedDataFor: 0,
      }),

      changeThread: threadChange(build, (change) => ({ method: 'POST', ...change })),
      intakePracticeText: threadChange(build, (data) => ({
        method: 'POST',
        url: ENDPOINTS.practiceTexts,
        data,
      })),
    }),
  });
