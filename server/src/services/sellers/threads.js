// Changes a thread under its lock, and holds the small steps that such changes share.
import { hasEnded, statusAt } from '@dealer-car-buying/rules/lifecycle';
import * as SellerContact from '../../models/SellerContact.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import { searchKeyOf } from '../../models/StaffThread.js';
import * as Task from '../../models/Task.js';
import * as Thread from '../../models/Thread.js';
import { idsOf } from '../../utils/idsOf.js';
import { toMobile } from '../../utils/phones.js';

// The search text is indexed, and PostgreSQL limits the size of an index entry.
const MAX_SEARCH_TEXT = 500;
const PREVIEW_LENGTH = 200;

/**
 * Locks a phone's thread, lets `change` alter it in place, saves it and tells staff's screens.
 * `onlyTexts` is for a change that can only add texts: if it adds none, nothing is saved or told.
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

// Two tasks that agree in these are the same task.
const TASK_IDENTITY = ['kind', 'messageId', 'carId', 'listingId'];

/** `kind` is a key of TASK_KINDS. A task that is open already is not opened twice. */
export async function openTask(tx, thread, task) {
  const isSame = (other) => TASK_IDENTITY.every((name) => other[name] === (task[name] ?? null));
  if ((await Task.listOpen(tx.db, thread.phone)).some(isSame)) return;
  await Task.insert(tx.db, { ...task, phone: thread.phone, openedAt: tx.clock.now() });
}

/** Closes the tasks that match, such as `{ kind, messageId }`, because their remedy has happened. */
export const closeTasks = (tx, thread, matching) =>
  Task.updateOpen(tx.db, thread.phone, matching, { closedAt: tx.clock.now() });

/** Whether a listing is a draft, verified or open, and not yet past its expiry. */
export const isUnderWay = ({ clock }, listing) => !hasEnded(statusAt(listing, clock.now()));

/** The listings stored as open, which are the ones locked while a text is read. */
export const openIdsOf = (listings) => idsOf(listings.filter(({ status }) => status === 'open'));
