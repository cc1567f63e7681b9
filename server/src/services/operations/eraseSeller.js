// Erases a seller's contact, texts and pictures. Their listings, the quotes and an opt-out stay.
import { DAY } from '@dealer-car-buying/rules/durations';
import * as Counter from '../../models/Counter.js';
import * as Erased from '../../models/Erased.js';
import * as Erasure from '../../models/Erasure.js';
import * as Listing from '../../models/Listing.js';
import * as ListingWords from '../../models/ListingWords.js';
import * as Quote from '../../models/Quote.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import * as Thread from '../../models/Thread.js';
import { Refusal, requireSeen } from '../../utils/errors.js';
import { workThrough } from '../../utils/workThrough.js';
import { endListing, lockListing } from '../listings/index.js';
import { closeUpPhotos, removePhotoFiles } from '../photos/index.js';
import { recordEvent } from '../recordEvent.js';
import { emptyJournal } from './journal.js';
import { viewHoldings } from './sellerHoldings.js';

const ERASED = '(erased)';
// A listing's fields that place the seller, or are free text and so may name them.
const PERSONAL_FIELDS = [
  'conditionNotes',
  'sellerConditionWords',
  'postcode',
  'latitude',
  'longitude',
];
const EVENTS_WITH_REASONS = [
  'withdrawn',
  'quote_withdrawn',
  'fell_through',
  'set_aside',
  'request_resolved',
];
const SELLERS_PER_RUN = 20;

/** Locks the seller's listings and thread, and refuses if they cannot be erased yet. */
async function lockSeller(tx, phone, seenVersion) {
  const listingIds = await Erasure.listListingIds(tx.db, phone);
  for (const id of listingIds) await lockListing(tx, id);
  const thread = await Thread.lock(tx.db, { phone, canText: 0, now: tx.clock.now() });
  const hasChanged = String(await Erasure.listListingIds(tx.db, phone)) !== String(listingIds);
  // An unread text may be a STOP, which has to outlive the erasure.
  if (hasChanged || (await SmsMessage.findNextUnread(tx.db, phone))) {
    throw new Refusal('edit_conflict', "This seller's records are changing. Try again shortly");
  }
  const { cars, version } = await viewHoldings(tx, phone);
  const obstacle = cars.find((car) => car.obstacle)?.obstacle;
  if (obstacle) throw new Refusal('wrong_status', obstacle);
  requireSeen(seenVersion, version, 'This seller has another text or car. Check before erasing');
  return { listingIds, thread };
}

const withoutValue = ({ field, from, to }) => ({ field, from: from && ERASED, to: to && ERASED });
const withoutValues = ({ changes }) => ({ changes: changes.map(withoutValue) });
const withoutPersonalValues = ({ changes, ...details }) => ({
  ...details,
  changes: changes.map((change) =>
    PERSONAL_FIELDS.includes(change.field) ? withoutValue(change) : change,
  ),
});
const withoutReason = (details) => ({ ...details, reason: details.reason && ERASED });

async function eraseHistory({ db }, phone, ownIds) {
  for (const id of new Set([...ownIds, ...(await Erasure.listFormerListingIds(db, phone))])) {
    await Erasure.rewriteEvents(db, id, ['seller_edited'], withoutValues);
  }
  // Staff's reasons are free text, and often name the seller.
  for (const id of ownIds) {
    await Erasure.rewriteEvents(db, id, EVENTS_WITH_REASONS, withoutReason);
    await Erasure.rewriteEvents(db, id, ['note_added'], () => ({ note: ERASED }));
    await Erasure.rewriteEvents(db, id, ['edited'], withoutPersonalValues);
    await Erasure.replaceFallThroughReason(db, id, ERASED);
    await Erasure.removeDealersWords(db, id, ERASED);
  }
}

/** Leaves a listing with nothing of its seller's, and with nothing more for staff to do. */
async function retireListing(tx, admin, id) {
  const listing = await Listing.update(tx.db, id, {
    ...Object.fromEntries(PERSONAL_FIELDS.map((field) => [field, null])),
    sellerErasedAt: tx.clock.now(),
    unsoldAt: null,
  });
  await ListingWords.save(tx.db, id);
  if (listing.status !== 'draft') return;
  await recordEvent(tx, admin, 'withdrawn', { listingId: id, reason: 'The seller was erased' });
  await endListing(tx, listing, { status: 'withdrawn' });
}

/** Screens reload, and devices that hold something of the seller's drop it. */
async function tellDevices(tx, phone, listingIds) {
  await Counter.advance(tx.db, 'erasures');
  for (const listingId of listingIds) {
    tx.signal({ topic: 'listing', listingId, hasEnded: true });
    for (const { dealershipId } of await Quote.listOfListing(tx.db, listingId)) {
      tx.signal({ topic: 'erasure', dealershipId });
    }
  }
  tx.signal({ topic: 'thread', phone });
  tx.signal({ topic: 'erasure' });
}

async function erase(tx, admin, { listingIds, thread }) {
  const { phone } = thread;
  await Erasure.addUnfinished(tx.db, await Erasure.removePictures(tx.db, phone));
  const messageCount = await Erasure.removeThread(tx.db, thread);
  const ownIds = await Erasure.removeContacts(tx.db, phone);
  await eraseHistory(tx, phone, ownIds);
  for (const id of ownIds) await retireListing(tx, admin, id);
  for (const id of listingIds) await closeUpPhotos(tx, id);
  // The note lets devices drop a half-typed listing for this phone. A dormant seller has none.
  if (admin) await Erased.notePhone(tx.db, phone, tx.clock.now());
  await tellDevices(tx, phone, listingIds);
  const counts = { listingCount: ownIds.length, messageCount };
  await recordEvent(tx, admin, 'seller_erased', counts);
  return counts;
}

/** Removes what erasures have left outside their transactions: files, and the database's journal. */
export async function finishErasures(context) {
  const unfinished = await Erasure.listUnfinished(context.db);
  if (!unfinished.length) return;
  const isJournalEmpty = await emptyJournal(context);
  await workThrough(unfinished, async ({ id, storageKeys }) => {
    for (const key of storageKeys) await removePhotoFiles(context, key);
    if (isJournalEmpty) await Erasure.finish(context.db, id);
  });
}

export async function eraseSeller(context, admin, { phone, version }) {
  const counts = await context.transact(async (tx) =>
    erase(tx, admin, await lockSeller(tx, phone, version)),
  );
  await finishErasures(context).catch((error) =>
    context.log.error({ err: error }, 'an erasure was left for the job to finish'),
  );
  return counts;
}

/** Resolves to false if the seller turns out to have texted since, or to have a car on sale. */
async function eraseIfDormant(context, phone, since) {
  try {
    await context.transact(async (tx) => {
      const seller = await lockSeller(tx, phone);
      if (seller.thread.lastAt >= since) throw new Refusal('edit_conflict');
      await erase(tx, null, seller);
    });
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

/** Erases sellers who have been out of touch for SELLER_RETENTION_DAYS, if that is set. */
export async function eraseDormantSellers(context) {
  const days = context.settings.SELLER_RETENTION_DAYS;
  if (!days) return false;
  const since = context.clock.now() - days * DAY;
  const dormant = await Erasure.listDormant(context.db, since, SELLERS_PER_RUN);
  const erased = await workThrough(dormant, ({ phone }) => eraseIfDormant(context, phone, since));
  return erased.includes(true);
}
