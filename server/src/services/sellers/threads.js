// Changes a thread under its lock, and the small steps that every such change is made of.
import * as SellerContact from '../../models/SellerContact.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import { searchKeyOf } from '../../models/StaffThread.js';
import * as Thread from '../../models/Thread.js';
import { toMobile } from '../../utils/phones.js';

// The search text is indexed, and PostgreSQL limits the size of an index entry.
const MAX_SEARCH_TEXT = 500;
const PREVIEW_LENGTH = 200;

/**
 * Locks a phone's thread, lets `change` alter it in place, saves it and tells staff's screens.
 * With `onlyTexts`, the change does nothing but perhaps add texts, and they are told only if it did.
 */
export async function changeThread(tx, phone, change, { onlyTexts = false } = {}) {
  const canText = Number(toMobile(phone) === phone);
  const thread = await Thread.lock(tx.db, { phone, canText, now: tx.clock.now() });
  const { messageCount } = thread;
  const result = await change(thread);
  if (onlyTexts && thread.messageCount === messageCount) return result;
  await Thread.save(tx.db, thread);
  tx.signal({ topic: 'thread', phone });
  return result;
}

/** Runs `change(thread)` on the thread of the listing's seller, if it has one. */
export async function changeSellerThread(tx, listing, change, options) {
  const seller = await SellerContact.find(tx.db, listing.id);
  return seller?.phone ? changeThread(tx, seller.phone, change, options) : undefined;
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
  const awaitsAnswer =
    values.kind === 'staff' || (values.kind === 'menu' && values.offers !== '[]');
  if (awaitsAnswer) thread.awaitedSince ??= now;
  return SmsMessage.insert(tx.db, {
    phone: thread.phone,
    position: thread.messageCount,
    at: now,
    storedAt: now,
    dueAt: now,
    ...values,
  });
}

/** Lets staff find the thread by these names, plates and VINs, as well as by earlier ones. */
export function makeSearchable(thread, ...terms) {
  const keys = [...terms.filter(Boolean).map(searchKeyOf), ...thread.searchText.split(' ')];
  thread.searchText = [...new Set(keys)].join(' ').slice(0, MAX_SEARCH_TEXT).toWellFormed();
}
