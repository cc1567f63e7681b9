// Changes a thread under its lock, and the small steps that every such change is made of.
import { morePressing } from '@dealer-car-buying/rules/conversation';
import * as SellerContact from '../../models/SellerContact.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import { searchKeyOf } from '../../models/StaffThread.js';
import * as Thread from '../../models/Thread.js';
import { toMobile } from '../../utils/phones.js';

// The search text is indexed, and PostgreSQL limits the size of an index entry.
const MAX_SEARCH_TEXT = 500;
const PREVIEW_LENGTH = 200;

/** Locks a phone's thread, lets `change` alter it in place, saves it and tells staff's screens. */
export async function changeThread(tx, phone, change) {
  const canText = Number(toMobile(phone) === phone);
  const thread = await Thread.lock(tx.db, { phone, canText, now: tx.clock.now() });
  const result = await change(thread);
  await Thread.save(tx.db, thread);
  tx.signal({ topic: 'thread', phone });
  return result;
}

/** Runs `change(thread)` on the thread of the listing's seller, if it has one. */
export async function changeSellerThread(tx, listing, change) {
  const seller = await SellerContact.find(tx.db, listing.id);
  return seller?.phone ? changeThread(tx, seller.phone, change) : undefined;
}

export const previewOf = (body) => body.slice(0, PREVIEW_LENGTH).toWellFormed();

/** Adds a text to the end of the thread. */
export function appendText(tx, thread, values) {
  const now = tx.clock.now();
  Object.assign(thread, {
    messageCount: thread.messageCount + 1,
    lastAt: now,
    lastDirection: values.direction,
    lastBody: previewOf(values.body),
  });
  return SmsMessage.insert(tx.db, {
    phone: thread.phone,
    position: thread.messageCount,
    listingId: thread.listingId,
    at: now,
    storedAt: now,
    dueAt: now,
    ...values,
  });
}

/** Puts the thread in Needs reply. `reason` is a key of STAFF_REASONS. */
export function handToStaff(tx, thread, reason) {
  if (thread.queue !== 'reply') thread.waitingSince = tx.clock.now();
  thread.queue = 'reply';
  thread.staffReason = morePressing(thread.staffReason, reason);
}

/** Puts the thread in Waiting on seller, unless it is in a queue already. */
export function waitOnSeller(tx, thread) {
  if (!thread.queue) Object.assign(thread, { queue: 'waiting', waitingSince: tx.clock.now() });
}

export const leaveQueue = (thread) =>
  Object.assign(thread, { queue: null, waitingSince: null, staffReason: null });

export function stopWaitingOnSeller(thread) {
  if (thread.queue === 'waiting') leaveQueue(thread);
}

export const stopAsking = (thread) =>
  Object.assign(thread, { isAsking: 0, question: null, unclearCount: 0 });

export const startEnquiry = (tx, thread) =>
  Object.assign(thread, {
    enquiry: thread.enquiry + 1,
    listingId: null,
    facts: {},
    hasNotice: 0,
    isAsking: 1,
    question: null,
    unclearCount: 0,
    activeAt: tx.clock.now(),
  });

/** Lets staff find the thread by these names, plates and VINs, as well as by earlier ones. */
export function makeSearchable(thread, ...terms) {
  const keys = [...terms.filter(Boolean).map(searchKeyOf), ...thread.searchText.split(' ')];
  thread.searchText = [...new Set(keys)].join(' ').slice(0, MAX_SEARCH_TEXT).toWellFormed();
}
