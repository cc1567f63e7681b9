// How a reply joins the cache. These work on the slice's draft state.
import { tabOf } from '@dealer-car-buying/rules/quotes';
import { current, isDraft } from '@reduxjs/toolkit';
import { keyOf } from './views';

const plain = (value) => (isDraft(value) ? current(value) : value);

/** A list's card keeps what only the detail gives, and notes whether that is still up to date. */
function withKeptDetail(card, held) {
  if (!held) return card;
  const sameQuote = held.myQuote?.updatedAt === card.myQuote?.updatedAt;
  return {
    ...held,
    ...card,
    photos: held.photos,
    myQuote: card.myQuote && { ...held.myQuote, ...card.myQuote },
    detailed: held.detailed && sameQuote && held.photoCount === card.photoCount,
  };
}

/** An overtaken reply can still supply the detail that the newer card lacks. */
function merge(listing, held, isOvertaken) {
  if (isOvertaken)
    return listing.detailed && held && !held.detailed ? withKeptDetail(held, listing) : held;
  const unread = listing.unread && held?.unread !== false;
  return { ...(listing.detailed ? listing : withKeptDetail(listing, held)), unread };
}

/** The later request's word wins. An unchanged listing keeps its identity, so its card stays still. */
export function takeListing({ cache, tickets }, listing, ticket) {
  const held = plain(cache.byId[listing.id]);
  const isOvertaken = ticket < tickets[listing.id];
  const merged = merge(listing, held, isOvertaken);
  if (!isOvertaken) tickets[listing.id] = ticket;
  if (JSON.stringify(merged) !== JSON.stringify(held)) cache.byId[listing.id] = merged;
}

/** All that decides which list holds a listing, and where. */
export function placeOf(listing, now) {
  if (!listing) return { tab: null };
  const { passed, myQuote, deal } = listing;
  return {
    tab: tabOf(listing, now),
    passed,
    amount: myQuote?.amount,
    status: myQuote?.status,
    finishedAt: deal?.completedAt ?? deal?.fellThroughAt,
  };
}

/** Shows a listing in the tab that it has moved to, until that tab is loaded again. */
export function putOnTop({ cache }, tab, id) {
  const view = cache.views[keyOf({ tab })];
  if (view && !view.ids.includes(id)) view.ids.unshift(id);
}

/** A reload of a very long list covers only its top, so the rows below that are kept. */
export function withKeptTail(fresh, held) {
  const end = fresh.nextCursor ? held.ids.indexOf(fresh.ids.at(-1)) : -1;
  if (end < 0) return fresh;
  const ids = [...new Set([...fresh.ids, ...held.ids.slice(end + 1)])];
  return { ...fresh, ids, nextCursor: held.nextCursor };
}

/** A seller stays on the device only while the server has just given them again. */
export function dropUnconfirmedSellers({ cache, tickets }, ticket) {
  for (const { id, seller } of Object.values(plain(cache.byId))) {
    if (seller && (tickets[id] ?? 0) < ticket) delete cache.byId[id];
  }
}
