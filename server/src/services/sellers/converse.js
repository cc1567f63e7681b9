// Takes one inbound text through the conversation. The caller holds the thread's lock, and those
// of its open listings.
import * as Menu from '../../models/Menu.js';
import * as SmsPicture from '../../models/SmsPicture.js';
import { advance, loadState } from './course.js';
import { openIdsOf } from './listingsOfSeller.js';
import { understand } from './understand.js';

async function eventOf(tx, state, message) {
  if (message.kind !== 'text') return { type: 'fragment', message };
  const pictures = await SmsPicture.listOfText(tx.db, message.id);
  const pictureCount = pictures.filter(({ storageKey }) => storageKey).length;
  return {
    type: 'text',
    message,
    pictureCount,
    hasBadPicture: pictureCount < pictures.length,
    ...(await understand(tx, state, message, pictures.length > 0)),
  };
}

/** Resolves to the id of the listing that the text is about, or null. */
export async function converse(tx, thread, message) {
  const state = await loadState(tx, thread);
  const { listingId } = await advance(tx, thread, await eventOf(tx, state, message), state);
  // The seller is awake, so a menu need not wait for morning.
  for (const id of openIdsOf(state.listings)) {
    await Menu.reconsider(tx.db, id, tx.clock.now());
    tx.signal({ topic: 'menu' });
  }
  return listingId;
}
