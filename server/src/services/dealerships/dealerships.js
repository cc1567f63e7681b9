// Creates, reads and corrects dealerships and their buying profiles.
import { licenceKeyOf } from '@dealer-car-buying/rules/dealerships';
import * as Deal from '../../models/Deal.js';
import * as Dealership from '../../models/Dealership.js';
import * as Member from '../../models/Member.js';
import * as Quote from '../../models/Quote.js';
import { Refusal, found, requireSeen } from '../../utils/errors.js';
import { invite, lockAccounts, withInvitations } from '../accounts/index.js';
import { routeOpenListings } from '../listings/index.js';
import { changesBetween, recordEvent } from '../recordEvent.js';

/** The caller holds the accounts lock. A closed dealership's licence may be used again. */
async function requireUnusedLicence({ db }, licenceNumber) {
  const [holder] = await Dealership.listByLicence(db, licenceNumber);
  if (!holder || holder.status === 'closed') return;
  const message = `${holder.name} already has that licence number`;
  throw new Refusal('licence_in_use', message, { licenceNumber: message });
}

/** Adds a dealership and invites its owner. The caller checks its licence and routes it cars. */
export async function addDealership(tx, admin, { ownerEmail, ownerName, ...values }, options) {
  const dealership = await Dealership.insert(tx.db, { ...values, createdAt: tx.clock.now() });
  const dealershipId = dealership.id;
  await recordEvent(tx, admin, 'dealership_created', { dealershipId });
  const owner = { dealershipId, role: 'owner', email: ownerEmail, displayName: ownerName };
  return { dealership, invitation: await invite(tx, admin, owner, options) };
}

export const createDealership = (context, admin, values) =>
  context.transact(async (tx) => {
    await lockAccounts(tx, admin);
    await requireUnusedLicence(tx, values.licenceNumber);
    const added = await addDealership(tx, admin, values);
    await routeOpenListings(tx, added.dealership);
    return added;
  });

/**
 * Changes details or the buying profile. Listings that are already routed stay so. `seen` holds
 * those fields as the editor found them.
 */
export const editDealership = (context, member, id, { seen, ...values }) =>
  context.transact(async (tx) => {
    const dealership = found(await Dealership.lock(tx.db, id), 'Dealership');
    const changes = changesBetween(dealership, values);
    if (!changes.length) return dealership;
    for (const { field, from } of changes) {
      requireSeen(JSON.stringify(seen?.[field]), JSON.stringify(from));
    }
    // Only a changed licence is checked, so two dealerships that share one can still be edited.
    if (values.licenceNumber && licenceKeyOf(values.licenceNumber) !== dealership.licenceKey) {
      await lockAccounts(tx, member);
      await requireUnusedLicence(tx, values.licenceNumber);
    }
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
  return {
    dealership,
    members: await withInvitations(context, members),
    openQuoteCount: openQuotes.length,
    unfinishedDeals,
  };
}
