// What staff record as they follow a listing up: a note for colleagues, or a reason set aside.
import { SET_ASIDE_FOR } from '@dealer-car-buying/rules/attention';
import * as Attention from '../../models/Attention.js';
import * as Listing from '../../models/Listing.js';
import { Refusal, requireSeen } from '../../utils/errors.js';
import { recordEvent } from '../recordEvent.js';
import { expireIfDue } from './expireListings.js';
import { lockListing } from './lockListing.js';

export const addStaffNote = (context, member, listingId, { note }) =>
  context.transact(async (tx) => {
    await lockListing(tx, listingId);
    await recordEvent(tx, member, 'note_added', { listingId, note });
  });

/**
 * `attention` is the reason that staff saw. Left out, it is the listing's most pressing one.
 * `lastRequestId` is the newest open request from a dealer that they saw.
 */
export const setAside = (context, member, listingId, { attention: seen, lastRequestId, reason }) =>
  context.transact(async (tx) => {
    await expireIfDue(tx, listingId);
    const at = tx.clock.now();
    const rows = await Attention.listOfListings(tx.db, [listingId], at);
    const reasons = rows.map((row) => row.reason);
    const attention = seen ?? reasons[0];
    if (!reasons.includes(attention)) {
      throw new Refusal(
        seen ? 'edit_conflict' : 'wrong_status',
        'This listing has moved on, and no longer needs that',
      );
    }
    const requests = await Attention.listOpenRequests(tx.db, [listingId]);
    requireSeen(lastRequestId, requests.at(-1)?.id, 'What dealers ask has changed. Read it first');
    const isForGood = attention === 'unsold';
    if (isForGood) await Listing.update(tx.db, listingId, { unsoldAt: null });
    const until = isForGood ? null : at + SET_ASIDE_FOR;
    await Attention.setAside(tx.db, { listingId, reason: attention, at, until });
    await recordEvent(tx, member, 'set_aside', { listingId, attention, reason });
  });
