// A view is one of the server's lists: { tab, q?, sort?, status?, month?, passed?, starred?, filter? }.
// The device knows which cars belong in it and in what order, so a car moves without a reload.
import { filterParams, fitsFilter, NEW_SORT_VALUES } from '@dealer-car-buying/rules/filter';
import { monthOf } from '@dealer-car-buying/rules/months';
import { isDealToDo, shownQuoteStatus, tabOf } from '@dealer-car-buying/rules/quotes';
import { matchesSearch } from '@dealer-car-buying/rules/search';

export const TABS = ['new', 'quoted', 'done'];

export const paramsOf = ({ filter, ...view }) => ({ ...view, ...filterParams(filter) });

/** Views that differ only in their search or order are parts of one list, and share its name. */
export const listNameOf = ({ q, sort, ...view }) => JSON.stringify(paramsOf(view));

export const isWholeTab = ({ q, status, month, passed, starred }) =>
  !(q || status || month || passed || starred);

const IS_IN_TAB = {
  new: (car, { starred, passed = false, filter }) =>
    (starred || car.passed === passed) && fitsFilter(car, filter),
  quoted: (car, { status }, now) => !status || shownQuoteStatus(car, now) === status,
  done: (car, { month }) => !month || monthOf(car.deal.acceptedAt) === month,
};

export const belongsIn = (view, car, now) =>
  tabOf(car, now) === view.tab &&
  IS_IN_TAB[view.tab](car, view, now) &&
  (!view.starred || car.starred) &&
  !car.missingFrom?.includes(listNameOf(view)) &&
  matchesSearch(car, view.q);

// Far past any real time, so that one number puts a group of cars ahead of the rest.
const AHEAD = 1e14;

const SORT_VALUES = {
  new: (car, sort = 'newest') => NEW_SORT_VALUES[sort](car),
  quoted: (car, sort, now) =>
    sort === 'ending' && shownQuoteStatus(car, now) === 'open'
      ? Date.parse(car.closesAt) - AHEAD
      : -Date.parse(car.myQuote.updatedAt),
  done: ({ deal }) => -Date.parse(deal.acceptedAt) - (isDealToDo(deal) ? AHEAD : 0),
};

/** Compares two cars as the server orders them. Ties go by id. */
export function orderOf({ tab, sort }, now) {
  const valueOf = (car) => SORT_VALUES[tab](car, sort, now);
  const byId = (one, other) => Number(one.id > other.id) - Number(one.id < other.id);
  const tie = tab === 'new' && sort ? 1 : -1;
  return (one, other) => valueOf(one) - valueOf(other) || byId(one, other) * tie;
}
