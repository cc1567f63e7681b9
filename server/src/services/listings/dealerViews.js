// Gathers what a dealership's member sees: the three tabs and a listing's detail.
import * as DealerListing from '../../models/DealerListing.js';
import * as Photo from '../../models/Photo.js';
import * as QuoteRevision from '../../models/QuoteRevision.js';
import { found } from '../../utils/errors.js';
import { countBadge, recallBadge, viewerOf } from './badge.js';

const TABS = {
  new: DealerListing.listNew,
  quoted: DealerListing.listQuoted,
  done: DealerListing.listDone,
};

/**
 * Pairs each row with its card. Only open listings' cards are cached: they cannot change, whereas
 * erasing a seller alters a listing that has ended.
 */
async function withCards({ db, openCards }, rows) {
  const cached = rows.map(({ id, status }) => status === 'open' && openCards.get(id));
  const missingIds = rows.filter((_, index) => !cached[index]).map(({ id }) => id);
  const cards = missingIds.length ? await DealerListing.listCards(db, missingIds) : [];
  return rows.map((standing, index) => {
    const card = cached[index] || cards.find(({ id }) => id === standing.id);
    if (!cached[index] && standing.status === 'open') openCards.set(card.id, card);
    return { card, standing };
  });
}

export async function viewTab(context, member, { tab, ...filter }) {
  const viewer = viewerOf(context, member);
  const [{ rows, next }, badge, summary] = await Promise.all([
    TABS[tab](context.db, viewer, filter),
    recallBadge(context, member, viewer),
    tab === 'quoted' ? DealerListing.sumOpenQuotes(context.db, viewer) : undefined,
  ]);
  return { rows: await withCards(context, rows), next, badge, summary, now: viewer.now };
}

export async function viewDealerListing(context, member, id) {
  const viewer = viewerOf(context, member);
  const [listing, photos, badge] = await Promise.all([
    DealerListing.findDetail(context.db, viewer, id),
    Photo.listOfListing(context.db, id),
    countBadge(context, member),
  ]);
  const revisions = found(listing, 'Listing').quoteId
    ? await QuoteRevision.listOfQuote(context.db, listing.quoteId)
    : [];
  return { listing, photos, revisions, badge, now: viewer.now };
}
