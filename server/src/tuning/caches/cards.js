// Open listings' cards, each read once for all the dealerships that it was routed to.
import { carWordsOf } from '@dealer-car-buying/rules/search';
import * as DealerListing from '../../models/DealerListing.js';

async function recall({ db, caches }, ids, isCurrent) {
  const cards = ids.map((id) => caches.cards.get(id));
  const missing = [...ids.keys()].filter(
    (index) => !cards[index] || !isCurrent(cards[index], index),
  );
  if (!missing.length) return cards;
  const rows = await DealerListing.listCards(db, { ids: missing.map((index) => ids[index]) });
  // With the spread first, Node 20 gives each card a shape of its own, which slows every read of one.
  const loaded = new Map(rows.map((row) => [row.id, { words: carWordsOf(row), ...row }]));
  for (const card of loaded.values()) caches.cards.set(card.id, card);
  for (const index of missing) cards[index] = loaded.get(ids[index]);
  return cards;
}

/** The cards for rows of `{ id, version }`. Every update of a listing advances its version. */
export const recallCards = (context, rows) =>
  recall(
    context,
    rows.map(({ id }) => id),
    (card, index) => card.version >= rows[index].version,
  );

/** Cards of any age, to search, filter and sort by the facts that are frozen at publish. */
export const recallFrozenFacts = (context, ids) => recall(context, ids, () => true);
