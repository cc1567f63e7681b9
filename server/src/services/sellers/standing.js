// Tells a seller where a listing stands now.
import { statusAt } from '@dealer-car-buying/rules/lifecycle';
import { isQuotingOpen } from '@dealer-car-buying/rules/quotes';
import { NEWS } from '@dealer-car-buying/rules/sellerWording';
import * as Deal from '../../models/Deal.js';
import { sendNews } from './queueTexts.js';

export async function describeStanding({ db, clock }, listing) {
  const status = statusAt(listing, clock.now());
  if (status === 'open') {
    return isQuotingOpen(listing, clock.now()) ? NEWS.live(listing) : NEWS.choiceWaiting(listing);
  }
  if (status !== 'accepted') return NEWS[status](listing);
  const deal = await Deal.findOfListing(db, listing.id);
  return deal.fellThroughAt ? NEWS.fellThrough(listing) : NEWS.accepted(listing, deal);
}

export const sendStanding = async (tx, thread, listing) =>
  sendNews(tx, thread, listing, await describeStanding(tx, listing));
