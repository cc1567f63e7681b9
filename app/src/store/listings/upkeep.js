// What the device does by itself: counts a read at once, closes windows, and keeps photos for offline.
import { isDealToDo, isQuotingOpen } from '@dealer-car-buying/rules/quotes';
import { keepPhoto } from '../../services/photoCache';
import { selectClockOffset, selectOffline } from '../connectionSlice';
import { startListening } from '../listeners';
import { badgeChanged, meReceived, selectBadge, selectToken } from '../sessionSlice';
import { gapNoticed } from './followServer';
import { keptCarsOf } from './keptSnapshot';
import { loadListing } from './listingsApi';
import { selectCar, selectOpenCars, selectSavedFilter, selectSnapshot } from './selectors';
import { snapshotActions } from './snapshotSlice';

// By then New has asked with the new postcode, so its old query is not the one that reloads.
const NEW_VIEW_DRAWN_MS = 100;

const serverNow = (state) => Date.now() + selectClockOffset(state);

const lowerBadge = (count) => (dispatch, getState) =>
  dispatch(badgeChanged(Math.max(0, selectBadge(getState()) - count)));

/** Shows at once. The server is told when it can be reached. */
export const markRead = (id) => (dispatch, getState) => {
  const car = selectCar(getState(), id);
  if (!car?.unread) return;
  dispatch(snapshotActions.carRead(id));
  if (isQuotingOpen(car, serverNow(getState()))) dispatch(lowerBadge(1));
};

/** Takes closed cars out of New. Online, the server gives the badge and a quote's outcome. */
export const closeWindows = () => (dispatch, getState) => {
  const now = serverNow(getState());
  const closed = selectOpenCars(getState()).filter((car) => !isQuotingOpen(car, now));
  const unread = closed.filter((car) => car.unread);
  dispatch(snapshotActions.windowsClosed(now));
  if (selectOffline(getState())) return dispatch(lowerBadge(unread.length));
  const asked = [...closed.filter((car) => car.myQuote), ...unread.slice(0, 1)];
  return asked.forEach(({ id }) => dispatch(loadListing(id)));
};

export const keepFirstPhoto = (car) => (_dispatch, getState) =>
  car.photos[0] && keepPhoto(car.photos[0].cardUrl, selectToken(getState()));

/** The kept cars that may still be acted on, whose first photo is worth having offline. */
export function selectCarsNeedingPhoto(state) {
  const snapshot = selectSnapshot(state);
  return keptCarsOf(snapshot).filter((car) =>
    car.deal ? isDealToDo(car.deal) : isQuotingOpen(car, snapshot.asOf),
  );
}

const postcodeOf = (state) => selectSavedFilter(state)?.near ?? null;

// Every car's distance is from the member's postcode, whether it changed here or on another device.
startListening({
  predicate: (action, now, before) =>
    meReceived.match(action) && postcodeOf(now) !== postcodeOf(before),
  effect(_, { dispatch }) {
    dispatch(snapshotActions.distancesForgotten());
    dispatch(gapNoticed(NEW_VIEW_DRAWN_MS));
  },
});
