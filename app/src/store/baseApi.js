// The cache of server data that is never kept on the device. Each area injects its own endpoints.
import { createApi } from '@reduxjs/toolkit/query/react';
import { request } from '../api/client';
import { screensOutdated } from './events';
import { startListening } from './listeners';

/** An endpoint's `query` gives a path, or an axios request such as { method, url, data, params }. */
const sendWithClient = (query, { signal }) =>
  request({ signal, ...(typeof query === 'string' ? { url: query } : query) }).then(
    (data) => ({ data }),
    (error) => ({ error }),
  );

export const baseApi = createApi({
  baseQuery: sendWithClient,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

// Reconnecting is how RTK Query is told to reload every query that a screen is showing.
startListening({
  actionCreator: screensOutdated,
  effect: (_, { dispatch }) => void dispatch(baseApi.internalActions.onOnline()),
});

/** Defines an endpoint over one of the server's paged lists. Its argument holds the filters. */
export const pagedQuery = (build, url, options) =>
  build.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
    },
    query: ({ queryArg, pageParam }) => ({ url, params: { ...queryArg, cursor: pageParam } }),
    ...options,
  });
