// What staff weigh before they end a listing or dismiss a choice, and whether it has moved since.
import { isThanks } from '@dealer-car-buying/rules/conversation';
import { asksToWithdraw } from '@dealer-car-buying/rules/tasks';
import * as Photo from '../../models/Photo.js';
import * as SellerContact from '../../models/SellerContact.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import * as Task from '../../models/Task.js';
import * as Thread from '../../models/Thread.js';
import { requireSeen } from '../../utils/errors.js';
import { idsOf } from '../../utils/idsOf.js';
import { hashSecret } from '../../utils/secrets.js';

const LATER_TEXTS_SHOWN = 5;

/** What staff see of the conversation. `laterText` is what the seller texted after choosing. */
export async function viewConversation({ db }, { id, choiceMessageId }, phone) {
  const thread = phone && (await Thread.find(db, phone));
  const choice = choiceMessageId && (await SmsMessage.find(db, choiceMessageId));
  const later = (choice ? await SmsMessage.listReceivedSince(db, choice) : [])
    .map(({ body }) => body)
    .filter((body) => body && !isThanks(body));
  return {
    optedOut: Boolean(thread?.optedOut),
    wantsToWithdraw: Boolean(thread) && asksToWithdraw(await Task.listOpen(db, phone), id),
    choiceText: choice?.body ?? null,
    laterText: later.slice(0, LATER_TEXTS_SHOWN).reverse().join('\n') || null,
  };
}

/** Changes with the status, an edit, the seller's choice, a text after it or a wish to withdraw. */
export const decisionVersionOf = (listing, { laterText, wantsToWithdraw }) =>
  hashSecret(
    JSON.stringify([
      listing.status,
      listing.editVersion,
      listing.choiceOfferNumber,
      laterText,
      wantsToWithdraw,
    ]),
  ).slice(0, 16);

export async function requireDecisionSeen(tx, listing, seenVersion) {
  if (seenVersion === undefined) return;
  const seller = await SellerContact.find(tx.db, listing.id);
  requireSeen(
    seenVersion,
    decisionVersionOf(listing, await viewConversation(tx, listing, seller?.phone)),
    'The seller has texted, or this listing has changed. Read it again first',
  );
}

/** `seenPhotoIds`, when given, are the photos that staff saw, in the order that they saw them. */
export async function requirePhotosSeen({ db }, listingId, seenPhotoIds) {
  if (!seenPhotoIds) return;
  const currentIds = idsOf(await Photo.listOfListing(db, listingId));
  const clash = 'Someone else has changed the photos. Check them and try again';
  requireSeen(String(seenPhotoIds), String(currentIds), clash);
}
