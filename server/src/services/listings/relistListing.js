// Starts a new, linked draft of a car whose listing came to nothing. Old quotes do not revive.
import { canRelist, statusAt } from '@dealer-car-buying/rules/lifecycle';
import { LISTING_FIELDS } from '@dealer-car-buying/rules/listingFields';
import * as Deal from '../../models/Deal.js';
import * as Listing from '../../models/Listing.js';
import * as Photo from '../../models/Photo.js';
import * as SellerContact from '../../models/SellerContact.js';
import { Refusal } from '../../utils/errors.js';
import { pick } from '../../utils/pick.js';
import { recordEvent } from '../recordEvent.js';
import { insertDraft } from './editListing.js';
import { expireIfDue } from './expireListings.js';
import { lockListing } from './lockListing.js';

export const relistListing = (context, member, id) =>
  context.transact(async (tx) => {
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
    if (await Listing.findRelisting(tx.db, id))
      throw new Refusal('wrong_status', 'This listing has already been relisted');

    const draft = await insertDraft(tx, member, {
      facts: {
        ...pick(old, Object.keys(LISTING_FIELDS)),
        relistedFromId: id,
        photoCount: old.photoCount,
      },
      seller: (await SellerContact.find(tx.db, id)) ?? {},
    });
    for (const photo of await Photo.listOfListing(tx.db, id))
      await Photo.insert(tx.db, { ...photo, listingId: draft.id });
    await recordEvent(tx, member, 'relisted', { listingId: id });
    return draft;
  });
