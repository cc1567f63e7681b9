// Creates, reads and corrects dealerships and their buying profiles.
import * as Deal from '../../models/Deal.js';
import * as Dealership from '../../models/Dealership.js';
import * as Member from '../../models/Member.js';
import * as Quote from '../../models/Quote.js';
import { found } from '../../utils/errors.js';
import { invite } from '../accounts/invitations.js';
import { routeOpenListings } from '../listings/routing.js';
import { changesBetween, recordEvent } from '../recordEvent.js';

export const createDealership = (context, member, { ownerEmail, ownerName, ...values }) =>
  context.transact(async (tx) => {
    const dealership = await Dealership.insert(tx.db, { ...values, createdAt: tx.clock.now() });
    const dealershipId = dealership.id;
    await recordEvent(tx, member, 'dealership_created', { dealershipId });
    const invitation = await invite(tx, member, {
      dealershipId,
      role: 'owner',
      email: ownerEmail,
      displayName: ownerName,
    });
    await routeOpenListings(tx, dealership);
    return { dealership, invitation };
  });

/** Changes details or the buying profile. Listings that are already routed stay so. */
export const editDealership = (context, member, id, values) =>
  context.transact(async (tx) => {
    const dealership = found(await Dealership.lock(tx.db, id), 'Dealership');
    const changes = changesBetween(dealership, values);
    if (!changes.length) return dealership;
    await recordEvent(tx, member, 'dealership_edited', { dealershipId: id, changes });
    return Dealership.update(tx.db, id, values);
  });

export const findDealership = async ({ db }, id) =>
  found(await Dealership.find(db, id), 'Dealership');

export const listDealerships = ({ db }, filter) => Dealership.listPage(db, filter);

export async function viewDealership(context, id) {
  const [dealership, members, openQuotes, unfinishedDeals] = await Promise.all([
    findDealership(context, id),
    Member.listOfDealership(context.db, id),
    Quote.listActiveOfDealership(context.db, id),
    Deal.listUnfinished(context.db, id),
  ]);
  return { dealership, members, openQuoteCount: openQuotes.length, unfinishedDeals };
}
