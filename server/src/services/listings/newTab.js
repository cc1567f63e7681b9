// New, under a member's search, filter and order, and the filter that they keep.
import {
  NEW_SORT_VALUES,
  filterFor,
  isFilterOn,
  readFilter,
} from '@dealer-car-buying/rules/filter';
import { PAGE_SIZE } from '@dealer-car-buying/rules/limits';
import { positionOfPostcode } from '@dealer-car-buying/rules/places';
import { searchFor } from '@dealer-car-buying/rules/search';
import * as MemberFilter from '../../models/MemberFilter.js';
import * as Waiting from '../../models/Waiting.js';
import { refuseFields } from '../../utils/errors.js';
import { recallCards, recallFrozenFacts } from '../../tuning/caches/cards.js';
import { distanceFrom } from '../notifications/index.js';

export function requireFilter({ bodyType, ...typed }) {
  const { values: filter, errors } = readFilter({ bodyTypes: bodyType, ...typed });
  if (filter.near && !positionOfPostcode(filter.near)) {
    errors.near = `Postcode ${filter.near} is not on the map. Try a suburb's postcode nearby`;
  }
  const { bodyTypes, ...others } = errors;
  refuseFields(bodyType && bodyTypes ? { ...others, bodyType: bodyTypes } : errors);
  return filter;
}

/** Resolves to the filter as it is kept, which is null when nothing is set. */
export async function saveFilter(context, member, typed) {
  const read = requireFilter(typed);
  const filter = isFilterOn(read) || read.near ? read : null;
  await context.transact(async (tx) => {
    await MemberFilter.save(tx.db, member.id, filter);
    tx.signal({ topic: 'account', memberId: member.id });
  });
  return filter;
}

/** The cars of a whole list that fit the search `q`: those that the filter shows, and hides. */
export async function sortOutNew(context, viewer, filter, { q, passed, starred, distanceOf }) {
  const ids = await Waiting.listIds(context.db, viewer, { passed, starred });
  const fits = filterFor(filter);
  const cars = { shown: [], hidden: [] };
  for (const card of (await recallFrozenFacts(context, ids)).filter(searchFor(q))) {
    const distanceKm = distanceOf(card);
    cars[fits(card, distanceKm) ? 'shown' : 'hidden'].push({ card, distanceKm });
  }
  return cars;
}

/** The `[sort value, id]` of each car on the page after `cursor`, and of one more if there is one. */
function positionsAfter(cars, sort, cursor) {
  const tie = sort === 'newest' ? -1 : 1;
  const compare = (one, other) => one[0] - other[0] || (one[1] > other[1] ? tie : -tie);
  return cars
    .map(({ card, distanceKm }) => [NEW_SORT_VALUES[sort](card, distanceKm), card.id])
    .filter((position) => !cursor || (position[1] !== cursor[1] && compare(position, cursor) > 0))
    .sort(compare)
    .slice(0, PAGE_SIZE + 1);
}

async function pageNarrowed(context, viewer, { sort, cursor, ...query }, savedFilter) {
  const filter = requireFilter(query);
  const distanceOf = distanceFrom(filter.near ? filter : savedFilter);
  if (sort === 'distance' && !filter.near && !savedFilter?.near) {
    refuseFields({ near: 'Give a postcode to sort by distance' });
  }
  const { shown, hidden } = await sortOutNew(context, viewer, filter, { ...query, distanceOf });
  const positions = positionsAfter(shown, sort, cursor);
  const ids = positions.slice(0, PAGE_SIZE).map(([, id]) => id);
  const rows = await Waiting.listAmong(context.db, viewer, ids);
  return {
    rows: rows.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id)),
    next: positions.length > PAGE_SIZE ? positions[PAGE_SIZE - 1] : null,
    hiddenCount: hidden.length,
    distanceOf,
  };
}

/** The plain list is paged by the database. Any parameter at all takes the way that reads them. */
export async function pageOfNew(context, viewer, query, savedFilter) {
  const { sort, cursor, ...narrowing } = query;
  const isPlain =
    sort === 'newest' && Object.values(narrowing).every((value) => value === undefined);
  const {
    rows,
    distanceOf = distanceFrom(savedFilter),
    ...page
  } = isPlain
    ? await Waiting.pageNewest(context.db, viewer, cursor)
    : await pageNarrowed(context, viewer, query, savedFilter);
  const cards = await recallCards(context, rows);
  return {
    hiddenCount: 0,
    ...page,
    rows: cards.map((card, index) => ({ card, own: rows[index], distanceKm: distanceOf(card) })),
  };
}
