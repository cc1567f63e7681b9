// What a dealer does with one listing: load, read, pass, quote and complete.
import { isQuotingOpen } from '@dealer-car-buying/rules/quotes';
import { request } from '../../api/client';
import { ENDPOINTS } from '../../config/endpoints';
import { keepPhoto } from '../../services/photoCache';
import { isConnectionFailure } from '../../utils/failures';
import { selectOffline, selectClockOffset } from '../connectionSlice';
import { badgeChanged, selectBadge, selectToken } from '../sessionSlice';
import { listingActions } from './listingsSlice';
import { takeBadge, takeTicket } from './replyOrder';
import { countUnreadClosedBy, selectListing } from './selectors';

const serverNow = (state) => Date.now() + selectClockOffset(state);

const lowerBadge = (count) => (dispatch, getState) =>
  dispatch(badgeChanged(Math.max(0, selectBadge(getState()) - count)));

const takeReply =
  ({ badge, now, ...listing }, ticket) =>
  (dispatch) => {
    dispatch(listingActions.listingReceived({ listing, now, ticket }));
    dispatch(takeBadge(badge, ticket));
  };

/** Resolves to the failure, if there is one. */
export const loadListing = (id) => async (dispatch) => {
  const ticket = takeTicket();
  const { error, ...reply } = await request({ url: ENDPOINTS.listing(id) }).catch((failure) => ({
    error: failure,
  }));
  if (!error) dispatch(takeReply(reply, ticket));
  else if (error.code === 'not_found') dispatch(listingActions.listingForgotten(id));
  return error;
};

export const keepFirstPhoto = (id) => (_dispatch, getState) => {
  const [photo] = selectListing(getState(), id)?.photos ?? [];
  return photo && keepPhoto(photo.cardUrl, selectToken(getState()));
};

/** Fetches a listing's first photo and its detail, so that both are there offline. */
export const prefetchListing = (id) => async (dispatch, getState) => {
  await dispatch(keepFirstPhoto(id));
  if (selectListing(getState(), id)) await dispatch(loadListing(id));
};

/** Shows at once. `sendRead` tells the server when it can be reached. */
export const markRead = (id) => (dispatch, getState) => {
  const listing = selectListing(getState(), id);
  if (!listing?.unread) return;
  dispatch(listingActions.listingRead(id));
  if (isQuotingOpen(listing, serverNow(getState()))) dispatch(lowerBadge(1));
};

export const sendRead = (id) => async (dispatch) => {
  const reply = await request({ method: 'POST', url: ENDPOINTS.listingRead(id) }).catch(
    (failure) => failure,
  );
  if (isConnectionFailure(reply)) return;
  dispatch(listingActions.readSent(id));
  if (!reply.code) dispatch(takeBadge(reply.badge, takeTicket()));
};

/** Shows at once, and is taken back if the server does not agree. */
export const setPassed = (id, passed) => async (dispatch) => {
  const show = (value) =>
    dispatch(listingActions.passChanged({ id, passed: value, ticket: takeTicket() }));
  show(passed);
  try {
    const method = passed ? 'PUT' : 'DELETE';
    const { badge } = await request({ method, url: ENDPOINTS.listingPass(id) });
    show(passed);
    dispatch(takeBadge(badge, takeTicket()));
  } catch (failure) {
    show(!passed);
    throw failure;
  } finally {
    dispatch(listingActions.outdated(['new']));
  }
};

/** After a refusal or a lost reply, the listing is loaded again to show how it really stands. */
const change = (id, call) => async (dispatch) => {
  try {
    dispatch(takeReply(await request(call), takeTicket()));
  } catch (failure) {
    if (failure.code !== 'cancelled') dispatch(loadListing(id));
    throw failure;
  }
};

export const sendQuote = (id, { amount, idempotencyKey }) =>
  change(id, {
    method: 'PUT',
    url: ENDPOINTS.listingQuote(id),
    data: { amount },
    headers: { 'Idempotency-Key': idempotencyKey },
  });

export const completeDeal = ({ id, deal }) =>
  change(id, { method: 'POST', url: ENDPOINTS.completeDeal(deal.id) });

/** Takes closed cars out of New. Online, the reload that follows brings the new badge. */
export const closeWindows = () => (dispatch, getState) => {
  const now = serverNow(getState());
  if (selectOffline(getState())) dispatch(lowerBadge(countUnreadClosedBy(getState(), now)));
  dispatch(listingActions.windowsClosed(now));
};
