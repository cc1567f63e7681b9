// Runs each car's timer, which may remind its seller, give the car up or ask how its deal went.
import { MINUTE } from '@dealer-car-buying/rules/durations';
import * as Car from '../../models/Car.js';
import * as Deal from '../../models/Deal.js';
import * as SmsMessage from '../../models/SmsMessage.js';
import * as Thread from '../../models/Thread.js';
import { workThrough } from '../../utils/workThrough.js';
import { advance } from './course.js';
import { changeThread } from './threads.js';

const BATCH_SIZE = 50;
const RETRY_AFTER = MINUTE;

async function runTimer(tx, { id, phone, listingId }) {
  // It may have been erased since it was listed.
  if (!(await Thread.find(tx.db, phone))) return;
  await changeThread(tx, phone, async (thread) => {
    // The seller has written, and is about to be answered.
    if (await SmsMessage.findNextUnread(tx.db, phone)) {
      return Car.postpone(tx.db, id, tx.clock.now() + RETRY_AFTER);
    }
    const deal = listingId && (await Deal.findOfListing(tx.db, listingId));
    return advance(tx, thread, { type: 'timer', carId: id, deal });
  });
}

export async function runCarTimers(context) {
  const due = await Car.listDue(context.db, context.clock.now(), BATCH_SIZE);
  await workThrough(
    due,
    (car) => context.transact((tx) => runTimer(tx, car)),
    async ({ id }) => {
      const retryAt = context.clock.now() + RETRY_AFTER;
      await Car.postpone(context.db, id, retryAt);
      return retryAt;
    },
  );
  return due.length > 0;
}
