// Scenes and look-ups that the listing suites share.
import * as DealerRequest from '../../src/models/DealerRequest.js';
import { holdChoice } from '../../src/services/listings/choice.js';
import { lockListing } from '../../src/services/listings/lockListing.js';
import { idsOf } from '../../src/utils/idsOf.js';

export const staffPath = (listing, action = '') =>
  `/staff/listings/${listing.id}${action && `/${action}`}`;
export const dealerPath = (listing, action = '') =>
  `/listings/${listing.id}${action && `/${action}`}`;

export { idsOf };
export const amountsOf = (rows) => rows.map(({ amount }) => amount);

/** The ids on the first page of a dealer's list, such as `tab=new&sort=km`. */
export const listed = async (dealer, query) =>
  idsOf((await dealer.get(`/listings?${query}`)).items);

export const setStatus = ({ staff }, { dealership }, status) =>
  staff.put(`/staff/dealerships/${dealership.id}/status`, { status });

/** An open listing on which `first` has offer 1 at $18,000 and `second` offer 2 at $19,250. */
export async function twoOffers(market) {
  const [first, second] = [await market.addDealer(), await market.addDealer()];
  const listing = await market.publish();
  await market.quote(first, listing, 18_000);
  await market.quote(second, listing, 19_250);
  return { first, second, listing };
}

/** Holds a choice as a seller's text does, without the conversation that leads up to one. */
export const chooseOffer = ({ context, clock }, listing, offerNumber) =>
  context.transact(async (tx) =>
    holdChoice(tx, await lockListing(tx, listing.id), {
      offerNumber,
      at: clock.now(),
      messageId: null,
    }),
  );

/** Stores a dealership's problem or request to withdraw, without its call. Resolves to its id. */
export async function fileRequest({ context }, listing, dealershipId, kind) {
  const id = crypto.randomUUID();
  const request = { id, kind, listingId: listing.id, dealershipId, memberName: 'Bo Sample' };
  await DealerRequest.insert(context.db, { ...request, amount: 18_000, createdAt: 1 });
  return id;
}

/** The notifications written for a signed-in member, oldest first. */
export const notificationsOf = ({ context }, { me }) =>
  context.db
    .selectFrom('notifications as n')
    .innerJoin('announcements as a', 'a.sequence', 'n.sequence')
    .select(['a.kind', 'a.listingId', 'a.title', 'a.body'])
    .where('n.memberId', '=', me.id)
    .orderBy('n.sequence')
    .execute();

export const noticeKindsOf = async (market, member) =>
  (await notificationsOf(market, member)).map(({ kind }) => kind);

/** The texts sent or queued to a listing's seller, oldest first. */
export async function textsTo(market, listing) {
  await market.runJobs();
  const { messages } = await market.thread(listing.seller.phone);
  return messages.filter(({ direction }) => direction === 'out').map(({ body }) => body);
}

/** A listing whose first offer of two has been accepted. */
export async function won(market) {
  const { first, second, listing } = await twoOffers(market);
  return { first, second, listing: await market.accept(listing, 1) };
}
