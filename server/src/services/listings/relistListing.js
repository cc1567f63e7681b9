// Lists a car again, as a new and linked listing. Old quotes do not revive.
import { canRelist, statusAt } from '@dealer-car-buying/rules/lifecycle';
import { LISTING_FIELDS } from '@dealer-car-buying/rules/listingFields';
import * as Deal from '../../models/Deal.js';
import * as Listing from '../../models/Listing.js';
import * as Photo from '../../models/Photo.js';
import * as SellerContact from '../../models/SellerContact.js';
import { Refusal } from '../../utils/errors.js';
import { pick } from '../../utils/pick.js';
import { changesBetween, recordEvent } from '../recordEvent.js';
import { insertDraft } from './editListing.js';
import { expireIfDue } from './expireListings.js';
import { lockListing } from './lockListing.js';
import { openForQuotes } from './publishListing.js';
import { markVerified } from './verifyListing.js';
import { withdraw } from './withdrawListing.js';

async function lockRelistable(tx, id) {
  await expireIfDue(tx, id);
  const old = await lockListing(tx, id);
  if (statusAt(old, tx.clock.now()) !== old.status) {
    throw new Refusal(
      'wrong_status',
      "This listing has only just closed, and the seller's choice may be on its way. Try again in a few minutes",
    );
  }
  if (!canRelist(old.status, await Deal.findOfListing(tx.db, id))) {
    throw new Refusal(
      'wrong_status',
      'Only a listing that expired, was withdrawn or fell through can be relisted',
    );
  }
  if (await Listing.findRelisting(tx.db, id)) {
    throw new Refusal('wrong_status', 'This listing has already been relisted');
  }
  return old;
}

/** The registration, state and VIN are the old listing's, so its check still holds. */
async function publishAgain(tx, member, old, draft) {
  if (!old.verifiedAt) {
    throw new Refusal('not_publishable', 'This car was never verified. Relist it as a draft');
  }
  const verified = await markVerified(tx, draft, old);
  await recordEvent(tx, member, 'verification_kept', { listingId: draft.id });
  await openForQuotes(tx, member, verified);
}

async function relist(tx, member, id, { askingPrice, publish }) {
  const old = await lockRelistable(tx, id);
  const newFacts = askingPrice ? { askingPrice } : {};
  const draft = await insertDraft(tx, member, {
    facts: {
      ...pick(old, Object.keys(LISTING_FIELDS)),
      ...newFacts,
      relistedFromId: id,
      photoCount: old.photoCount,
    },
    seller: (await SellerContact.find(tx.db, id)) ?? {},
  });
  for (const photo of await Photo.listOfListing(tx.db, id)) {
    await Photo.insert(tx.db, { ...photo, listingId: draft.id });
  }
  await Listing.update(tx.db, id, { unsoldAt: null });
  const changes = changesBetween(old, newFacts);
  await recordEvent(tx, member, 'relisted', { listingId: id, ...(changes.length && { changes }) });
  if (publish) await publishAgain(tx, member, old, draft);
  return draft;
}

/** Resolves to the new listing: a draft or, with `publish`, one that is open at once. */
export const relistListing = (context, member, id, input = {}) =>
  context.transact((tx) => relist(tx, member, id, input));

/** Withdraws an open listing and relists it together, so that the car cannot be left off sale. */
export const correctListing = (context, member, id, input) =>
  context.transact(async (tx) => {
    await withdraw(tx, member, id, { ...input, toCorrect: true });
    return relist(tx, member, id, input);
  });
