// Cuts the snapshot down to what the device keeps. Android's storage refuses an entry over 2 MB.
import { createTransform } from 'redux-persist';
import { belongsIn, orderOf, TABS } from './views';

const KEPT_PER_TAB = 60;
const KEPT_HISTORY = 10;

export const keptCarsOf = ({ cars, tabs, asOf }) =>
  TABS.flatMap((tab) => {
    const view = { tab, filter: tabs[tab]?.filter };
    const inTab = Object.values(cars).filter((car) => belongsIn(view, car, asOf));
    return inTab.sort(orderOf(view, asOf)).slice(0, KEPT_PER_TAB);
  });

const slimmed = ({ photos, myQuote, notes, requests, ...car }) => ({
  ...car,
  photos: photos.slice(0, 1),
  notes: notes?.slice(-KEPT_HISTORY),
  myQuote: myQuote && { ...myQuote, revisions: myQuote.revisions?.slice(-KEPT_HISTORY) },
});

const cutDown = (snapshot) => ({
  ...snapshot,
  cars: Object.fromEntries(keptCarsOf(snapshot).map((car) => [car.id, slimmed(car)])),
});

/** Release 1.0.0 kept the cars by id, and each tab as a view under the JSON of its filter. */
function fromFirstRelease({ cache: { byId, views, unsentReads, asOf }, ...rest }) {
  const tabs = Object.entries(views).map(([key, { updatedAt, summary }]) => [
    JSON.parse(key).tab,
    { updatedAt, summary },
  ]);
  return { ...rest, snapshot: { cars: byId, tabs: Object.fromEntries(tabs), unsentReads, asOf } };
}

export const KEPT_SNAPSHOT = {
  whitelist: ['snapshot'],
  transforms: [createTransform(cutDown, null, { whitelist: ['snapshot'] })],
  migrations: [(stored) => (stored.cache ? fromFirstRelease(stored) : stored)],
  throttle: 200,
};
