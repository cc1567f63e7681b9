// Gathers what a dealership's member sees: the three tabs, a listing's detail and the deals' export.
// A listing is seen as `{ card, own, distanceKm, requests? }`, where `own` is what is the viewer's.
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { DAY } from '@dealer-car-buying/rules/durations';
import { boundsOfMonth, monthOf } from '@dealer-car-buying/rules/months';
import * as DealExport from '../../models/DealExport.js';
import * as DealerListing from '../../models/DealerListing.js';
import * as DealerRequest from '../../models/DealerRequest.js';
import * as Marks from '../../models/Marks.js';
import * as Member from '../../models/Member.js';
import * as Photo from '../../models/Photo.js';
import * as QuoteRevision from '../../models/QuoteRevision.js';
import { found } from '../../utils/errors.js';
import { idsOf } from '../../utils/idsOf.js';
import { countBadge, recallBadge, viewerOf } from '../../tuning/caches/badges.js';
import { distanceFrom, savedFilterOf } from '../notifications/index.js';
import { pageOfNew, requireFilter } from './newTab.js';

/** Fills in a page of the ids of listings that the dealership has quoted on. */
async function withListings({ db }, viewer, { rows, next }, filter) {
  const ids = idsOf(rows);
  const [listings, requests] = await Promise.all([
    DealerListing.listSeenBy(db, { ...viewer, ids }),
    DealerRequest.listOwn(db, viewer.dealershipId, ids),
  ]);
  const distanceOf = distanceFrom(filter);
  const see = (id) => {
    const card = listings.find((listing) => listing.id === id);
    const own = requests.filter(({ listingId }) => listingId === id);
    return { card, own: card, distanceKm: distanceOf(card), requests: own };
  };
  return { rows: ids.map(see), next };
}

const originOf = ({ near }, savedFilter) => (near ? requireFilter({ near }) : savedFilter);

async function pageOfQuoted(context, viewer, query, savedFilter) {
  const [page, summary] = await Promise.all([
    DealerListing.pageQuoted(context.db, viewer, query),
    DealerListing.sumOpenQuotes(context.db, viewer),
  ]);
  return { ...(await withListings(context, viewer, page, originOf(query, savedFilter))), summary };
}

async function pageOfDone(context, viewer, query, savedFilter) {
  const month = query.month ?? monthOf(viewer.now);
  const period = boundsOfMonth(month);
  const [page, sums] = await Promise.all([
    DealerListing.pageDone(context.db, viewer, { ...query, period: query.month && period }),
    DealerListing.sumDeals(context.db, viewer, period),
  ]);
  const listed = await withListings(context, viewer, page, originOf(query, savedFilter));
  return { ...listed, summary: { month, ...sums } };
}

const TABS = { new: pageOfNew, quoted: pageOfQuoted, done: pageOfDone };

export async function viewTab(context, member, { tab, ...query }) {
  const viewer = viewerOf(context, member);
  const [page, badge] = await Promise.all([
    TABS[tab](context, viewer, query, savedFilterOf(member)),
    recallBadge(context, member),
  ]);
  return { badge, now: viewer.now, ...page };
}

/** The open quotes whose latest amount a colleague entered. They bind the dealership regardless. */
export async function viewOpenQuotesOf(context, owner, memberId, cursor) {
  const colleague = await Member.find(context.db, memberId);
  found(colleague?.dealershipId === owner.dealershipId, 'Member');
  const query = { tab: 'quoted', status: 'open', memberId, cursor };
  // The summary would be of the whole dealership's quotes.
  return { ...(await viewTab(context, owner, query)), summary: undefined };
}

/** `hasMovedBadge` says that this request has changed the badge since its session was read. */
export async function viewDealerListing(context, member, listingId, { hasMovedBadge } = {}) {
  const { db } = context;
  const viewer = viewerOf(context, member);
  const { dealershipId, now } = viewer;
  const card = found(await DealerListing.findDetail(db, viewer, listingId), 'Listing');
  const [photos, notes, revisions, requests, badge] = await Promise.all([
    Photo.listOfListing(db, listingId),
    card.noteCount ? Marks.listNotes(db, { listingId, dealershipId }) : [],
    card.quoteId ? QuoteRevision.listOfQuote(db, card.quoteId) : [],
    card.quoteId ? DealerRequest.listOwn(db, dealershipId, [listingId]) : [],
    (hasMovedBadge ? countBadge : recallBadge)(context, member),
  ]);
  const distanceKm = distanceFrom(savedFilterOf(member))(card);
  return { card, own: card, distanceKm, photos, notes, revisions, requests, badge, now };
}

const ALL_TIME = { from: 0, until: Number.MAX_SAFE_INTEGER };

export const listOwnDeals = ({ db }, { dealershipId }, month) =>
  DealExport.listOwn(db, dealershipId, month ? boundsOfMonth(month) : ALL_TIME);

/** Every dealership's deals of a month, a day at a time, so that other requests get a turn. */
export async function* listAllDeals({ db }, month) {
  const { from, until } = boundsOfMonth(month);
  for (let start = from; start < until; start += DAY) {
    yield DealExport.listAll(db, { from: start, until: Math.min(start + DAY, until) });
    await yieldToRequests();
  }
}
