// Open listings' cards, each read once for all the dealerships that it was routed to.
import { carWordsOf } from '@dealer-car-buying/rules/search';
import * as DealerListing from '../../models/DealerListing.js';

const CARDS_A_QUERY = 500;

async function recall({ db, caches }, ids, isCurrent) {
  const cards = ids.map((id) => caches.cards.get(id));
  const missing = [...ids.keys()].filter(
    (index) => !cards[index] || !isCurrent(cards[index], index),
  );
  for (let start = 0; start < missing.length; start += CARDS_A_QUERY) {
    const indexes = missing.slice(start, start + CARDS_A_QUERY);
    const wanted = [...new Set(indexes.map((index) => ids[index]))];
    const rows = await DealerListing.listCards(db, wanted);
    const loaded = new Map(rows.map((row) => [row.id, { ...row, words: carWordsOf(row) }]));
    for (const card of loaded.values()) caches.cards.set(card.id, card);
    for (const index of indexes) cards[index] = loaded.get(ids[index]);
  }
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
