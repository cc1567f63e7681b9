// Tells a seller how far the sale of a listing has got.
import { statusAt } from '@dealer-car-buying/rules/lifecycle';
import { isQuotingOpen } from '@dealer-car-buying/rules/quotes';
import { NEWS } from '@dealer-car-buying/rules/sellerWording';
import { URGENCY } from '@dealer-car-buying/rules/textDelivery';
import * as Deal from '../../models/Deal.js';
import { queueText } from './queueTexts.js';

async function describeSale({ db, clock }, listing) {
  const status = statusAt(listing, clock.now());
  if (status === 'open') {
    return isQuotingOpen(listing, clock.now()) ? NEWS.live(listing) : NEWS.choiceWaiting(listing);
  }
  if (status !== 'accepted') return NEWS[status](listing);
  const deal = await Deal.findOfListing(db, listing.id);
  return deal.fellThroughAt ? NEWS.fellThrough(listing) : NEWS.accepted(listing, deal);
}

export async function sendSaleNews(tx, thread, listing) {
  await queueText(tx, thread, {
    kind: 'news',
    body: await describeSale(tx, listing),
    listingId: listing.id,
    urgency: listing.status === 'accepted' ? URGENCY.deal : URGENCY.news,
  });
}
