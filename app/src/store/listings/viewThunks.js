// Loads the dealer's lists. A view has one request at a time, so its replies cannot cross.
import { PAGE_SIZE } from '@dealer-car-buying/rules/limits';
import { request } from '../../api/client';
import { ENDPOINTS } from '../../config/endpoints';
import { listingActions } from './listingsSlice';
import { takeBadge, takeTicket } from './replyOrder';
import { selectIsOutdated, selectRequest, selectView } from './selectors';
import { keyOf } from './views';

const MOST_ROWS_RELOADED = 5 * PAGE_SIZE;

const fetchPage = (filter, cursor) =>
  request({ url: ENDPOINTS.listings, params: { ...filter, cursor } });

async function fetchRows(filter, count) {
  let page = await fetchPage(filter);
  while (page.nextCursor && page.items.length < count) {
    const next = await fetchPage(filter, page.nextCursor);
    page = { ...next, items: [...page.items, ...next.items] };
  }
  const unique = new Map(page.items.map((listing) => [listing.id, listing]));
  return { ...page, items: [...unique.values()] };
}

async function settle(dispatch, key, load, received) {
  const ticket = takeTicket();
  const { badge, error, ...page } = await load().catch((failure) => ({ error: failure }));
  if (error?.code === 'cancelled') return;
  if (error) return dispatch(listingActions.viewFailed({ key, error }));
  dispatch(received({ ...page, key, ticket }));
  dispatch(takeBadge(badge, ticket));
}

/** Reloads the rows that a view holds. Deals are always reloaded in full, as they hold sellers. */
export const reloadView = (filter) => async (dispatch, getState) => {
  if (selectRequest(getState(), filter)?.busy) {
    return dispatch(listingActions.outdated([filter.tab]));
  }
  const held = selectView(getState(), filter)?.ids.length ?? 0;
  const keepsTail = filter.tab !== 'done' && held > MOST_ROWS_RELOADED;
  dispatch(listingActions.viewRequested(filter));
  await settle(
    dispatch,
    keyOf(filter),
    () => fetchRows(filter, keepsTail ? MOST_ROWS_RELOADED : held),
    (page) => listingActions.viewReceived({ ...page, keepsTail }),
  );
  if (selectRequest(getState(), filter)?.wantsMore) dispatch(extendView(filter));
};

export const reloadViewIfOutdated = (filter) => (dispatch, getState) =>
  selectIsOutdated(getState(), filter) && dispatch(reloadView(filter));

export const extendView = (filter) => async (dispatch, getState) => {
  const cursor = selectView(getState(), filter)?.nextCursor;
  const { busy, error } = selectRequest(getState(), filter) ?? {};
  const key = keyOf(filter);
  if (!cursor || error || busy === 'more') return;
  if (busy) return dispatch(listingActions.moreDeferred(key));
  dispatch(listingActions.moreRequested(key));
  await settle(dispatch, key, () => fetchPage(filter, cursor), listingActions.moreReceived);
};
