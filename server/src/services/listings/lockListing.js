// The first step of every change to a listing.
import { allows, statusAt } from '@dealer-car-buying/rules/lifecycle';
import * as Listing from '../../models/Listing.js';
import { Refusal, found, requireSeen } from '../../utils/errors.js';

const STATUS_WORDS = { draft: 'a draft that is not yet verified', open: 'published' };

const REFUSED_ACTIONS = {
  editFacts:
    'the facts and photos that dealers priced cannot change. Withdraw and relist it instead',
  editSeller: 'it cannot be edited',
  addPhoto: 'it takes no more photos',
  verify: 'it cannot be verified',
  publish: 'it cannot be published',
  accept: 'no offer can be accepted',
  withdrawQuote: 'its quotes cannot be withdrawn',
  withdraw: 'it cannot be withdrawn',
  correct: 'it cannot be withdrawn to be corrected',
};

const STATUS_AFTER = { verify: 'verified', publish: 'open', withdraw: 'withdrawn' };

export function requireAllowed(listing, action, now) {
  const status = statusAt(listing, now);
  if (allows(status, action)) return;
  const words = STATUS_WORDS[status] ?? status;
  const reason =
    status === STATUS_AFTER[action]
      ? `already ${words}`
      : `${words}, so ${REFUSED_ACTIONS[action]}`;
  throw new Refusal('wrong_status', `This listing is ${reason}`);
}

/** Locks the listing. Read the clock only after this, since waiting for the lock takes time. */
export const lockListing = async (tx, id) => found(await Listing.lock(tx.db, id), 'Listing');

/** Locks the listing for an action, which its status, and any `editVersion` given, must allow. */
export async function lockListingFor(tx, id, action, editVersion) {
  const listing = await lockListing(tx, id);
  requireAllowed(listing, action, tx.clock.now());
  const clash = 'Someone else has edited this listing since you opened it';
  requireSeen(editVersion, listing.editVersion, clash);
  return listing;
}
